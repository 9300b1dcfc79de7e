import { hasErrorCode } from '@/lib/api/api-errors';
import type { PullResponse } from '@/lib/api/generated/types.gen';
import { listEntries } from '@/lib/records/record-tables';
import { isParentBeingDeleted, mergeRemoteRecord } from '@/lib/sync/merge-remote-record';
import { queueChildren, queueEntries } from '@/lib/sync/upload-queue';
import type { SyncContext } from '@/stores/sync/sync-context';

export function needsChildDownload(context: SyncContext): boolean {
  return listEntries(context.getTables()).some((entry) => entry.needsChildDownload);
}

/** The old cursor is kept until the page arrives, because only a cursor reveals a server restore. */
async function fetchFirstPage(context: SyncContext): Promise<PullResponse> {
  const page = await context.api.pullRecords(null, context.signal);
  await context.saveCheckpoint({ cursor: null });
  await context.commit((transaction) => {
    for (const entry of listEntries(context.getTables())) {
      if (entry.needsChildDownload) transaction.setEntry({ ...entry, needsChildDownload: false });
    }
  });
  return page;
}

async function fetchNextPage(context: SyncContext): Promise<PullResponse> {
  try {
    return await context.api.pullRecords(context.getCursor(), context.signal);
  } catch (error) {
    if (!hasErrorCode(error, 'invalidCursor')) throw error;
    // The server was restored from a backup, so it may lack anything that this device holds.
    await context.commit((transaction) =>
      queueEntries(transaction, listEntries(context.getTables())),
    );
    return fetchFirstPage(context);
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
  let page = await fetchNextPage(context);
  await applyPage(context, page);
  while (page.hasMore || needsChildDownload(context)) {
    // Dropped children lie behind the cursor, so only a pull from the start returns them.
    page = await (needsChildDownload(context) ? fetchFirstPage(context) : fetchNextPage(context));
    await applyPage(context, page);
  }
}
