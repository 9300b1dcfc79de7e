import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/use-toast';
import type { Plan } from '@/lib/records/record-types';
import { useStores } from '@/stores/stores-context';

/** Returns `deletePlan`, which asks first and resolves to whether the hiker confirmed. */
export function useDeletePlan(): (plan: Plan) => Promise<boolean> {
  const { t } = useTranslation();
  const { plans, recording, services } = useStores();
  const showToast = useToast();

  return async ({ id, title }) => {
    // Deleting it would silently end guidance and the off-route alert.
    if (recording.getState().recording?.planDay?.planId === id) {
      showToast(t('plans.deleteWhileRecording'));
      return false;
    }
    const isConfirmed = await services.dialogs.confirm({
      title: t('plans.deleteTitle', { title }),
      message: t('plans.deleteMessage'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) void plans.getState().deletePlan(id);
    return isConfirmed;
  };
}
