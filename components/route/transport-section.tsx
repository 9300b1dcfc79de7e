import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlanLabels } from '@/components/planner/use-plan-labels';
import type { PoiSectionProps } from '@/components/route/poi-section';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { PagedListGroup } from '@/components/ui/paged-list-group';
import { POI_STYLES } from '@/components/ui/poi-style';
import { listTransportStops } from '@/lib/catalog/transport-stops';
import { joinDetails } from '@/lib/format/join-details';

const INITIAL_STOP_COUNT = 3;

export function TransportSection({ route, onPoiPress }: PoiSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const labels = usePlanLabels();
  const stops = listTransportStops(route);

  if (stops.length === 0) {
    if (route.source === 'custom') return null;
    return (
      <ListGroup title={t('route.transport.title')}>
        <ListRow
          icon={route.transportAccess ? 'train' : 'car-outline'}
          title={t(route.transportAccess ? 'route.carFree' : 'route.transport.carNeeded')}
          subtitle={t(route.transportAccess ? 'route.transport.unlisted' : 'route.transport.none')}
        />
      </ListGroup>
    );
  }

  return (
    <PagedListGroup
      title={t('route.transport.title')}
      items={stops}
      initialCount={INITIAL_STOP_COUNT}
      renderItem={({ poi, terminus }) => (
        <ListRow
          key={poi.id}
          hasChevron
          title={poi.name}
          subtitle={joinDetails([
            terminus ? t(`map.${terminus}`) : labels.formatWaymark(poi.routeKm),
            poi.bookingNote,
          ])}
          onPress={() => onPoiPress(poi)}
          {...POI_STYLES.transport}
        />
      )}
    />
  );
}
