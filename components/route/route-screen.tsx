import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MapSheetSkeleton } from '@/components/map/map-sheet-skeleton';
import { RouteDetailView } from '@/components/route/route-detail-view';
import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { useLoadedRoute, useRoute } from '@/stores/use-routes';

export function RouteScreen({ routeId }: { routeId: string }): ReactElement {
  const { t } = useTranslation();
  const summary = useRoute(routeId);
  const state = useLoadedRoute(routeId);

  if (state.status === 'loading') return <MapSheetSkeleton />;
  if (state.status === 'ready') {
    // The map's focus is in kilometres, which an exact track or a catalogue update changes.
    return <RouteDetailView key={state.route.distanceKm} route={state.route} />;
  }
  return (
    <Screen title={summary?.name}>
      <ErrorState
        title={t('route.loadErrorTitle')}
        message={t('route.loadError')}
        onRetry={state.retry}
      />
    </Screen>
  );
}
