import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useBillingActions } from '@/components/premium/use-billing-actions';
import { Banner } from '@/components/ui/banner';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { useStores } from '@/stores/stores-context';
import { useFormatter } from '@/stores/use-formatter';

export function SubscriptionSection(): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const router = useRouter();
  const stores = useStores();
  const { isPremium, entitlement } = useStore(stores.entitlement);
  const { pendingAction, errorMessage, restorePurchases } = useBillingActions();

  function describeSubscription(): string {
    if (entitlement.expiresAt === null) return t('premium.invitation');
    const date = format.formatDate(entitlement.expiresAt);
    return t(isPremium ? 'premium.activeUntil' : 'premium.expiredOn', { date });
  }

  return (
    <>
      <ListGroup title={t('profile.subscription')}>
        <ListRow
          icon="star-four-points-outline"
          tone="primary"
          title={t('premium.name')}
          subtitle={describeSubscription()}
          trailing={isPremium && <Pill tone="success" icon="check" label={t('premium.active')} />}
          hasChevron={!isPremium}
          onPress={isPremium ? undefined : () => router.push('/paywall')}
        />
        <ListRow
          icon="credit-card-outline"
          tone="textMuted"
          title={t('premium.manage')}
          hasChevron
          onPress={stores.services.links.openSubscriptions}
        />
        <ListRow
          icon="restore"
          tone="textMuted"
          title={t('premium.restorePurchases')}
          isBusy={pendingAction === 'restore'}
          onPress={restorePurchases}
        />
      </ListGroup>
      {errorMessage && <Banner role="alert" tone="danger" message={errorMessage} />}
    </>
  );
}
