import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapSheetScreen } from '@/components/map/map-sheet-screen';
import { buildStageLines } from '@/components/map/route-overlays';
import { SplitStageSheet } from '@/components/planner/split-stage-sheet';
import { usePlanEditor } from '@/components/planner/use-plan-editor';
import { BoundaryStepper } from '@/components/stage-editor/boundary-stepper';
import { MergeStageSheet } from '@/components/stage-editor/merge-stage-sheet';
import { NearbyPois } from '@/components/stage-editor/nearby-pois';
import { buildStageMarkers } from '@/components/stage-editor/stage-markers';
import { StageSummary } from '@/components/stage-editor/stage-summary';
import { useDiscardGuard } from '@/components/stage-editor/use-discard-guard';
import { useStageDraft } from '@/components/stage-editor/use-stage-draft';
import { useStageHandles } from '@/components/stage-editor/use-stage-handles';
import { ZoomButtons } from '@/components/stage-editor/zoom-buttons';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useGoBack } from '@/components/ui/use-go-back';
import { spacing } from '@/constants/theme';
import type { EditResult } from '@/lib/plan/edit-result';
import type { LoadedPlan } from '@/lib/plan/loaded-plan';
import { getStageBbox } from '@/lib/stage-editor/stage-bbox';
import { getBoundaryKm } from '@/lib/stage-editor/stage-draft';

export const STAGE_SHEET_HEIGHT = 0.56;

interface StageEditorProps {
  savedPlan: LoadedPlan;
  stageIndex: number;
  isSaving: boolean;
  onSavingChange: (isSaving: boolean) => void;
}

export function StageEditor({
  savedPlan,
  stageIndex,
  isSaving,
  onSavingChange,
}: StageEditorProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { applyEdit } = usePlanEditor(savedPlan.plan);
  const draft = useStageDraft(savedPlan, stageIndex);
  const handles = useStageHandles(draft);
  const leaveScreen = useDiscardGuard(draft.hasChanges);
  const [zoomStep, setZoomStep] = useState(0);
  const [openSheet, setOpenSheet] = useState<'split' | 'merge' | null>(null);

  const { loadedPlan, settledRange, activeBoundary } = draft;
  const { planRoute } = loadedPlan;
  const focusKm = getBoundaryKm(settledRange, activeBoundary);
  const sheetProps = { loadedPlan, stageIndex, onClose: () => setOpenSheet(null) };

  /** A split or a merge starts from the draft, so it saves the moved ends too. */
  async function saveEdit(result: EditResult, successMessage: string): Promise<boolean> {
    onSavingChange(true);
    const isSaved = await applyEdit(result, successMessage);
    if (isSaved) leaveScreen();
    else onSavingChange(false);
    return isSaved;
  }

  return (
    <>
      <MapSheetScreen
        map={{
          routeId: planRoute.routeId,
          lines: buildStageLines(planRoute, planRoute.stages[stageIndex]),
          markers: buildStageMarkers(loadedPlan, stageIndex),
          camera: {
            kind: 'fit',
            bbox: getStageBbox(planRoute.line, settledRange, focusKm, zoomStep),
          },
          handles,
        }}
        middleHeight={STAGE_SHEET_HEIGHT}
        topLeft={
          <IconButton variant="glass" icon="close" label={t('common.close')} onPress={goBack} />
        }
        mapButtons={<ZoomButtons zoomStep={zoomStep} onChange={setZoomStep} />}
        contentStyle={styles.content}
        footer={
          <Button
            label={t('stageEditor.save')}
            isBusy={isSaving}
            onPress={() => saveEdit(draft.result, t('stageEditor.saved'))}
          />
        }
      >
        <StageSummary
          loadedPlan={loadedPlan}
          stageIndex={stageIndex}
          onSplit={() => setOpenSheet('split')}
          onMerge={() => setOpenSheet('merge')}
        />
        {handles.length > 0 && (
          <View style={styles.steppers}>
            <BoundaryStepper draft={draft} boundary="start" />
            <BoundaryStepper draft={draft} boundary="end" />
          </View>
        )}
        <NearbyPois draft={draft} />
      </MapSheetScreen>
      <SplitStageSheet
        {...sheetProps}
        isOpen={openSheet === 'split'}
        onSubmit={(result) => saveEdit(result, t('planner.split.done'))}
      />
      <MergeStageSheet
        {...sheetProps}
        isOpen={openSheet === 'merge'}
        onSubmit={(result) => saveEdit(result, t('planner.stage.merged'))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: 0 },
  steppers: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: spacing.md },
});
