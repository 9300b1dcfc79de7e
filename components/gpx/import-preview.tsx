import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CandidatePicker } from '@/components/gpx/candidate-picker';
import { JoinedTrackList } from '@/components/gpx/joined-track-list';
import { PoiTypeList } from '@/components/gpx/poi-type-list';
import { StageOptionsSection } from '@/components/gpx/stage-options-section';
import { TrackPreview } from '@/components/gpx/track-preview';
import type { GpxFile } from '@/components/gpx/use-gpx-file';
import { useRouteDraft } from '@/components/gpx/use-route-draft';
import { useTrackSelection } from '@/components/gpx/use-track-selection';
import type { MapLine } from '@/components/map/map-types';
import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { TextPromptSheet } from '@/components/ui/text-prompt-sheet';
import { MAX_NAME_LENGTH } from '@/lib/plan/plan-limits';
import { MAX_DETOUR_M } from '@/lib/plan/plan-pois';
import { useStores } from '@/stores/stores-context';
import { useFormatter } from '@/stores/use-formatter';

export function ImportPreview({ file }: { file: GpxFile }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const format = useFormatter();
  const { customRoutes } = useStores();
  const editor = useRouteDraft(file);
  const trackSelection = useTrackSelection(file, editor.candidate, editor.selectCandidate);
  const [isRenaming, setIsRenaming] = useState(false);
  const { draft, candidate, distantCount, excessCount } = editor;
  const { candidates } = trackSelection;
  const otherLines = candidates
    .filter((other) => other !== candidate && !other.isWholeFile)
    .map(({ line }, index): MapLine => ({
      id: `other-${index}`,
      points: line.points,
      style: 'muted',
    }));

  async function saveRoute(): Promise<void> {
    await customRoutes.getState().addRoute(draft);
    router.replace(`/route/${draft.id}`);
  }

  return (
    <>
      <TrackPreview
        draft={draft}
        fileName={file.fileName}
        maxGapM={candidate.maxGapM}
        backgroundLines={otherLines}
        titleAction={
          <IconButton
            variant="surface"
            icon="pencil-outline"
            label={t('gpx.custom.rename')}
            onPress={() => setIsRenaming(true)}
          />
        }
        notice={
          candidates.length > 1 && (
            <CandidatePicker
              candidates={candidates}
              selectedCandidate={candidate}
              onSelect={editor.selectCandidate}
            />
          )
        }
        saveLabel={t('gpx.import.save')}
        onSave={saveRoute}
      >
        <JoinedTrackList
          lines={file.document.lines}
          candidate={candidate}
          selection={trackSelection}
        />
        <StageOptionsSection
          hasTrackStages={editor.hasTrackStages}
          options={editor.stageOptions}
          onChange={editor.setStageOptions}
        />
        {draft.pois.length > 0 && (
          <PoiTypeList
            title={t('gpx.pois.title')}
            pois={draft.pois}
            onChangeType={editor.setPoiType}
          />
        )}
        {distantCount > 0 && (
          <Banner
            role="note"
            message={t('gpx.import.distantWaypoints', {
              count: distantCount,
              distance: format.formatShortDistance(MAX_DETOUR_M),
            })}
          />
        )}
        {excessCount > 0 && (
          <Banner role="note" message={t('gpx.import.excessWaypoints', { count: excessCount })} />
        )}
      </TrackPreview>
      <TextPromptSheet
        isOpen={isRenaming}
        title={t('gpx.custom.rename')}
        label={t('gpx.custom.nameLabel')}
        initialValue={draft.name}
        maxLength={MAX_NAME_LENGTH}
        onSubmit={editor.setName}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}
