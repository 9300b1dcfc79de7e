import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanRow } from '@/components/plans/plan-row';
import { ListGroup } from '@/components/ui/list-group';
import { useRecords } from '@/stores/use-records';
import { useToday } from '@/stores/use-today';

export function RoutePlansSection({ routeId }: { routeId: string }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const plans = useRecords('plan').filter((plan) => plan.routeId === routeId);
  if (plans.length === 0) return null;

  return (
    <ListGroup title={t('route.yourPlans')}>
      {plans.map((plan) => (
        <PlanRow key={plan.id} plan={plan} today={today} />
      ))}
    </ListGroup>
  );
}
