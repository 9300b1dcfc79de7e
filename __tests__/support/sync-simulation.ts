import fc from 'fast-check';

import { buildActivityData } from '@/__tests__/support/activity-factories';
import type { Device } from '@/__tests__/support/device';
import { buildPlanData } from '@/__tests__/support/plan-factories';
import { buildLoadedRoute, ROUTE_ID } from '@/__tests__/support/route-factories';
import { getSyncSummary, setOffline, syncDevices } from '@/__tests__/support/sync-devices';
import {
  buildItemData,
  buildTrackPoints,
  buildUniqueLogin,
  PLAN_DATA,
} from '@/__tests__/support/sync-factories';
import { createFakeDisk, type FakeDisk } from '@/dev/fake-disk';
import { createFakeServices } from '@/dev/fake-services';
import type { ApiClient } from '@/lib/api/api-client';
import { RECORD_TYPES } from '@/lib/records/record-types';
import type { BackendConnection } from '@/services/backend';
import { createStores, type Stores } from '@/stores/create-stores';
import axios from 'axios';

const CLOCK_SKEWS_MS = [0, 3_600_000, -3_600_000];
const TRACK_POINTS = buildTrackPoints(3);
const STAGE_VARIANTS = [[45], [20, 45], [10, 25, 45]].map(
  (stageEndKms) => buildPlanData({ route: buildLoadedRoute({ stageEndKms }) }).stages,
);

function pickItem<Item>(items: Record<string, Item>, choice: number): Item | undefined {
  const values = Object.values(items);
  return values[choice % values.length];
}

/** Each edit is stamped synchronously. `choice` selects the record and the new value. */
const EDITS = {
  createPlan: ({ records, services }) =>
    records.plan.getState().save(services.createId(), PLAN_DATA),
  editPlan({ records }, choice) {
    const plan = pickItem(records.plan.getState().items, choice);
    const stages = STAGE_VARIANTS[choice % STAGE_VARIANTS.length];
    return plan && records.plan.getState().save(plan.id, { ...plan, title: `${choice}`, stages });
  },
  startPlan({ records }, choice) {
    const plan = pickItem(records.plan.getState().items, choice);
    return plan && records.planStatus.getState().save(plan.id, { status: 'active' });
  },
  deletePlan({ records }, choice) {
    const plan = pickItem(records.plan.getState().items, choice);
    return plan && records.plan.getState().remove(plan.id);
  },
  createItem({ records, services }, choice) {
    const planId = pickItem(records.plan.getState().items, choice)?.id;
    return (
      planId &&
      records.checklistItem.getState().save(services.createId(), buildItemData({ planId }))
    );
  },
  editItem({ records }, choice) {
    const item = pickItem(records.checklistItem.getState().items, choice);
    return item && records.checklistItem.getState().save(item.id, { ...item, text: `${choice}` });
  },
  deleteItem({ records }, choice) {
    const item = pickItem(records.checklistItem.getState().items, choice);
    return item && records.checklistItem.getState().remove(item.id);
  },
  createActivity({ records, services, tracks }) {
    const id = services.createId();
    const activity = buildActivityData({ pointCount: TRACK_POINTS.length });
    return Promise.all([
      tracks.writePoints(id, TRACK_POINTS),
      records.activity.getState().save(id, activity),
    ]);
  },
  renameActivity({ records }, choice) {
    const activity = pickItem(records.activity.getState().items, choice);
    return (
      activity && records.activity.getState().save(activity.id, { ...activity, name: `${choice}` })
    );
  },
  deleteActivity({ records }, choice) {
    const activity = pickItem(records.activity.getState().items, choice);
    return activity && records.activity.getState().remove(activity.id);
  },
  toggleBookmark({ records }) {
    const { items, save, remove } = records.savedRoute.getState();
    return ROUTE_ID in items ? remove(ROUTE_ID) : save(ROUTE_ID, { routeId: ROUTE_ID });
  },
} satisfies Record<string, (stores: Stores, choice: number) => unknown>;

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(CLOCK_SKEWS_MS.length - 1),
  choice: fc.nat(99),
  action: fc.oneof(
    { weight: 2, arbitrary: fc.constantFrom(...(Object.keys(EDITS) as (keyof typeof EDITS)[])) },
    {
      weight: 1,
      arbitrary: fc.constantFrom(
        'sync',
        'loseResponse',
        'replayRequest',
        'syncConcurrently',
        'restart',
      ),
    },
  ),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 120, size: 'max' });

function runWithClockSkew<Result>(skewMs: number, operation: () => Result) {
  const getNow = Date.now;
  Date.now = () => getNow() + skewMs;
  try {
    return operation();
  } finally {
    Date.now = getNow;
  }
}

async function readDeviceState(device: Device) {
  const { records, tracks } = device.stores;
  const items: Record<string, unknown> = {};
  for (const type of RECORD_TYPES) {
    for (const [id, item] of Object.entries(records[type].getState().items)) {
      items[`${type}/${id}`] = item;
      if (type === 'activity') items[`track/${id}`] = await tracks.readPoints(id);
    }
  }
  return { items, ...getSyncSummary(device) };
}

async function readServerState(api: ApiClient) {
  const items: Record<string, unknown> = {};
  let page = null;
  do {
    page = await api.pullRecords(page?.cursor ?? null);
    for (const { type, id, updatedAt, data } of page.records) {
      if (data === null) continue;
      if (type === 'activity') items[`track/${id}`] ??= [];
      if (type === 'trackChunk') items[`track/${data.parentId}`] = data.points;
      else items[`${type}/${id}`] = { ...data, id, updatedAt };
    }
  } while (page.hasMore);
  return { items, pendingCount: 0, failedRecords: [] };
}

/** Runs `steps` on three devices of a new account, then lets them sync without faults. */
export async function runSimulation(connection: BackendConnection, steps: Step[]) {
  const sendRequest = connection.adapter ?? axios.getAdapter('http');
  let fault: { action: Step['action']; remainingRequestCount: number } | null = null;

  const backend: BackendConnection = {
    baseUrl: connection.baseUrl,
    subscribeToChanges: () => () => undefined,
    async adapter(config) {
      const response = await sendRequest(config);
      if (!fault || fault.remainingRequestCount-- !== 0) return response;
      if (fault.action === 'loseResponse') throw new Error('The response was lost');
      return fault.action === 'replayRequest' ? sendRequest(config) : response;
    },
  };

  async function startDevice(disk: FakeDisk) {
    const services = createFakeServices({ disk });
    const device = { services, stores: createStores({ ...services, backend }) };
    device.stores.network.setState({ isDeviceOnline: false });
    setOffline(device);
    await device.stores.load();
    return device;
  }

  const login = buildUniqueLogin();
  const devices = await Promise.all(CLOCK_SKEWS_MS.map(() => startDevice(createFakeDisk())));
  await devices[0].stores.account.getState().createAccount(login);
  for (const { stores } of devices.slice(1)) await stores.account.getState().signIn(login);
  await EDITS.createPlan(devices[0].stores);
  await EDITS.createItem(devices[0].stores, 0);
  await EDITS.createActivity(devices[0].stores);
  await syncDevices(...devices);

  for (const { deviceIndex, action, choice } of steps) {
    const device = devices[deviceIndex];
    if (action === 'restart') {
      devices[deviceIndex] = await startDevice(device.services.disk);
    } else if (action === 'syncConcurrently') {
      await Promise.all(devices.map((each) => syncDevices(each)));
    } else if (action in EDITS) {
      const applyEdit = EDITS[action as keyof typeof EDITS];
      await runWithClockSkew(CLOCK_SKEWS_MS[deviceIndex], () => applyEdit(device.stores, choice));
    } else {
      fault = { action, remainingRequestCount: choice % 4 };
      await syncDevices(device);
      fault = null;
    }
  }

  // A restored parent takes a round to reach each device, and its children take two more.
  await syncDevices(...devices, ...devices, ...devices, ...devices);
  return {
    deviceStates: await Promise.all(devices.map(readDeviceState)),
    serverState: await readServerState(devices[0].stores.account.getState().api),
  };
}
