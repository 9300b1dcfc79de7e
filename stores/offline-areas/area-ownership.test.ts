import { beforeEach, describe, expect, it, vi } from 'vitest';

import { changeAccount, switchToOtherAccount } from '@/__tests__/support/account-changes';
import { restartDevice, type Device } from '@/__tests__/support/device';
import {
  createDownloadDevice,
  downloadMap,
  interceptTiles,
  listTilePaths,
} from '@/__tests__/support/offline-device';
import { buildRouteDetail, ROUTE_ID } from '@/__tests__/support/route-factories';
import { TEST_LOGIN } from '@/dev/test-login';

let device: Device;

beforeEach(async () => {
  device = await createDownloadDevice([buildRouteDetail({ stageEndKms: [4] })]);
  await downloadMap(device, ROUTE_ID);
});

function getStatuses() {
  return device.stores.offlineAreas.getState().areas.map((area) => area.status);
}

function listStoredData() {
  const keys = [...device.services.disk.values.keys()].filter((key) =>
    key.includes('offlineArea/'),
  );
  return [...keys, ...listTilePaths(device)];
}

function deleteAccount(localData: 'keep' | 'erase') {
  return changeAccount(device, (account) => account.deleteAccount(TEST_LOGIN.password, localData));
}

describe('offline area ownership', () => {
  it('keeps the map visible after signing out', async () => {
    await changeAccount(device, ({ signOut }) => signOut());

    expect(getStatuses()).toEqual(['ready']);
  });

  it('hides the map from another account', async () => {
    await switchToOtherAccount(device);

    expect(getStatuses()).toEqual([]);
  });

  it('keeps it hidden after a restart', async () => {
    await switchToOtherAccount(device);

    device = await restartDevice(device);

    expect(getStatuses()).toEqual([]);
  });

  it('returns the map to its owner after another account is erased', async () => {
    await switchToOtherAccount(device);
    await deleteAccount('erase');

    await changeAccount(device, ({ signIn }) => signIn(TEST_LOGIN));

    expect(getStatuses()).toEqual(['ready']);
  });

  it('gives the map to the guest when a deleted account keeps its data', async () => {
    await deleteAccount('keep');

    device = await restartDevice(device);

    expect(getStatuses()).toEqual(['ready']);
  });

  it('erases the map and a running refresh with the account', async () => {
    const tileCount = listTilePaths(device).length;
    interceptTiles(device, 30, () => new Promise(() => undefined));
    void downloadMap(device, ROUTE_ID);
    await vi.waitFor(() => expect(listTilePaths(device)).toHaveLength(tileCount + 30));

    await deleteAccount('erase');

    expect([getStatuses(), listStoredData()]).toEqual([[], []]);
  });

  it('completes an interrupted erasure at the next launch', async () => {
    vi.spyOn(device.services.fileStore, 'deletePath').mockRejectedValue(new Error('EIO'));
    await changeAccount(device, ({ signOut }) => signOut());
    await changeAccount(device, ({ eraseLastAccount }) => eraseLastAccount());

    device = await restartDevice(device);

    expect(listStoredData()).toEqual([]);
  });
});
