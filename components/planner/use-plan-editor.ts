import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { usePlanLabels } from '@/components/planner/use-plan-labels';
import { useToast } from '@/components/ui/use-toast';
import type { Booking } from '@/lib/api/generated/types.gen';
import { findDisplacedBookings } from '@/lib/plan/bookings';
import type { EditResult } from '@/lib/plan/edit-result';
import type { Plan } from '@/lib/records/record-types';
import { getUndoSnapshots } from '@/stores/plans-store';
import { useStores } from '@/stores/stores-context';

export interface PlanEditor {
  /**
   * Saves an edit and shows `successMessage`. Resolves to false when the plan was left as it is:
   * the edit was refused or outdated, or the hiker declined to move a booked night.
   */
  applyEdit(result: EditResult, successMessage?: string): Promise<boolean>;
  undoEdit(): Promise<void>;
  canUndo: boolean;
}

/** `plan` is the resolved plan from `useLoadedPlan`. */
export function usePlanEditor(plan: Plan): PlanEditor {
  const { t } = useTranslation();
  const { plans, records, services } = useStores();
  const labels = usePlanLabels();
  const showToast = useToast();
  const canUndo = useStore(plans, (state) => getUndoSnapshots(state, plan).length > 0);

  function confirmDisplacement(bookings: Booking[]): Promise<boolean> {
    const count = bookings.length;
    return services.dialogs.confirm({
      title: t('planner.displaced.title', { count }),
      message: t('planner.displaced.message', {
        count,
        bookings: bookings.map(labels.formatBooking).join('\n'),
      }),
      confirmLabel: t('planner.displaced.confirm'),
      cancelLabel: t('common.cancel'),
    });
  }

  async function applyEdit(result: EditResult, successMessage?: string): Promise<boolean> {
    if (result.status === 'refused') {
      services.haptics.play('warning');
      showToast(labels.formatRefusal(result.reason));
      return false;
    }
    if (JSON.stringify(result.plan) === JSON.stringify(plan)) return true;

    const bookings = findDisplacedBookings(plan, result.plan);
    if (bookings.length > 0 && !(await confirmDisplacement(bookings))) return false;
    // A sync may have replaced the plan while a dialog was open.
    if (records.plan.getState().items[plan.id]?.updatedAt !== plan.updatedAt) {
      showToast(t('planner.changedElsewhere'));
      return false;
    }

    // After a failed write the edit is still applied in memory, and the storage reports the failure.
    if (await plans.getState().savePlan(plan.id, result.plan)) {
      services.haptics.play('success');
      if (successMessage) showToast(successMessage);
    }
    return true;
  }

  async function undoEdit(): Promise<void> {
    if (await plans.getState().undoEdit(plan.id)) showToast(t('planner.undone'));
  }

  return { applyEdit, undoEdit, canUndo };
}
