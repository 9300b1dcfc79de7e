import { expect, test } from '@playwright/test';

import { PLAN_ID } from '@/__tests__/support/plan-factories';
import { buildId } from '@/__tests__/support/route-factories';
import {
  buildItemData,
  buildSyncRecord,
  ITEM_ID,
  PLAN_DATA,
} from '@/__tests__/support/sync-factories';
import { BACKENDS, createClient, registerUser } from '@/e2e/contract/backends';
import type { ApiClient } from '@/lib/api/api-client';
import type { SyncRecord } from '@/lib/api/generated/types.gen';
import type { ChangeNotice } from '@/services/backend';

const PLAN = buildSyncRecord('plan', PLAN_ID, PLAN_DATA, 1);
const PLAN_TOMBSTONE = buildSyncRecord('plan', PLAN_ID, null, 2);
const LATER_PLAN = buildSyncRecord('plan', PLAN_ID, { ...PLAN_DATA, title: 'Later' }, 3);
const ITEM = buildSyncRecord('checklistItem', ITEM_ID, buildItemData());

const INVALID_RECORDS = {
  'a gap between stages': buildSyncRecord('plan', buildId(3), {
    ...PLAN_DATA,
    stages: PLAN_DATA.stages.slice(1),
  }),
  'a title of 121 characters': buildSyncRecord('plan', buildId(3), {
    ...PLAN_DATA,
    title: 'x'.repeat(121),
  }),
  'a NUL character': buildSyncRecord('plan', buildId(3), { ...PLAN_DATA, title: 'A\0' }),
  'an id that contradicts its data': buildSyncRecord('savedRoute', buildId(3), {
    routeId: buildId(4),
  }),
};

async function pushRecords(api: ApiClient, ...records: SyncRecord[]) {
  const { cursor: since } = await api.pullRecords(null);
  return (await api.pushRecords({ records, since })).results;
}

async function pullRecords(api: ApiClient, since: string | null = null) {
  return (await api.pullRecords(since)).records;
}

for (const [name, backend] of BACKENDS) {
  test.describe(`sync on the ${name}`, () => {
    test('a record is pulled exactly as it was pushed', async () => {
      const { api } = await registerUser(backend);

      await pushRecords(api, PLAN, ITEM);

      expect(await pullRecords(api)).toEqual([PLAN, ITEM]);
    });

    test('an earlier version is stale and returns the winner', async () => {
      const { api } = await registerUser(backend);
      await pushRecords(api, LATER_PLAN);

      expect(await pushRecords(api, PLAN)).toEqual([{ status: 'stale', winner: LATER_PLAN }]);
    });

    test('the greater mutationId breaks a tie', async () => {
      const { api } = await registerUser(backend);
      const winner = { ...PLAN, mutationId: 'f0000000-0000-4000-8000-000000000000' };

      await pushRecords(api, winner, PLAN);

      expect(await pullRecords(api)).toEqual([winner]);
    });

    test('a replay is applied and changes nothing', async () => {
      const { api } = await registerUser(backend);
      await pushRecords(api, PLAN);
      const { cursor } = await api.pullRecords(null);

      expect(await pushRecords(api, PLAN)).toEqual([{ status: 'applied' }]);
      expect(await pullRecords(api, cursor)).toEqual([]);
    });

    for (const [fault, record] of Object.entries(INVALID_RECORDS)) {
      test(`a record with ${fault} fails alone`, async () => {
        const { api } = await registerUser(backend);

        expect(await pushRecords(api, record, PLAN)).toMatchObject([
          { status: 'rejected', reason: 'invalid' },
          { status: 'applied' },
        ]);
      });
    }

    test('a child is rejected without its parent', async () => {
      const { api } = await registerUser(backend);

      expect(await pushRecords(api, ITEM)).toMatchObject([{ reason: 'parentMissing' }]);
    });

    test('a tombstone drops the children', async () => {
      const { api } = await registerUser(backend);
      await pushRecords(api, PLAN, ITEM);

      await pushRecords(api, PLAN_TOMBSTONE);

      expect(await pullRecords(api)).toEqual([PLAN_TOMBSTONE]);
    });

    test("a late child loses to its parent's tombstone", async () => {
      const { api } = await registerUser(backend);
      await pushRecords(api, PLAN_TOMBSTONE);

      expect(await pushRecords(api, ITEM)).toEqual([{ status: 'stale', winner: PLAN_TOMBSTONE }]);
    });

    test('a pull reports a restored parent', async () => {
      const { api } = await registerUser(backend);
      await pushRecords(api, PLAN_TOMBSTONE);
      const { cursor } = await api.pullRecords(null);

      const response = await api.pushRecords({ records: [LATER_PLAN], since: cursor });

      expect(response.cursor).toBeNull();
      expect((await api.pullRecords(cursor)).restoredParents).toEqual([
        { type: 'plan', id: PLAN_ID },
      ]);
    });

    test('a push from an up-to-date device returns a cursor past its own records', async () => {
      const { api } = await registerUser(backend);
      const { cursor: since } = await api.pullRecords(null);

      const { cursor } = await api.pushRecords({ records: [PLAN], since });

      expect(await pullRecords(api, cursor)).toEqual([]);
    });

    test('a push from an outdated device returns no cursor', async () => {
      const { api } = await registerUser(backend);
      const { cursor: since } = await api.pullRecords(null);
      await pushRecords(api, PLAN);

      expect((await api.pushRecords({ records: [ITEM], since })).cursor).toBeNull();
    });

    test('a push cannot replace a plan that the device has not pulled', async () => {
      const { api } = await registerUser(backend);
      const { cursor: since } = await api.pullRecords(null);
      await pushRecords(api, PLAN);

      await expect(api.pushRecords({ records: [LATER_PLAN], since })).rejects.toMatchObject({
        status: 409,
        code: 'pullRequired',
      });
    });

    test("an account can neither read nor overwrite another's record", async () => {
      const [owner, other] = [await registerUser(backend), await registerUser(backend)];
      await pushRecords(owner.api, PLAN, ITEM);

      await pushRecords(other.api, PLAN_TOMBSTONE);

      expect(await pullRecords(other.api)).toEqual([PLAN_TOMBSTONE]);
      expect(await pullRecords(owner.api)).toEqual([PLAN, ITEM]);
    });

    test("another account's cursor is refused", async () => {
      const [owner, other] = [await registerUser(backend), await registerUser(backend)];
      const { cursor } = await owner.api.pullRecords(null);

      await expect(other.api.pullRecords(cursor)).rejects.toMatchObject({
        status: 400,
        code: 'invalidCursor',
      });
    });

    test("a push notifies the account's other device", async () => {
      const { api, login } = await registerUser(backend);
      const { token } = await createClient(backend).logIn(login);
      const notices: ChangeNotice[] = [];
      const disconnect = backend.subscribeToChanges(token, (notice) => notices.push(notice));
      await expect.poll(() => notices).toContain('connected');

      await pushRecords(api, PLAN);

      await expect.poll(() => notices).toEqual(['connected', 'recordsChanged']);
      disconnect();
    });
  });
}
