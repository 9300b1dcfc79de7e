import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { POI_STYLES } from '@/components/ui/poi-style';
import type { Guidance, UpcomingPoi } from '@/lib/navigation/guidance';
import { useFormatter } from '@/stores/use-formatter';
import { useToday } from '@/stores/use-today';

interface AheadListProps {
  guidance: Guidance;
  isStarted: boolean;
}

function UpcomingPoiRow({ poi, distanceKm, label }: UpcomingPoi & { label: string }): ReactElement {
  const format = useFormatter();
  return (
    <ListRow
      {...POI_STYLES[poi.type]}
      title={label}
      subtitle={poi.name}
      value={format.formatShortDistance(distanceKm * 1000)}
    />
  );
}

export function AheadList({ guidance, isStarted }: AheadListProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const today = useToday();
  const { day, nextWater, nextHut, sunsetMs, arrivalMs, isDayFinished } = guidance;

  function describeDaylight(remainingDaylightMs: number): string | undefined {
    if (isDayFinished) return undefined;
    if (remainingDaylightMs < 0) return t('navigation.ahead.afterSunset');
    const duration = format.formatDuration(remainingDaylightMs / 1000);
    return t('navigation.ahead.daylightLeft', { duration });
  }

  return (
    <ListGroup title={t('navigation.ahead.title')}>
      {nextWater ? (
        <UpcomingPoiRow {...nextWater} label={t('navigation.ahead.water')} />
      ) : (
        <ListRow
          icon="water-off-outline"
          tone="warning"
          title={t('navigation.ahead.noWater')}
          subtitle={t('navigation.ahead.noWaterHint')}
        />
      )}
      {nextHut && <UpcomingPoiRow {...nextHut} label={t('navigation.ahead.hut')} />}
      {sunsetMs !== null && (isStarted || day.date === today) && (
        <ListRow
          icon="weather-sunset"
          tone="warning"
          title={t('navigation.ahead.sunset')}
          subtitle={describeDaylight(sunsetMs - arrivalMs)}
          value={format.formatTime(sunsetMs)}
        />
      )}
      {day.stage.note !== '' && (
        <ListRow
          icon="note-text-outline"
          tone="neutral"
          title={t('navigation.ahead.note')}
          subtitle={day.stage.note}
        />
      )}
    </ListGroup>
  );
}
