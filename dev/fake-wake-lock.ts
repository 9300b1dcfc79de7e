import type { WakeLock } from '@/services/wake-lock';

export interface FakeWakeLock extends WakeLock {
  isHeld: boolean;
}

export function createFakeWakeLock(): FakeWakeLock {
  const wakeLock: FakeWakeLock = {
    isHeld: false,
    acquire() {
      wakeLock.isHeld = true;
    },
    release() {
      wakeLock.isHeld = false;
    },
  };
  return wakeLock;
}
