import { range } from 'd3-array';
import { describe, expect, it, vi } from 'vitest';

import { createDevice, restartDevice, type Device } from '@/__tests__/support/device';
import { buildRouteLine } from '@/__tests__/support/gpx-factories';
import { buildId, buildPoi, buildRouteDetail, ROUTE_ID } from '@/__tests__/support/route-factories';
import { TEST_LOGIN } from '@/dev/test-login';

const OUTLINE = buildRouteDetail({ lineToleranceM: 1000 });
const EXACT_LINE = buildRouteLine([0, 0], [7.5, 4], [15, 0], [45, 0]);
const DRAFT = {
  id: buildId(2),
  name: 'Larch Valley',
  line: buildRouteLine([0, 0], [250, 0]),
  pois: [buildPoi({ routeKm: 12, routeId: buildId(2) })],
  stageEndKms: [12, 250],
};

function loadRoute({ stores }: Device, routeId = ROUTE_ID) {
  return stores.routes.getState().loadRoute(routeId);
}

function getCustomRoutes({ stores }: Device) {
  return stores.customRoutes.getState();
}

describe('a catalogue route', () => {
  it('keeps its identity when another route changes', async () => {
    const device = await createDevice({ routeDetails: [OUTLINE] });
    const route = await loadRoute(device);

    await getCustomRoutes(device).addRoute(DRAFT);

    expect(await loadRoute(device)).toBe(route);
  });

  it('reloads after a catalogue update', async () => {
    const device = await createDevice({ routeDetails: [OUTLINE] });
    await loadRoute(device);

    device.services.backend.publishRoute({
      ...OUTLINE,
      name: 'Rerouted',
      updatedAt: '2027-02-01T00:00:00.000Z',
    });
    await device.stores.account.getState().createAccount(TEST_LOGIN);

    await vi.waitFor(async () => expect((await loadRoute(device)).name).toBe('Rerouted'));
  });

  it('is evicted after ten others unless a screen retains it', async () => {
    const routeDetails = range(1, 13).map((number) => buildRouteDetail({ id: buildId(number) }));
    const device = await createDevice({ routeDetails });
    device.stores.routes.getState().retainRoute(buildId(1));

    for (const { id } of routeDetails) await loadRoute(device, id);

    const { results } = device.stores.routes.getState();
    expect([results[buildId(1)]?.status, results[buildId(2)]?.status]).toEqual([
      'ready',
      undefined,
    ]);
  });
});

describe('a custom route', () => {
  it('loads after a restart with its stages', async () => {
    const device = await createDevice();
    await getCustomRoutes(device).addRoute(DRAFT);

    const route = await loadRoute(await restartDevice(device), DRAFT.id);

    expect(route.stages).toMatchObject([
      { endKm: 12, toPoiId: DRAFT.pois[0].id },
      { endKm: 250, toPoiId: null },
    ]);
  });

  it('reloads after a rename', async () => {
    const device = await createDevice();
    await getCustomRoutes(device).addRoute(DRAFT);
    await loadRoute(device, DRAFT.id);

    await getCustomRoutes(device).updateRoute(DRAFT.id, { name: 'Pine Valley' });

    expect((await loadRoute(device, DRAFT.id)).name).toBe('Pine Valley');
  });

  it('reaches a second device with all its points', async () => {
    const device = await createDevice();
    await getCustomRoutes(device).addRoute(DRAFT);
    await device.stores.account.getState().createAccount(TEST_LOGIN);

    const secondDevice = await createDevice({ backend: device.services.backend });
    await secondDevice.stores.account.getState().signIn(TEST_LOGIN);

    const route = await vi.waitFor(() => loadRoute(secondDevice, DRAFT.id), { timeout: 10_000 });
    expect(route.line.points).toHaveLength(1251);
  });

  it('fails to load with an incomplete track', async () => {
    const device = await createDevice();
    await getCustomRoutes(device).addRoute(DRAFT);

    await device.stores.tracks.writeChunk(DRAFT.id, 1, []);

    await expect(loadRoute(device, DRAFT.id)).rejects.toThrow('must have 1251 points, got 1000');
  });

  it('is not added when its track cannot be written', async () => {
    const device = await createDevice();
    device.services.disk.freeBytes = 0;

    await expect(getCustomRoutes(device).addRoute(DRAFT)).rejects.toThrow('ENOSPC');
    expect(device.stores.records.customRoute.getState().items).toEqual({});
  });
});

describe('an exact track', () => {
  async function createDeviceWithTrack() {
    const device = await createDevice({ routeDetails: [OUTLINE] });
    await loadRoute(device);
    await getCustomRoutes(device).addExactTrack(ROUTE_ID, 'first.gpx', EXACT_LINE);
    return device;
  }

  it('replaces the line under the same route id', async () => {
    expect(await loadRoute(await createDeviceWithTrack())).toMatchObject({
      id: ROUTE_ID,
      source: 'exactTrack',
      distanceKm: expect.closeTo(47, 1),
    });
  });

  it('replaces an earlier exact track', async () => {
    const device = await createDeviceWithTrack();

    await getCustomRoutes(device).addExactTrack(ROUTE_ID, 'second.gpx', EXACT_LINE);

    expect(Object.values(device.stores.records.customRoute.getState().items)).toMatchObject([
      { name: 'second.gpx' },
    ]);
  });

  it('restores the outline when removed', async () => {
    const device = await createDeviceWithTrack();

    await getCustomRoutes(device).removeExactTrack(ROUTE_ID);

    expect(await loadRoute(device)).toMatchObject({ source: 'catalog', lineToleranceM: 1000 });
  });
});
