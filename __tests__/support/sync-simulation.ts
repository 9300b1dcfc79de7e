import axios, { type InternalAxiosRequestConfig } from 'axios';
import fc from 'fast-check';

import type { Device } from '@/__tests__/support/device';
import { createPlanHistory } from '@/__tests__/support/plan-history';
import { getSyncSummary, setOffline, syncDevices } from '@/__tests__/support/sync-devices';
import { buildUniqueLogin } from '@/__tests__/support/sync-factories';
import { EDITS, type EditName } from '@/__tests__/support/sync-simulation-edits';
import type { InMemoryBackend } from '@/dev/backend/in-memory-backend';
import { createFakeDisk, type FakeDisk } from '@/dev/fake-disk';
import { createFakeServices } from '@/dev/fake-services';
import type { ApiClient } from '@/lib/api/api-client';
import { RECORD_TYPES } from '@/lib/records/record-types';
import type { BackendConnection } from '@/services/backend';
import { createStores } from '@/stores/create-stores';

const CLOCK_SKEWS_MS = [0, 86_400_000, -86_400_000];
const SYNC_ACTIONS = ['sync', 'syncConcurrently', 'replayEarlierPush', 'restart'] as const;
const BACKUP_ACTIONS = ['createBackup', 'restoreBackup'] as const;

/** What happens to the request at `requestIndex` of a `sync` step. Index 1 is usually the push. */
const faultArbitrary = fc.record({
  requestIndex: fc.constantFrom(0, 1, 1, 1, 2, 3),
  isPrecededByOtherDevice: fc.boolean(),
  outcome: fc.constantFrom('deliver', 'loseRequest', 'loseResponse', 'replayRequest'),
});

interface StepOptions {
  editNames?: EditName[];
  /** Needs the in-memory backend. */
  hasBackups?: boolean;
}

export function buildStepsArbitrary({
  editNames = Object.keys(EDITS) as EditName[],
  hasBackups = false,
}: StepOptions = {}) {
  const stepArbitrary = fc.record({
    deviceIndex: fc.nat(5),
    choice: fc.nat(99),
    fault: faultArbitrary,
    action: fc.oneof(
      { weight: 10, arbitrary: fc.constantFrom(...editNames) },
      { weight: 4, arbitrary: fc.constant('sync') },
      { weight: 3, arbitrary: fc.constantFrom(...SYNC_ACTIONS) },
      { weight: hasBackups ? 2 : 0, arbitrary: fc.constantFrom(...BACKUP_ACTIONS) },
    ),
  });
  return fc.array(stepArbitrary, { maxLength: 120, size: 'max' });
}

type Step =
  ReturnType<typeof buildStepsArbitrary> extends fc.Arbitrary<(infer Value)[]> ? Value : never;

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

/** Runs `steps` on the devices of a new account, then lets them sync without faults. */
export async function runSimulation(connection: BackendConnection, steps: Step[], deviceCount = 3) {
  const sendRequest = connection.adapter ?? axios.getAdapter('http');
  const planHistory = createPlanHistory();
  const pushRequests: InternalAxiosRequestConfig[] = [];
  let pendingFault: (Step['fault'] & { otherDevice: Device }) | null = null;
  let restoreBackup: (() => void) | undefined;

  const backend: BackendConnection = {
    baseUrl: connection.baseUrl,
    subscribeToChanges: () => () => undefined,
    async adapter(config) {
      if (config.method === 'post' && config.url === '/sync') pushRequests.push(config);
      if (!pendingFault || pendingFault.requestIndex-- > 0) return sendRequest(config);
      const { isPrecededByOtherDevice, otherDevice, outcome } = pendingFault;
      pendingFault = null;

      if (isPrecededByOtherDevice) await syncDevices(otherDevice);
      if (outcome === 'loseRequest') throw new Error('The request was lost');
      const response = await sendRequest(config);
      if (outcome === 'loseResponse') throw new Error('The response was lost');
      return outcome === 'replayRequest' ? sendRequest(config) : response;
    },
  };

  async function startDevice(disk: FakeDisk) {
    const services = createFakeServices({ disk });
    const device = { services, stores: createStores({ ...services, backend }) };
    device.stores.network.setState({ isDeviceOnline: false });
    setOffline(device);
    await device.stores.load();
    planHistory.observeDevice(device);
    return device;
  }

  const login = buildUniqueLogin();
  const devices = await Promise.all(
    Array.from({ length: deviceCount }, () => startDevice(createFakeDisk())),
  );
  await devices[0].stores.account.getState().createAccount(login);
  for (const { stores } of devices.slice(1)) await stores.account.getState().signIn(login);
  await EDITS.createPlan(devices[0].stores);
  await EDITS.createItem(devices[0].stores, 0);
  await EDITS.createActivity(devices[0].stores);
  await syncDevices(...devices);

  for (const { action, choice, fault, ...step } of steps) {
    const deviceIndex = step.deviceIndex % deviceCount;
    const device = devices[deviceIndex];
    if (action === 'sync') {
      pendingFault = { ...fault, otherDevice: devices[(deviceIndex + 1) % deviceCount] };
      await syncDevices(device);
      pendingFault = null;
    } else if (action === 'syncConcurrently') {
      await Promise.all(devices.map((each) => syncDevices(each)));
    } else if (action === 'replayEarlierPush') {
      await sendRequest(pushRequests.at(-1 - (choice % 3)) ?? pushRequests[0]);
    } else if (action === 'restart') {
      devices[deviceIndex] = await startDevice(device.services.disk);
    } else if (action === 'createBackup') {
      restoreBackup = (connection as InMemoryBackend).createBackup(login.email);
    } else if (action === 'restoreBackup') {
      restoreBackup?.();
    } else {
      const applyEdit = EDITS[action];
      await runWithClockSkew(CLOCK_SKEWS_MS[deviceIndex], () => applyEdit(device.stores, choice));
    }
  }

  // A restored parent takes a round to reach each device, and its children take two more.
  await syncDevices(...devices, ...devices, ...devices, ...devices);
  return {
    deviceStates: await Promise.all(devices.map(readDeviceState)),
    serverState: await readServerState(devices[0].stores.account.getState().api),
    conflictErrors: planHistory.countErrors(devices),
  };
}
