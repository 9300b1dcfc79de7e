import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/use-toast';
import { BillingError } from '@/services/billing';
import { useStores } from '@/stores/stores-context';

type BillingAction = 'purchase' | 'restore';

interface BillingActions {
  pendingAction: BillingAction | null;
  errorMessage: string | null;
  purchaseProduct(productId: string): Promise<void>;
  restorePurchases(): Promise<void>;
}

export function useBillingActions(): BillingActions {
  const { t } = useTranslation();
  const { entitlement, services } = useStores();
  const showToast = useToast();
  const [pendingAction, setPendingAction] = useState<BillingAction | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function reportError(error: unknown): void {
    const code = error instanceof BillingError ? error.code : 'failed';
    if (code === 'cancelled') return;
    services.haptics.play('warning');
    setErrorMessage(t(`premium.error.${code}`));
  }

  async function runAction(action: BillingAction, operation: () => Promise<void>): Promise<void> {
    setErrorMessage(null);
    setPendingAction(action);
    await operation().catch(reportError);
    setPendingAction(null);
  }

  return {
    pendingAction,
    errorMessage,
    purchaseProduct: (productId) =>
      runAction('purchase', async () => {
        await entitlement.getState().purchase(productId);
        services.haptics.play('success');
        showToast(t('premium.purchased'));
      }),
    restorePurchases: () =>
      runAction('restore', async () => {
        const isPremium = await entitlement.getState().restore();
        showToast(t(isPremium ? 'premium.restored' : 'premium.nothingToRestore'));
      }),
  };
}
