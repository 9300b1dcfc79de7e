import { useTranslation } from 'react-i18next';

import type { ItineraryDay } from '@/lib/plan/itinerary';
import { useFormatter } from '@/stores/use-formatter';
import { useToday } from '@/stores/use-today';

/** "Today" or "Wed 11 Aug"; null when the plan has no start date. */
export function useDateLabel({ date }: ItineraryDay): string | null {
  const { t } = useTranslation();
  const format = useFormatter();
  const today = useToday();
  return date === today ? t('navigation.today') : date && format.formatDay(date);
}
