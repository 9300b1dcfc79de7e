import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '@/services/wake-lock';

const TAG = 'hutline';

// Both calls reject on Android when there is no activity, and so no screen to keep on.
export const nativeWakeLock: WakeLock = {
  acquire: () => void activateKeepAwakeAsync(TAG).catch(() => undefined),
  release: () => void deactivateKeepAwake(TAG).catch(() => undefined),
};
