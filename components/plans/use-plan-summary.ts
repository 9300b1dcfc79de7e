import { useTranslation } from 'react-i18next';

import { usePlanLabels } from '@/components/planner/use-plan-labels';
import { joinUnbreakableDetails } from '@/lib/format/join-details';
import { getTotalDayCount } from '@/lib/plan/plan-dates';
import type { Plan } from '@/lib/records/record-types';
import { useFormatter } from '@/stores/use-formatter';
import { useRoute } from '@/stores/use-routes';

/** "9–15 Aug · 7 days · 118 km", computed without loading the route's geometry. */
export function usePlanSummary(plan: Plan): string {
  const { t } = useTranslation();
  const format = useFormatter();
  const labels = usePlanLabels();
  // A catalogue update or an exact track can have changed the route's length since the last edit.
  const routeDistanceKm = useRoute(plan.routeId)?.distanceKm ?? plan.routeDistanceKm;
  return joinUnbreakableDetails([
    labels.formatPlanDates(plan) ?? t('plans.noDate'),
    t('common.dayCount', { count: getTotalDayCount(plan) }),
    format.formatDistance((plan.sectionDistanceKm * routeDistanceKm) / plan.routeDistanceKm),
  ]);
}
