import type { PushResult, SyncRecord, TrackPoint } from '@/lib/api/generated/types.gen';
import type { RecordTables, RecordTransaction } from '@/lib/records/record-tables';
import { mergeRemoteRecord } from '@/lib/sync/merge-remote-record';

type TrackParent = Extract<SyncRecord, { type: 'activity' | 'customRoute' }>;

export interface QueuedTrack {
  parent: TrackParent;
  pointCount: number;
  nextChunkIndex: number;
}

/** Returns the tracks that are not fully uploaded although their parent record is. */
export function listQueuedTracks(tables: RecordTables): QueuedTrack[] {
  return [...tables.customRoute.values(), ...tables.activity.values()].flatMap(
    ({ record, status, nextChunkIndex, failureReason }) => {
      if (status !== 'synced' || nextChunkIndex === null || failureReason) return [];
      const parent = record as TrackParent;
      return { parent, pointCount: parent.data?.pointCount ?? 0, nextChunkIndex };
    },
  );
}

/** A chunk takes its parent's version, so uploading it twice is a replay. */
export function buildChunkRecord(
  { type, id, updatedAt, mutationId }: TrackParent,
  chunkIndex: number,
  points: TrackPoint[],
): SyncRecord {
  return {
    type: 'trackChunk',
    id: `${id}:${chunkIndex}`,
    updatedAt,
    mutationId,
    deleted: false,
    data: { parentType: type, parentId: id, chunkIndex, points },
  };
}

/** Advances the upload to `nextChunkIndex`, unless a chunk was rejected. */
export function applyChunkResults(
  transaction: RecordTransaction,
  parent: TrackParent,
  results: PushResult[],
  nextChunkIndex: number | null,
): void {
  for (const result of results) {
    if (result.status === 'stale' && result.winner.type !== 'trackChunk') {
      mergeRemoteRecord(transaction, result.winner);
    }
  }

  const entry = transaction.getEntry(parent);
  if (!entry || entry.record.deleted) return;
  const rejection = results.find((result) => result.status === 'rejected');
  transaction.setEntry(
    rejection ? { ...entry, failureReason: rejection.reason } : { ...entry, nextChunkIndex },
  );
}
