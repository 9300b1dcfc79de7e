import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FileProblem } from '@/components/gpx/file-problem';
import { type GpxFile, useGpxFile } from '@/components/gpx/use-gpx-file';
import { usePickGpxFile } from '@/components/gpx/use-pick-gpx-file';
import { MapSheetSkeleton } from '@/components/map/map-sheet-skeleton';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import {
  MAX_ROUTE_KM,
  MAX_TRACK_COUNT,
  MAX_WAYPOINT_COUNT,
} from '@/lib/custom-route/route-candidates';
import { MAX_GPX_FILE_BYTES } from '@/lib/gpx/read-gpx-file';
import { MIN_STAGE_KM } from '@/lib/plan/plan-limits';
import { useFormatter } from '@/stores/use-formatter';

interface GpxFileScreenProps {
  title: string;
  /** Shown while no file is picked, as when a link opens the screen. */
  emptyTitle: string;
  emptyMessage: string;
  renderFile: (file: GpxFile) => ReactElement;
}

/** The empty, loading and error states of a screen that previews the picked GPX file. */
export function GpxFileScreen({
  title,
  emptyTitle,
  emptyMessage,
  renderFile,
}: GpxFileScreenProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const pickGpxFile = usePickGpxFile();
  const state = useGpxFile();

  if (state.status === 'loading') return <MapSheetSkeleton />;
  if (state.status === 'ready') return renderFile(state.file);
  return (
    <Screen title={title}>
      {state.status === 'none' ? (
        <EmptyState
          landscape="glaciers"
          title={emptyTitle}
          message={emptyMessage}
          action={{ label: t('gpx.chooseFile'), icon: 'file-plus-outline', onPress: pickGpxFile }}
        />
      ) : (
        <FileProblem
          title={t(`gpx.error.${state.failure}.title`)}
          message={t(`gpx.error.${state.failure}.message`, {
            fileName: state.fileName,
            maxSize: format.formatFileSize(MAX_GPX_FILE_BYTES),
            minDistance: format.formatDistance(MIN_STAGE_KM),
            maxDistance: format.formatDistance(MAX_ROUTE_KM),
            maxTrackCount: format.formatNumber(MAX_TRACK_COUNT),
            maxWaypointCount: format.formatNumber(MAX_WAYPOINT_COUNT),
          })}
        />
      )}
    </Screen>
  );
}
