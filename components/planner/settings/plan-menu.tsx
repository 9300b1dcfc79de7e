import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlanSettings } from '@/components/planner/settings/use-plan-settings';
import { usePlanEditor } from '@/components/planner/use-plan-editor';
import type { OpenSheet, PlannerSheetProps } from '@/components/planner/use-planner-sheet';
import { useShareActions } from '@/components/planner/use-share-actions';
import { useDeletePlan } from '@/components/plans/use-delete-plan';
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { useToast } from '@/components/ui/use-toast';
import { setStartDate } from '@/lib/plan/night-edits';
import { useStores } from '@/stores/stores-context';
import { usePlanStatus } from '@/stores/use-plan';

interface PlanMenuProps extends PlannerSheetProps {
  onOpenSheet: OpenSheet;
  onDelete: () => void;
}

export function PlanMenu({
  loadedPlan,
  isOpen,
  onClose,
  onOpenSheet,
  onDelete,
}: PlanMenuProps): ReactElement {
  const { t } = useTranslation();
  const { plans, services } = useStores();
  const { plan } = loadedPlan;
  const { applyEdit } = usePlanEditor(plan);
  const settings = usePlanSettings(loadedPlan);
  const shareActions = useShareActions(loadedPlan);
  const deletePlan = useDeletePlan();
  const showToast = useToast();
  const isDone = usePlanStatus(plan) === 'done';

  async function toggleDone(): Promise<void> {
    if (!(await plans.getState().setPlanStatus(plan.id, isDone ? 'planning' : 'done'))) return;
    services.haptics.play('success');
    showToast(t(isDone ? 'planner.menu.reopened' : 'planner.menu.markedDone'));
  }

  async function deleteAndLeave(): Promise<void> {
    if (await deletePlan(plan)) onDelete();
  }

  const removeDateAction: SheetAction = {
    label: t('planner.menu.removeDate'),
    icon: 'calendar-remove-outline',
    onPress: () => applyEdit(setStartDate(plan, null)),
  };
  const actions: SheetAction[] = [
    {
      label: t('common.rename'),
      icon: 'pencil-outline',
      onPress: () => onOpenSheet({ kind: 'rename' }),
    },
    ...settings.map(({ kind, icon, label, value }) => ({
      label,
      icon,
      subtitle: value,
      onPress: () => onOpenSheet({ kind }),
    })),
    ...(plan.startDate === null ? [] : [removeDateAction]),
    ...shareActions,
    {
      label: t(isDone ? 'planner.menu.reopen' : 'planner.menu.markDone'),
      icon: isDone ? 'restore' : 'check-circle-outline',
      tone: 'success',
      onPress: toggleDone,
    },
    {
      label: t('planner.menu.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: deleteAndLeave,
    },
  ];

  return <ActionSheet isOpen={isOpen} title={plan.title} actions={actions} onClose={onClose} />;
}
