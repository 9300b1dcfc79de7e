// A plan's version vector tells sequential edits from concurrent ones. It never picks the winner.

import type { PlanRecord, WriterVersion } from '@/lib/api/generated/types.gen';

/** The API's limit. Dropping the oldest writer can raise a false conflict, but cannot hide one. */
const MAX_VECTOR_LENGTH = 100;
/** Versions without a vector count as the sequential edits of this writer. */
const UNKNOWN_WRITER_ID = '00000000-0000-0000-0000-000000000000';

type PlanVersion = Pick<PlanRecord, 'updatedAt' | 'mutationId' | 'versionVector'>;

/** The first element is the version itself. */
function getVersionVector({ versionVector, updatedAt }: PlanVersion): WriterVersion[] {
  return versionVector?.length ? versionVector : [{ writerId: UNKNOWN_WRITER_ID, updatedAt }];
}

/** For an edit that was stored with the `mutationId`s of its ancestors. Each id becomes a writer. */
export function convertToVersionVector(
  { mutationId, updatedAt }: PlanVersion,
  ancestorIds: string[],
): WriterVersion[] {
  const writerIds = [mutationId, ...ancestorIds].slice(0, MAX_VECTOR_LENGTH);
  return writerIds.map((writerId) => ({ writerId, updatedAt }));
}

/** Returns `winner` with a vector that also supersedes `loser` and all that it superseded. */
export function supersedeVersion(winner: PlanRecord, loser: PlanVersion): PlanRecord {
  const [ownVersion, ...earlierVersions] = getVersionVector(winner);
  const versions = [...earlierVersions, ...getVersionVector(loser)].sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
  const versionsByWriterId = new Map([[ownVersion.writerId, ownVersion]]);
  for (const version of versions) {
    if (!versionsByWriterId.has(version.writerId))
      versionsByWriterId.set(version.writerId, version);
  }
  return { ...winner, versionVector: [...versionsByWriterId.values()].slice(0, MAX_VECTOR_LENGTH) };
}

/** True if `winner` was made from `version`, or by a device that had already resolved it. */
export function isSupersededBy(version: PlanVersion, winner: PlanVersion): boolean {
  const [{ writerId, updatedAt }] = getVersionVector(version);
  // A vector from `convertToVersionVector` lists `version` under its `mutationId`.
  const writerIds = [writerId, version.mutationId];
  return getVersionVector(winner).some(
    (other) => writerIds.includes(other.writerId) && other.updatedAt >= updatedAt,
  );
}
