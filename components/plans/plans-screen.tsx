import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { SyncConflictBanner } from '@/components/account/sync-conflict-banner';
import { CustomRoutesSection } from '@/components/gpx/custom-routes-section';
import { useImportGpx } from '@/components/gpx/use-import-gpx';
import { ActivePlanCard } from '@/components/plans/active-plan-card';
import { PlanRow } from '@/components/plans/plan-row';
import type { Action } from '@/components/ui/action';
import { ActionSheet } from '@/components/ui/action-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup } from '@/components/ui/list-group';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { groupPlans } from '@/lib/plan/plan-list';
import { useStores } from '@/stores/stores-context';
import { useRecords } from '@/stores/use-records';
import { useToday } from '@/stores/use-today';

const LISTED_GROUPS = ['upcoming', 'done'] as const;

export function PlansScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const importGpx = useImportGpx();
  const today = useToday();
  const plans = useRecords('plan');
  const statuses = useStore(useStores().records.planStatus, (state) => state.items);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const groups = groupPlans(plans, statuses);
  const discoverAction: Action = {
    label: t('plans.discover'),
    icon: 'compass-outline',
    onPress: () => router.navigate('/'),
  };
  const importAction: Action = {
    label: t('plans.importGpx'),
    icon: 'file-import-outline',
    onPress: importGpx,
  };

  return (
    <Screen
      header="large"
      title={t('common.tab.plans')}
      actions={
        <IconButton
          variant="surface"
          icon="plus"
          label={t('plans.newPlan')}
          onPress={() => setIsMenuOpen(true)}
        />
      }
    >
      <OfflineBanner />
      <SyncConflictBanner />
      {plans.length === 0 && (
        <EmptyState
          title={t('plans.emptyTitle')}
          message={t('plans.emptyMessage')}
          action={discoverAction}
        />
      )}
      {groups.active.map((plan) => (
        <ActivePlanCard key={plan.id} plan={plan} today={today} />
      ))}
      {LISTED_GROUPS.filter((group) => groups[group].length > 0).map((group) => (
        <ListGroup key={group} title={t(`plans.${group}`)}>
          {groups[group].map((plan) => (
            <PlanRow key={plan.id} plan={plan} today={today} />
          ))}
        </ListGroup>
      ))}
      <CustomRoutesSection />
      <ActionSheet
        title={t('plans.newPlan')}
        actions={[discoverAction, importAction]}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </Screen>
  );
}
