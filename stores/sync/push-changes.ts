import { hasErrorCode } from '@/lib/api/api-errors';
import type { PushResponse, PushResult, SyncRecord } from '@/lib/api/generated/types.gen';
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
import type { SyncContext } from '@/stores/sync/sync-context';

/** Two full chunks are about 256 KB of JSON. */
const CHUNKS_PER_REQUEST = 2;
const TOO_LARGE_RESULT: PushResult = {
  status: 'rejected',
  reason: 'invalid',
  detail: 'the record exceeds the request size limit',
};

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
  for (let chunkIndex = startIndex; chunkIndex < endIndex; chunkIndex++) {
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
  const records = takeBatch(listQueuedRecords(context.getTables(), context.hasFailedWrites()));
  if (records.length > 0) return buildRecordBatch(records);
  const [track] = listQueuedTracks(context.getTables());
  return track ? buildTrackBatch(context, track) : null;
}

/** Halves a batch that the server finds too large, so that an oversized record fails alone. */
async function uploadRecords(context: SyncContext, records: SyncRecord[]): Promise<PushResponse> {
  try {
    return await context.api.pushRecords({ records, since: context.getCursor() }, context.signal);
  } catch (error) {
    if (!hasErrorCode(error, 'payloadTooLarge')) throw error;
    if (records.length <= 1) return { results: records.map(() => TOO_LARGE_RESULT), cursor: null };
    const middleIndex = Math.ceil(records.length / 2);
    const firstResponse = await uploadRecords(context, records.slice(0, middleIndex));
    const secondResponse = await uploadRecords(context, records.slice(middleIndex));
    return { results: [...firstResponse.results, ...secondResponse.results], cursor: null };
  }
}

/** Returns the cursor after `batch`, or null if the server has changes to pull. */
async function pushBatch(context: SyncContext, batch: UploadBatch): Promise<string | null> {
  try {
    const { results, cursor } = await uploadRecords(context, batch.records);
    await context.commit((transaction) => batch.applyResults(transaction, results));
    return cursor;
  } catch (error) {
    if (hasErrorCode(error, 'pullRequired') || hasErrorCode(error, 'invalidCursor')) return null;
    throw error;
  }
}

/** Uploads until the queue is empty or the server has changes to pull. */
export async function pushChanges(context: SyncContext): Promise<{ hasRemoteChanges: boolean }> {
  for (;;) {
    const batch = await buildNextBatch(context);
    if (!batch) return { hasRemoteChanges: false };

    const cursor = await pushBatch(context, batch);
    if (cursor === null) return { hasRemoteChanges: true };
    await context.saveCheckpoint({ cursor });
  }
}
