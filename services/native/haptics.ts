import {
  impactAsync,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticEffect, Haptics } from '@/services/haptics';

const PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  selection: selectionAsync,
  impact: impactAsync,
};

export const nativeHaptics: Haptics = {
  // A device without a vibrator rejects, which no caller can act on.
  play: (effect) => void PLAYERS[effect]().catch(() => undefined),
};
