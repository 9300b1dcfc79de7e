import type { PushResult, SyncRecord } from '@/lib/api/generated/types.gen';
import type { LocalRecord } from '@/lib/records/record-entry';
import type { RecordTransaction } from '@/lib/records/record-tables';
import {
  applyChunkResults,
  buildChunkRecord,
  listQueuedTracks,
  type QueuedTrack,
} from '@/lib/sync/track-upload';
import { applyPushResult, listQueuedRecords, takeBatch } from '@/lib/sync/upload-queue';
import { TRACK_CHUNK_SIZE } from '@/stores/persistence/track-files';

import type { SyncContext } from './sync-context';

/** Two full chunks are about 256 KB of JSON. */
const CHUNKS_PER_REQUEST = 2;

interface UploadBatch {
  records: SyncRecord[];
  applyResults(transaction: RecordTransaction, results: PushResult[]): void;
}

function buildRecordBatch(records: LocalRecord[]): UploadBatch {
  return {
    records,
    applyResults(transaction, results) {
      results.forEach((result, index) => applyPushResult(transaction, records[index], result));
    },
  };
}

async function buildTrackBatch(context: SyncContext, track: QueuedTrack): Promise<UploadBatch> {
  const { parent, pointCount, nextChunkIndex: startIndex } = track;
  const chunkCount = Math.ceil(pointCount / TRACK_CHUNK_SIZE);
  const endIndex = Math.min(startIndex + CHUNKS_PER_REQUEST, chunkCount);

  const records: SyncRecord[] = [];
  for (let chunkIndex = startIndex; chunkIndex < endIndex; chunkIndex += 1) {
    const points = await context.readChunk(parent.id, chunkIndex);
    if (points.length > 0) records.push(buildChunkRecord(parent, chunkIndex, points));
  }
  const nextChunkIndex = endIndex < chunkCount ? endIndex : null;
  return {
    records,
    applyResults: (transaction, results) =>
      applyChunkResults(transaction, parent, results, nextChunkIndex),
  };
}

/** Records go first, so an edit never waits for a long track. */
async function buildNextBatch(context: SyncContext): Promise<UploadBatch | null> {
  const records = takeBatch(listQueuedRecords(context.getTables()));
  if (records.length > 0) return buildRecordBatch(records);
  const [track] = listQueuedTracks(context.getTables());
  return track ? buildTrackBatch(context, track) : null;
}

/** Empties the queue. `hasRemoteChanges` is true if the server has changes to pull as a result. */
export async function pushChanges(context: SyncContext): Promise<{ hasRemoteChanges: boolean }> {
  let hasRemoteChanges = false;
  for (;;) {
    const batch = await buildNextBatch(context);
    if (!batch) return { hasRemoteChanges };

    const request = { records: batch.records, since: context.getCursor() };
    const { results, cursor } = await context.api.pushRecords(request, context.signal);
    await context.commit((transaction) => batch.applyResults(transaction, results));
    if (cursor === null) hasRemoteChanges = true;
    else await context.saveCheckpoint({ cursor });
  }
}
