import type { Device } from '@/__tests__/support/device';
import { getConflicts } from '@/__tests__/support/sync-devices';

/** An oracle for conflicts: it notes the version that each plan edit was made on. */
export function createPlanHistory() {
  /** By `mutationId`. */
  const versions = new Map<string, { parentId: string | undefined; isDeleted: boolean }>();
  const conflicts: { loserId: string; winnerId: string }[] = [];

  /** Returns `versionId` and the ids of its ancestors. */
  function listLineage(versionId: string | undefined): string[] {
    return versionId ? [versionId, ...listLineage(versions.get(versionId)?.parentId)] : [];
  }

  function observeDevice({ stores }: Device) {
    stores.records.database.subscribe(({ tables }, previous) => {
      for (const [planId, entry] of tables.plan) {
        const { mutationId, deleted: isDeleted } = entry.record;
        const previousEntry = previous.tables.plan.get(planId);
        // A version first appears on the device that made it.
        if (!versions.has(mutationId)) {
          versions.set(mutationId, { parentId: previousEntry?.record.mutationId, isDeleted });
        }
        for (const { id } of entry.conflicts.slice(previousEntry?.conflicts.length)) {
          conflicts.push({ loserId: id, winnerId: mutationId });
        }
      }
    });
  }

  /** An edit is lost unless it leads to the current version, an offered copy or a deletion. */
  function countLostEdits(devices: Device[]) {
    const planEntries = [...devices[0].stores.records.database.getState().tables.plan.values()];
    const leafIds = [
      ...planEntries.map(({ record }) => record.mutationId),
      ...devices.flatMap(getConflicts).map(({ id }) => id),
      ...[...versions].filter(([, { isDeleted }]) => isDeleted).map(([id]) => id),
    ];
    return versions.size - new Set(leafIds.flatMap(listLineage)).size;
  }

  /** `devices` must have converged. */
  function countErrors(devices: Device[]) {
    const loserIds = new Set(conflicts.map(({ loserId }) => loserId));
    const falseConflicts = conflicts.filter(({ loserId, winnerId }) =>
      listLineage(winnerId).includes(loserId),
    );
    return {
      lostEditCount: countLostEdits(devices),
      falseConflictCount: falseConflicts.length,
      duplicateConflictCount: conflicts.length - loserIds.size,
    };
  }

  return { observeDevice, countErrors };
}
