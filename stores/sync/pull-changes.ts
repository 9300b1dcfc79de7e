import { hasErrorCode } from '@/lib/api/api-errors';
import type { PullResponse } from '@/lib/api/generated/types.gen';
import { listEntries } from '@/lib/records/record-tables';
import { isParentBeingDeleted, mergeRemoteRecord } from '@/lib/sync/merge-remote-record';
import { queueChildren, queueEntries } from '@/lib/sync/upload-queue';
import type { SyncContext } from '@/stores/sync/sync-context';

export function needsChildDownload(context: SyncContext): boolean {
  return listEntries(context.getTables()).some((entry) => entry.needsChildDownload);
}

/** Dropped children lie behind the cursor, so only a pull from the start returns them. */
async function resetCursor(context: SyncContext): Promise<void> {
  await context.saveCheckpoint({ cursor: null });
  await context.commit((transaction) => {
    for (const entry of listEntries(context.getTables())) {
      if (entry.needsChildDownload) transaction.setEntry({ ...entry, needsChildDownload: false });
    }
  });
}

async function fetchPage(context: SyncContext): Promise<PullResponse> {
  const { api, signal } = context;
  try {
    return await api.pullRecords(context.getCursor(), signal);
  } catch (error) {
    if (!hasErrorCode(error, 'invalidCursor')) throw error;
    // The server was restored from a backup, so it may lack anything that this device holds.
    await context.commit((transaction) =>
      queueEntries(transaction, listEntries(context.getTables())),
    );
    await resetCursor(context);
    return api.pullRecords(null, signal);
  }
}

/** The cursor is stored last, so a page that was interrupted is applied again. */
async function applyPage(context: SyncContext, page: PullResponse): Promise<void> {
  await context.commit((transaction) => {
    for (const parentKey of page.restoredParents) queueChildren(transaction, parentKey);
    for (const record of page.records) {
      if (record.type !== 'trackChunk') mergeRemoteRecord(transaction, record);
    }
  });
  for (const record of page.records) {
    if (record.type !== 'trackChunk' || record.data === null) continue;
    if (isParentBeingDeleted(({ type, id }) => context.getTables()[type].get(id), record)) continue;
    await context.writeChunk(record.data);
  }
  if (page.cursor !== context.getCursor()) await context.saveCheckpoint({ cursor: page.cursor });
}

export async function pullChanges(context: SyncContext): Promise<void> {
  let hasMore = true;
  while (hasMore || needsChildDownload(context)) {
    if (needsChildDownload(context)) await resetCursor(context);
    const page = await fetchPage(context);
    await applyPage(context, page);
    hasMore = page.hasMore;
  }
}
