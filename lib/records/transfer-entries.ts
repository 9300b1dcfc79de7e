import { createRecordEntry, type RecordEntry } from '@/lib/records/record-entry';
import { hasTrack } from '@/lib/records/record-relations';
import type { RecordTransaction } from '@/lib/records/record-tables';
import { isLaterVersion } from '@/lib/records/record-version';

/** Adds another owner's entries as not yet uploaded. Repeating a transfer changes nothing. */
export function transferEntries(transaction: RecordTransaction, entries: RecordEntry[]): void {
  for (const { record, conflicts } of entries) {
    if (record.deleted && conflicts.length === 0) continue;

    // An account's preferences replace those entered in onboarding, however recent.
    const isProvisional = record.type === 'preferences';
    const existing = transaction.getEntry(record);
    if (existing && (isProvisional || !isLaterVersion(record, existing.record))) continue;

    transaction.setEntry({
      ...createRecordEntry(record, isProvisional ? 'provisional' : 'pending'),
      nextChunkIndex: hasTrack(record) ? 0 : null,
      conflicts,
    });
  }
}
