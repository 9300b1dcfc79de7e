import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { StageEditorScreen } from '@/components/stage-editor/stage-editor-screen';

export default function StageEditorRoute(): ReactElement {
  const { id, stageIndex } = useLocalSearchParams<{ id: string; stageIndex: string }>();
  return (
    <StageEditorScreen key={`${id}/${stageIndex}`} planId={id} stageIndex={Number(stageIndex)} />
  );
}
