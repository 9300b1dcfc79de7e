import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NightWarningPills } from '@/components/planner/nights/night-warning-pills';
import { StopTile } from '@/components/planner/nights/stop-tile';
import { usePlanLabels } from '@/components/planner/use-plan-labels';
import { AppText } from '@/components/ui/app-text';
import { ListRow } from '@/components/ui/list-row';
import { joinDetails } from '@/lib/format/join-details';
import type { ItineraryDay } from '@/lib/plan/itinerary';
import type { SuggestionMark } from '@/lib/plan/suggest-stops';
import { useFormatter } from '@/stores/use-formatter';

interface SuggestionRowProps {
  day: ItineraryDay;
  previousDay: ItineraryDay;
  mark: SuggestionMark | null;
}

export function SuggestionRow({ day, previousDay, mark }: SuggestionRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const labels = usePlanLabels();
  const distance = format.formatDistance(day.distanceKm);
  const previousDistance = format.formatDistance(previousDay.distanceKm);
  const { booking, overnightPoiId } = day.stage;

  return (
    <ListRow
      leading={<StopTile day={day} />}
      title={labels.formatStopName(day)}
      subtitle={joinDetails([
        labels.getDayHeading(day).title,
        distance === previousDistance ? distance : `${previousDistance} → ${distance}`,
        booking && !day.bookingMismatch && t(`planner.night.${booking.status}`),
      ])}
    >
      {overnightPoiId !== previousDay.stage.overnightPoiId && (
        <AppText variant="secondaryStrong" color="primary">
          {t('planner.suggest.previousStop', { name: labels.formatStopName(previousDay) })}
        </AppText>
      )}
      <NightWarningPills day={day} mark={mark} />
    </ListRow>
  );
}
