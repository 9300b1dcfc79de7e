import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/use-toast';
import type { Route } from '@/lib/api/generated/types.gen';
import { useStores } from '@/stores/stores-context';
import { useRecords } from '@/stores/use-records';

/** A plan cannot exist without its line, so the plans and the offline map go with the route. */
export function useDeleteCustomRoute(route: Route): () => Promise<void> {
  const { t } = useTranslation();
  const router = useRouter();
  const showToast = useToast();
  const { customRoutes, offlineAreas, plans, recording, services } = useStores();
  const planIds = useRecords('plan')
    .filter((plan) => plan.routeId === route.id)
    .map((plan) => plan.id);

  function confirmDelete(): Promise<boolean> {
    const count = planIds.length;
    return services.dialogs.confirm({
      title: t('gpx.custom.deleteTitle', { name: route.name }),
      message:
        count > 0 ? t('gpx.custom.deleteWithPlans', { count }) : t('gpx.custom.deleteMessage'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
  }

  return async () => {
    const recordedPlanId = recording.getState().recording?.planDay?.planId;
    if (planIds.some((planId) => planId === recordedPlanId)) {
      showToast(t('gpx.custom.deleteWhileRecording'));
      return;
    }
    if (!(await confirmDelete())) return;
    router.dismissTo('/plans');
    await Promise.all(planIds.map((planId) => plans.getState().deletePlan(planId)));
    await customRoutes.getState().deleteRoute(route.id);
    await offlineAreas
      .getState()
      .deleteMap(route.id)
      .catch(() => showToast(t('offline.deleteFailed')));
  };
}
