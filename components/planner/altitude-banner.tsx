import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import type { ItineraryDay } from '@/lib/plan/itinerary';
import { useFormatter } from '@/stores/use-formatter';

/** Explains the first night among `days` that is too high too soon, if there is one. */
export function AltitudeBanner({ days }: { days: ItineraryDay[] }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormatter();
  const day = days.find(({ riskyAltitudeM }) => riskyAltitudeM !== null);
  if (!day?.riskyAltitudeM) return null;

  const altitude = format.formatElevation(day.riskyAltitudeM);
  return (
    <Banner
      tone="danger"
      icon="image-filter-hdr"
      title={t('planner.altitude.title')}
      message={t('planner.altitude.advice', { number: day.dayNumber, altitude })}
    />
  );
}
