import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDateLabel } from '@/components/navigate/use-date-label';
import { usePlanLabels } from '@/components/planner/use-plan-labels';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { joinDetails } from '@/lib/format/join-details';
import { formatDayTitle } from '@/lib/navigation/navigation-text';
import type { ItineraryDay } from '@/lib/plan/itinerary';
import type { PlanRoute } from '@/lib/plan/plan-route';
import { useFormatter } from '@/stores/use-formatter';

interface DayRowProps extends Pick<ListRowProps, 'isChecked' | 'onPress'> {
  day: ItineraryDay;
  planRoute: PlanRoute;
}

export function DayRow({ day, planRoute, ...rowProps }: DayRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const labels = usePlanLabels();
  const subtitle = joinDetails([
    useDateLabel(day),
    format.formatDistance(day.distanceKm),
    labels.formatAscent(day.ascentM, planRoute),
    format.formatDuration(day.walkingSec),
  ]);
  return <ListRow title={formatDayTitle(day, t)} subtitle={subtitle} {...rowProps} />;
}
