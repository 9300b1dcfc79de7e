import { useTranslation } from 'react-i18next';

import { createPlanLabels, type PlanLabels } from '@/lib/plan/plan-labels';
import { useFormatter } from '@/stores/use-formatter';

export function usePlanLabels(): PlanLabels {
  const { t } = useTranslation();
  return createPlanLabels(t, useFormatter());
}
