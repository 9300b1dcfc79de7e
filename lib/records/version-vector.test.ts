import { describe, expect, it } from 'vitest';

import { PLAN_ID } from '@/__tests__/support/plan-factories';
import { buildSyncRecord, PLAN_DATA } from '@/__tests__/support/sync-factories';
import type { PlanRecord } from '@/lib/api/generated/types.gen';
import { zPlanRecord } from '@/lib/api/generated/zod.gen';
import { isSupersededBy, supersedeVersion } from '@/lib/records/version-vector';

/** Each `versionNumber` has a writer of its own. */
function buildVersion(versionNumber: number) {
  return buildSyncRecord('plan', PLAN_ID, PLAN_DATA, versionNumber) as PlanRecord;
}

function buildSequentialVersions(versionCount: number) {
  const versions = [buildVersion(0)];
  for (let index = 1; index < versionCount; index++) {
    versions.push(supersedeVersion(buildVersion(index), versions[index - 1]));
  }
  return versions;
}

describe('isSupersededBy', () => {
  it('is true across 100 writers', () => {
    const versions = buildSequentialVersions(150);

    expect(isSupersededBy(versions[50], versions[149])).toBe(true);
  });

  it('is false for two edits of one version', () => {
    const [first, second] = [1, 2].map((number) =>
      supersedeVersion(buildVersion(number), buildVersion(0)),
    );

    expect(isSupersededBy(first, second)).toBe(false);
  });

  it('is true for the earlier of two versions without a vector', () => {
    const [first, second] = [1, 2].map((number) => ({ updatedAt: buildVersion(number).updatedAt }));

    expect(isSupersededBy(first, second)).toBe(true);
  });
});

describe('supersedeVersion', () => {
  it("stays within the API's limit", () => {
    const versions = buildSequentialVersions(150);

    expect(zPlanRecord.parse(versions[149]).versionVector).toHaveLength(100);
  });
});
