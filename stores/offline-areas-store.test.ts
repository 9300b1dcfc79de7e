import { beforeEach, describe, expect, it, vi } from 'vitest';

import { failRequest, restartDevice, type Device } from '@/__tests__/support/device';
import {
  countTileRequests,
  createDownloadDevice,
  downloadMap,
  interceptTiles,
  listTilePaths,
} from '@/__tests__/support/offline-device';
import { buildLoadedRoute, buildRouteDetail, ROUTE_ID } from '@/__tests__/support/route-factories';
import { HttpError } from '@/dev/backend/http-error';
import type { RequestInterceptor } from '@/dev/backend/in-memory-backend';
import { getMapStatus } from '@/lib/offline/map-status';
import { findRouteAreas } from '@/lib/offline/offline-area';
import { createStores } from '@/stores/create-stores';

const ROUTE_OPTIONS = { stageEndKms: [4] };
const TILE_COUNT = 97;
const ESTIMATED_BYTES = TILE_COUNT * 20_000;

let device: Device;

beforeEach(async () => {
  device = await createDownloadDevice([buildRouteDetail(ROUTE_OPTIONS)]);
});

function getState() {
  return device.stores.offlineAreas.getState();
}

function getStatus(routeDistanceKm = 4) {
  return getMapStatus(findRouteAreas(getState().areas, ROUTE_ID), routeDistanceKm);
}

function downloadWithInterceptor(skipCount: number, interceptor: RequestInterceptor) {
  interceptTiles(device, skipCount, interceptor);
  return downloadMap(device, ROUTE_ID);
}

async function countRetryRequests() {
  const previousCount = countTileRequests(device);
  device.services.backend.setInterceptor(null);
  await downloadMap(device, ROUTE_ID);
  return countTileRequests(device) - previousCount;
}

describe('estimateDownload', () => {
  it('estimates the size without requesting a tile', async () => {
    const estimate = await getState().estimateDownload(buildLoadedRoute(ROUTE_OPTIONS));

    expect(estimate).toMatchObject({ minZoom: 8, maxZoom: 15, estimatedBytes: ESTIMATED_BYTES });
    expect(countTileRequests(device)).toBe(0);
  });

  it('widens the corridor by the tolerance of an outline', async () => {
    const outline = buildLoadedRoute({ ...ROUTE_OPTIONS, lineToleranceM: 2000 });

    expect((await getState().estimateDownload(outline)).tileCount).toBeGreaterThan(2 * TILE_COUNT);
  });

  it('keeps within the zoom range of the tile source', async () => {
    device.services.backend.tileMetadata.maxZoom = 13;

    expect((await getState().estimateDownload(buildLoadedRoute())).maxZoom).toBe(13);
  });
});

describe('downloadMap', () => {
  it('stores every tile of the corridor', async () => {
    await downloadMap(device, ROUTE_ID);

    expect([getStatus(), listTilePaths(device).length]).toEqual(['ready', TILE_COUNT]);
  });

  it.each([
    [500_000_000 + ESTIMATED_BYTES, null, TILE_COUNT],
    [500_000_000 + ESTIMATED_BYTES - 1, 'storage', 0],
  ])('with %i free bytes ends with failure %s', async (freeBytes, failure, requestCount) => {
    device.services.disk.freeBytes = freeBytes;

    await downloadMap(device, ROUTE_ID);

    expect([getState().areas[0].failure, countTileRequests(device)]).toEqual([
      failure,
      requestCount,
    ]);
  });

  it('reports maps as unavailable without a tile source', async () => {
    device.services.backend.tileMetadata.isAvailable = false;

    await downloadMap(device, ROUTE_ID);

    expect(getState().areas[0].failure).toBe('unavailable');
  });

  it.each<[string, RequestInterceptor, string]>([
    ['a lost connection', failRequest, 'connection'],
    [
      'a login page',
      () => ({ status: 200, body: '<html>', contentType: 'text/html' }),
      'connection',
    ],
    [
      'a truncated image',
      (_, respond) => ({ ...respond(), body: (respond().body as Uint8Array).slice(0, 40) }),
      'connection',
    ],
    ['a failing tile source', () => new HttpError(502, 'tileSourceFailed'), 'server'],
  ])('keeps only the complete tiles after %s', async (_, interceptor, failure) => {
    await downloadWithInterceptor(30, interceptor);

    expect(getState().areas).toMatchObject([{ status: 'failed', failure, storedTileCount: 30 }]);
    expect(listTilePaths(device)).toHaveLength(30);
  });

  it('requests only the remaining tiles on retry', async () => {
    await downloadWithInterceptor(30, failRequest);

    expect([await countRetryRequests(), getStatus()]).toEqual([TILE_COUNT - 30, 'ready']);
  });

  it('recovers from one failed request', async () => {
    const interceptor = vi.fn<RequestInterceptor>((_, respond) => respond());

    await downloadWithInterceptor(30, interceptor.mockImplementationOnce(failRequest));

    expect(getStatus()).toBe('ready');
  });

  it('is paused after a kill, and resumes with the remaining tiles', async () => {
    void downloadWithInterceptor(30, () => new Promise(() => undefined));
    await vi.waitFor(() => expect(listTilePaths(device)).toHaveLength(30));

    device = await restartDevice(device);

    expect([getStatus(), await countRetryRequests()]).toEqual(['paused', TILE_COUNT - 30]);
  });

  it('does not count a file that was never moved to its final name', async () => {
    const moveFile = vi.spyOn(device.services.fileStore, 'moveFile').mockRejectedValue(new Error());
    await downloadMap(device, ROUTE_ID);
    moveFile.mockRestore();

    expect(await countRetryRequests()).toBe(TILE_COUNT);
  });

  it('reports gaps where the tile source has no tile', async () => {
    await downloadWithInterceptor(TILE_COUNT - 1, () => new HttpError(404, 'notFound'));

    expect(getStatus()).toBe('gaps');
  });

  it('fails when the tile source has none of the tiles', async () => {
    await downloadWithInterceptor(0, () => new HttpError(404, 'notFound'));

    expect(getState().areas[0].failure).toBe('noCoverage');
  });

  it('pauses without waiting for a pending metadata request', async () => {
    device.services.backend.setInterceptor(() => new Promise(() => undefined));
    void downloadMap(device, ROUTE_ID);
    await vi.waitFor(() => expect(getStatus()).toBe('downloading'));

    await getState().pauseDownload(ROUTE_ID);

    expect(getStatus()).toBe('paused');
  });

  it('downloads once when called twice', async () => {
    await Promise.all([downloadMap(device, ROUTE_ID), downloadMap(device, ROUTE_ID)]);

    expect(countTileRequests(device)).toBe(TILE_COUNT);
  });
});

describe('a running download', () => {
  beforeEach(async () => {
    void downloadWithInterceptor(
      30,
      (_, respond) => new Promise((resolve) => setTimeout(resolve, 200, respond())),
    );
    await vi.waitFor(() => expect(listTilePaths(device).length).toBeGreaterThanOrEqual(30));
  });

  it('keeps its tiles when paused', async () => {
    await getState().pauseDownload(ROUTE_ID);

    expect(getStatus()).toBe('paused');
    expect(listTilePaths(device).length).toBeGreaterThanOrEqual(30);
  });

  it('holds the wake lock until it stops', async () => {
    const wasHeld = device.services.wakeLock.isHeld;

    await getState().pauseDownload(ROUTE_ID);

    expect([wasHeld, device.services.wakeLock.isHeld]).toEqual([true, false]);
  });

  it('leaves no file when cancelled', async () => {
    await getState().cancelDownload(ROUTE_ID);

    expect([getStatus(), listTilePaths(device)]).toEqual(['none', []]);
  });
});

describe('a ready area', () => {
  beforeEach(() => downloadMap(device, ROUTE_ID));

  it('loads without listing a directory', async () => {
    const listDirectory = vi.spyOn(device.services.fileStore, 'listDirectory');
    const stores = createStores(device.services);

    await stores.load();

    expect(stores.offlineAreas.getState().areas).toMatchObject([{ status: 'ready' }]);
    expect(listDirectory).not.toHaveBeenCalled();
  });

  it('keeps its tiles when a refresh fails', async () => {
    const originalPaths = listTilePaths(device);

    await downloadWithInterceptor(30, failRequest);

    expect([getStatus(), listTilePaths(device)]).toEqual([
      'ready',
      expect.arrayContaining(originalPaths),
    ]);
  });

  it('is not replaced by a refresh with gaps', async () => {
    await downloadWithInterceptor(30, () => new HttpError(404, 'notFound'));

    expect(getStatus()).toBe('ready');
  });

  it('is replaced by a complete refresh', async () => {
    const [originalPath] = listTilePaths(device);

    await downloadMap(device, ROUTE_ID);

    expect(listTilePaths(device)).toHaveLength(TILE_COUNT);
    expect(listTilePaths(device)).not.toContain(originalPath);
  });

  it('stays ready but cannot be refreshed after premium expires', async () => {
    await device.services.billing.expirePurchase();
    await device.stores.entitlement.getState().refresh();

    expect([await countRetryRequests(), getStatus()]).toEqual([0, 'ready']);
  });

  it('is outdated once the line of its route changes', () => {
    expect(getStatus(6)).toBe('outdated');
  });

  it('stays deleted after a restart', async () => {
    await getState().deleteMap(ROUTE_ID);

    device = await restartDevice(device);

    expect([getStatus(), listTilePaths(device)]).toEqual(['none', []]);
  });
});
