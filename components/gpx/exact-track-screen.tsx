import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExactTrackPreview } from '@/components/gpx/exact-track-preview';
import { GpxFileScreen } from '@/components/gpx/gpx-file-screen';
import { TrackMismatchScreen } from '@/components/gpx/track-mismatch-screen';
import type { GpxFile } from '@/components/gpx/use-gpx-file';
import { MapSheetSkeleton } from '@/components/map/map-sheet-skeleton';
import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { createLoadedRoute, type LoadedRoute } from '@/lib/catalog/loaded-route';
import { alignBestCandidate } from '@/lib/custom-route/align-track';
import { useStores } from '@/stores/stores-context';
import { useAsyncResult } from '@/stores/use-async-result';

export function ExactTrackScreen({ routeId }: { routeId: string }): ReactElement {
  const { t } = useTranslation();
  const { catalog } = useStores();
  // A replacement is compared with the outline, not with the exact track that it replaces.
  const result = useAsyncResult(routeId, async () =>
    createLoadedRoute(await catalog.getState().loadRouteDetail(routeId), 'catalog'),
  );

  if (result.status === 'loading') return <MapSheetSkeleton />;
  if (result.status === 'error') {
    return (
      <Screen title={t('gpx.exact.title')}>
        <ErrorState message={t('gpx.exact.routeFailed')} onRetry={result.retry} />
      </Screen>
    );
  }

  const outline = result.value;
  return (
    <GpxFileScreen
      title={t('gpx.exact.title')}
      emptyTitle={t('gpx.exact.add')}
      emptyMessage={t('gpx.exact.emptyMessage', { name: outline.name })}
      renderFile={(file) => <TrackAlignmentResult outline={outline} file={file} />}
    />
  );
}

function TrackAlignmentResult({
  outline,
  file,
}: {
  outline: LoadedRoute;
  file: GpxFile;
}): ReactElement {
  const { candidate, alignment } = alignBestCandidate(outline, file.candidates);
  if (alignment.status === 'rejected') {
    return (
      <TrackMismatchScreen
        outline={outline}
        fileName={file.fileName}
        mismatch={alignment.mismatch}
      />
    );
  }
  return (
    <ExactTrackPreview
      outline={outline}
      fileName={file.fileName}
      track={alignment.line}
      isReversed={alignment.isReversed}
      maxGapM={candidate.maxGapM}
    />
  );
}
