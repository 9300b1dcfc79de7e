import { useRouter } from 'expo-router';

import { createScreenGate } from '@/components/shell/screen-gate';
import type { PremiumFeature } from '@/lib/premium/entitlement';
import { useStores } from '@/stores/stores-context';

export const paywallGate = createScreenGate();

/** Returns `requirePremium`, which shows the paywall if needed and resolves to `isPremium`. */
export function usePremiumGate(): (feature: PremiumFeature) => Promise<boolean> {
  const { entitlement } = useStores();
  const router = useRouter();

  return async (feature) => {
    if (entitlement.getState().isPremium) return true;
    router.navigate({ pathname: '/paywall', params: { feature } });
    await paywallGate.waitForClose();
    return entitlement.getState().isPremium;
  };
}
