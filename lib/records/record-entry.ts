import { z } from 'zod';

import type {
  ChecklistItemData,
  PlanData,
  RejectionReason,
  SyncRecord,
} from '@/lib/api/generated/types.gen';
import {
  zActivityRecord,
  zChecklistItemData,
  zChecklistItemRecord,
  zCustomRouteRecord,
  zPlanData,
  zPlanRecord,
  zPlanStatusRecord,
  zPreferencesRecord,
  zRejectionReason,
  zSavedRouteRecord,
} from '@/lib/api/generated/zod.gen';
import { convertToVersionVector } from '@/lib/records/version-vector';

/** Every record but a track chunk, whose points are stored in files. */
export type LocalRecord = Exclude<SyncRecord, { type: 'trackChunk' }>;

/** Plan edits that lost to a later version that was made without seeing them. */
export interface PlanConflict {
  /** The `mutationId` of the losing version. */
  id: string;
  origin: 'thisDevice' | 'otherDevice';
  plan: PlanData;
  checklistItems: ChecklistItemData[];
}

/** A record and its sync state. They share one stored value, so one write saves and queues. */
export interface RecordEntry {
  record: LocalRecord;
  /** A `provisional` record is uploaded only if the account has no version of it. */
  status: 'pending' | 'provisional' | 'synced';
  /** Why the server rejected the record or its track. Neither is uploaded while this is set. */
  failureReason: RejectionReason | null;
  /** The first track chunk that is not uploaded yet, or null if none is due. */
  nextChunkIndex: number | null;
  /** True if this device dropped the children for a deletion that did not take effect. */
  needsChildDownload: boolean;
  conflicts: PlanConflict[];
}

export const localRecordSchema = z.discriminatedUnion('type', [
  zActivityRecord,
  zChecklistItemRecord,
  zCustomRouteRecord,
  zPlanRecord,
  zPlanStatusRecord,
  zPreferencesRecord,
  zSavedRouteRecord,
]);

const storedEntrySchema = z.object({
  record: localRecordSchema,
  status: z.enum(['pending', 'provisional', 'synced']),
  failureReason: zRejectionReason.nullable(),
  nextChunkIndex: z.int().nullable(),
  needsChildDownload: z.boolean(),
  ancestorIds: z.array(z.string()).optional(),
  conflicts: z.array(
    z.object({
      id: z.string(),
      origin: z.enum(['thisDevice', 'otherDevice']),
      plan: zPlanData,
      checklistItems: z.array(zChecklistItemData),
    }),
  ),
});

/** A queued plan edit stored with `ancestorIds` has no `versionVector`. */
function migrateEntry({ ancestorIds, ...entry }: z.infer<typeof storedEntrySchema>): RecordEntry {
  const { record } = entry;
  if (record.type !== 'plan' || !ancestorIds?.length) return entry;
  const versionVector = convertToVersionVector(record, ancestorIds);
  return { ...entry, record: { ...record, versionVector } };
}

export const recordEntrySchema: z.ZodType<RecordEntry> = storedEntrySchema.transform(migrateEntry);

export function createRecordEntry(record: LocalRecord, status: RecordEntry['status']): RecordEntry {
  return {
    record,
    status,
    failureReason: null,
    nextChunkIndex: null,
    needsChildDownload: false,
    conflicts: [],
  };
}

export function markSynced(entry: RecordEntry): RecordEntry {
  return { ...entry, status: 'synced', failureReason: null };
}
