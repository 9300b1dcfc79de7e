import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/pill';
import type { Tone } from '@/constants/theme';
import type { PlanStatus } from '@/lib/plan/plan-status';

const STATUS_TONES: Record<PlanStatus, Tone> = {
  draft: 'neutral',
  ready: 'success',
  active: 'primary',
  done: 'info',
};

export function PlanStatusPill({ status }: { status: PlanStatus }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pill
      label={t(`common.planStatus.${status}`)}
      tone={STATUS_TONES[status]}
      icon={status === 'done' ? 'check' : undefined}
    />
  );
}
