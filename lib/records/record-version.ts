import type { SyncRecord } from '@/lib/api/generated/types.gen';

export type RecordVersion = Pick<SyncRecord, 'updatedAt' | 'mutationId'>;

/** The later `updatedAt` wins and `mutationId` breaks a tie. Both have a fixed width. */
export function isLaterVersion(version: RecordVersion, other: RecordVersion): boolean {
  if (version.updatedAt !== other.updatedAt) return version.updatedAt > other.updatedAt;
  return version.mutationId > other.mutationId;
}

export function isSameVersion(version: RecordVersion, other: RecordVersion): boolean {
  return version.updatedAt === other.updatedAt && version.mutationId === other.mutationId;
}

/** An edit always supersedes the version it was made on, even if this device's clock is behind. */
export function getNextUpdatedAt(previous: RecordVersion | undefined, nowMs: number): string {
  const earliestMs = previous ? Date.parse(previous.updatedAt) + 1 : nowMs;
  return new Date(Math.max(nowMs, earliestMs)).toISOString();
}
