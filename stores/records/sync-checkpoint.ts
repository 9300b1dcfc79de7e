import { z } from 'zod';

import type { VersionedStorage } from '@/stores/persistence/versioned-storage';

const checkpointSchema = z.object({
  /** Every change up to this cursor is stored on the device. */
  cursor: z.string().nullable(),
  lastSyncedAt: z.iso.datetime().nullable(),
  /** Tracks that arrived before their record, so that closing the account finds their files. */
  earlyTrackIds: z.array(z.string()).default([]),
});

export type SyncCheckpoint = z.infer<typeof checkpointSchema>;

export function getCheckpointKey(userId: string): string {
  return `sync/${userId}`;
}

export async function readCheckpoint(
  storage: VersionedStorage,
  userId: string,
): Promise<SyncCheckpoint> {
  const checkpoint = await storage.read(getCheckpointKey(userId), checkpointSchema);
  return checkpoint ?? { cursor: null, lastSyncedAt: null, earlyTrackIds: [] };
}
