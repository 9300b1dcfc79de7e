import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import {
  countTileRequests,
  createDownloadDevice,
  downloadMap,
  interceptTiles,
  listTilePaths,
  respondRateLimited,
} from '@/__tests__/support/offline-device';
import { buildRouteDetail, ROUTE_ID } from '@/__tests__/support/route-factories';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function startRateLimitedDownload() {
  const device = await createDownloadDevice([buildRouteDetail({ stageEndKms: [4] })]);
  interceptTiles(device, 10, respondRateLimited);
  const download = downloadMap(device, ROUTE_ID);
  await vi.advanceTimersByTimeAsync(0);
  return { device, download, getState: device.stores.offlineAreas.getState };
}

it('sends no tile request until Retry-After has passed', async () => {
  const { device, getState } = await startRateLimitedDownload();

  await vi.advanceTimersByTimeAsync(599_000);

  expect([getState().areas[0].status, countTileRequests(device)]).toEqual(['downloading', 16]);
});

it('completes the download after Retry-After', async () => {
  const { device, download, getState } = await startRateLimitedDownload();
  device.services.backend.setInterceptor(null);

  await vi.advanceTimersByTimeAsync(600_000);
  await download;

  expect(getState()).toMatchObject({ areas: [{ status: 'ready' }], rateLimitedUntil: null });
  expect(listTilePaths(device)).toHaveLength(97);
});

it('pauses at once during the wait', async () => {
  const { getState } = await startRateLimitedDownload();

  await getState().pauseDownload(ROUTE_ID);

  expect(getState()).toMatchObject({ areas: [{ failure: 'interrupted' }], rateLimitedUntil: null });
});
