import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { usePremiumGate } from '@/components/premium/use-premium-gate';
import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import { OFF_ROUTE_THRESHOLD_M } from '@/lib/navigation/off-route';
import { useServices, useStores } from '@/stores/stores-context';
import { useFormatter } from '@/stores/use-formatter';
import { useIsPremium } from '@/stores/use-is-premium';

export interface AlertStatus {
  icon: IconName;
  tone: Tone;
  description: string;
  /** A short label for the map, set when the alert does less than a hiker would assume. */
  limitation?: string;
  /** Removes the limitation. */
  onPress?: () => void;
}

/** Describes whether, and from what distance, the off-route alert sounds. */
export function useAlertStatus(lineToleranceM: number): AlertStatus {
  const { t } = useTranslation();
  const format = useFormatter();
  const { links } = useServices();
  const { recording } = useStores();
  const requirePremium = usePremiumGate();
  const isPremium = useIsPremium();
  const keepsAlerts = useStore(recording, (state) => state.recording?.hasAlerts ?? false);
  // Android reports "denied" until it has been asked, which happens at Start.
  const isMuted = useStore(
    recording,
    (state) => state.recording !== null && state.notificationAccess === 'denied',
  );

  if (!isPremium && !keepsAlerts) {
    return {
      icon: 'lock-outline',
      tone: 'primary',
      description: t('navigation.alerts.lockedMessage'),
      limitation: t('navigation.alerts.locked'),
      onPress: () => void requirePremium('alerts'),
    };
  }
  if (isMuted) {
    return {
      icon: 'bell-off-outline',
      tone: 'danger',
      description: t('navigation.alerts.mutedMessage'),
      limitation: t('navigation.alerts.muted'),
      onPress: () => void links.openSettings(),
    };
  }

  const distance = format.formatShortDistance(OFF_ROUTE_THRESHOLD_M + lineToleranceM);
  if (lineToleranceM > 0) {
    return {
      icon: 'bell-outline',
      tone: 'warning',
      description: t('navigation.alerts.outlineMessage', { distance }),
      limitation: t('navigation.alerts.outline', { distance }),
    };
  }
  return {
    icon: 'bell-ring-outline',
    tone: 'success',
    description: t('navigation.alerts.enabledMessage', { distance }),
  };
}
