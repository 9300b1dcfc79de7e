import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlanLabels } from '@/components/planner/use-plan-labels';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { POI_STYLES } from '@/components/ui/poi-style';
import type { Poi, Route } from '@/lib/api/generated/types.gen';
import { formatSeason } from '@/lib/catalog/route-labels';
import { joinDetails } from '@/lib/format/join-details';
import { getDetourM, isOvernightPoi } from '@/lib/plan/plan-pois';
import { useFormatter } from '@/stores/use-formatter';

interface PoiSheetProps {
  route: Route;
  /** `null` closes the sheet. */
  poi: Poi | null;
  onShowOnMap: (poi: Poi) => void;
  onClose: () => void;
}

export function PoiSheet({ route, poi, onShowOnMap, onClose }: PoiSheetProps): ReactElement {
  const { t } = useTranslation();
  const labels = usePlanLabels();
  const subtitle =
    poi &&
    joinDetails([
      t(`common.poiType.${poi.type}`),
      labels.formatDetour(getDetourM(poi, route.lineToleranceM)),
    ]);

  return (
    <ModalSheet
      isOpen={poi !== null}
      onClose={onClose}
      title={poi?.name ?? ''}
      subtitle={subtitle ?? undefined}
      footer={
        poi && (
          <Button
            icon="map-marker-outline"
            label={t('route.showOnMap')}
            onPress={() => onShowOnMap(poi)}
          />
        )
      }
    >
      {poi && <PoiFacts poi={poi} />}
    </ModalSheet>
  );
}

function PoiFacts({ poi }: { poi: Poi }): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const hasSeason = poi.seasonOpen.length > 0;
  const hasOpening = hasSeason || isOvernightPoi(poi);

  return (
    <ListGroup footnote={hasOpening ? t('route.pois.confirm') : undefined}>
      {poi.bookingNote ? (
        <ListRow
          title={t(poi.type === 'transport' ? 'route.transport.title' : 'route.pois.note')}
          subtitle={poi.bookingNote}
          {...POI_STYLES[poi.type]}
        />
      ) : null}
      {hasOpening && (
        <ListRow
          icon="calendar-blank-outline"
          tone="success"
          title={t('route.pois.open')}
          value={hasSeason ? formatSeason(t, format, poi.seasonOpen) : t('route.pois.unknown')}
        />
      )}
      <ListRow
        icon="map-marker-distance"
        tone="primary"
        title={t('route.pois.fromStart')}
        value={format.formatDistance(poi.routeKm)}
      />
      {poi.altM !== null && (
        <ListRow
          icon="image-filter-hdr"
          tone="neutral"
          title={t('route.pois.altitude')}
          value={format.formatElevation(poi.altM)}
        />
      )}
    </ListGroup>
  );
}
