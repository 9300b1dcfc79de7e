import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TrackPreview } from '@/components/gpx/track-preview';
import { Banner } from '@/components/ui/banner';
import { useGoBack } from '@/components/ui/use-go-back';
import { useToast } from '@/components/ui/use-toast';
import type { LoadedRoute } from '@/lib/catalog/loaded-route';
import { cleanText } from '@/lib/custom-route/clean-text';
import { applyExactTrack, findBypassedStops } from '@/lib/custom-route/exact-track';
import type { RouteLine } from '@/lib/geo/route-line';
import { OFF_ROUTE_THRESHOLD_M } from '@/lib/navigation/off-route';
import { MAX_NAME_LENGTH } from '@/lib/plan/plan-limits';
import { MAX_DETOUR_M } from '@/lib/plan/plan-pois';
import { useStores } from '@/stores/stores-context';
import { useFormatter } from '@/stores/use-formatter';

interface ExactTrackPreviewProps {
  outline: LoadedRoute;
  fileName: string;
  /** Aligned with `outline`. */
  track: RouteLine;
  isReversed: boolean;
  maxGapM: number;
}

export function ExactTrackPreview({
  outline,
  fileName,
  track,
  isReversed,
  maxGapM,
}: ExactTrackPreviewProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const goBack = useGoBack();
  const showToast = useToast();
  const { customRoutes } = useStores();
  const route = applyExactTrack(outline, track);
  const stageEndKms = route.stages.map((stage) => stage.endKm);
  const bypassedNames = findBypassedStops(route).map((poi) => poi.name);

  async function saveTrack(): Promise<void> {
    const name = cleanText(fileName, MAX_NAME_LENGTH) ?? outline.name;
    await customRoutes.getState().addExactTrack(outline.id, name, track);
    showToast(t('gpx.exact.added'));
    goBack();
  }

  return (
    <TrackPreview
      draft={{ name: route.name, line: route.line, pois: [], stageEndKms }}
      isAscentApproximate={route.hasOutlineAltitudes}
      fileName={fileName}
      maxGapM={maxGapM}
      backgroundLines={[{ id: 'outline', points: outline.line.points, style: 'muted' }]}
      notice={
        <>
          <Banner
            tone="success"
            icon="check-circle-outline"
            title={t('gpx.exact.matchTitle')}
            message={t('gpx.exact.matchMessage', {
              distance: format.formatShortDistance(OFF_ROUTE_THRESHOLD_M),
            })}
          />
          {bypassedNames.length > 0 && (
            <Banner
              tone="warning"
              icon="alert-outline"
              message={t('gpx.exact.bypassedNote', {
                distance: format.formatShortDistance(MAX_DETOUR_M),
                names: bypassedNames.join(', '),
              })}
            />
          )}
        </>
      }
      saveLabel={t('gpx.exact.use')}
      onSave={saveTrack}
    >
      {route.hasOutlineAltitudes && (
        <Banner role="note" message={t('gpx.exact.outlineAltitudesNote')} />
      )}
      {isReversed && (
        <Banner role="note" icon="swap-horizontal" message={t('gpx.exact.reversedNote')} />
      )}
    </TrackPreview>
  );
}
