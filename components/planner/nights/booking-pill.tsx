import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/pill';
import type { ItineraryDay } from '@/lib/plan/itinerary';

/** A booking that no longer matches leaves the night still to book. */
export function BookingPill({ day }: { day: ItineraryDay }): ReactElement | null {
  const { t } = useTranslation();
  const status = day.bookingMismatch ? undefined : day.stage.booking?.status;

  if (status === 'booked') {
    return <Pill label={t('planner.night.booked')} tone="success" icon="check" />;
  }
  if (status === 'requested') {
    return <Pill label={t('planner.night.requested')} tone="neutral" icon="clock-outline" />;
  }
  if (day.toName === null || day.isLastDay) return null;
  return <Pill label={t('planner.night.toBook')} tone="info" />;
}
