import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PaywallScreen } from '@/components/premium/paywall-screen';
import { PREMIUM_FEATURES } from '@/lib/premium/entitlement';

export default function PaywallRoute(): ReactElement {
  const { feature } = useLocalSearchParams<{ feature?: string }>();
  return <PaywallScreen requestedFeature={PREMIUM_FEATURES.find((name) => name === feature)} />;
}
