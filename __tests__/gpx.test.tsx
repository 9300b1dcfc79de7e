import { act, fireEvent, screen } from '@testing-library/react-native';

import { createDevice, type Device } from '@/__tests__/support/device';
import { buildGpxLine, buildGpxText, buildGpxWaypoint } from '@/__tests__/support/gpx-factories';
import { renderApp } from '@/__tests__/support/render-app';
import { buildId, buildRouteDetail, ROUTE_ID } from '@/__tests__/support/route-factories';
import { advanceTime, pressButton, pressByRole } from '@/__tests__/support/screen-actions';
import { parseGpx } from '@/lib/gpx/parse-gpx';

const OUTLINE = buildRouteDetail({ lineToleranceM: 1000 });

async function previewFile(content: string | Uint8Array) {
  const device = await renderApp('/import-gpx');
  device.services.filePicker.setFile('trek.gpx', content);
  await pressButton('Choose a file');
  return device;
}

function removeAltitudes(gpxText: string) {
  return gpxText.replace(/<ele>.*?<\/ele>/g, '');
}

function listCustomRoutes({ stores }: Device) {
  return Object.values(stores.records.customRoute.getState().items);
}

async function createPlan({ stores }: Device, routeId = ROUTE_ID) {
  return stores.plans.getState().createPlan(await stores.routes.getState().loadRoute(routeId));
}

describe('importing a GPX file', () => {
  it('lets a guest plan it with a stage per track, without a request', async () => {
    const lines = [buildGpxLine('A', [0, 0], [12, 0]), buildGpxLine('B', [12, 0], [30, 0])];
    const { services, stores } = await previewFile(buildGpxText({ lines }));

    await pressButton('Save trek');
    await pressButton('Plan this trek');

    const [plan] = Object.values(stores.records.plan.getState().items);
    expect(plan.stages.map((stage) => Math.round(stage.endKm))).toEqual([12, 30]);
    expect(services.backend.requestLog).toEqual([]);
  });

  it('saves the track chosen among unconnected ones', async () => {
    const lines = [buildGpxLine('Main', [0, 0], [30, 0]), buildGpxLine('Coast', [90, 0], [98, 0])];
    const device = await previewFile(buildGpxText({ lines }));

    await pressButton(/1 of 2 tracks/);
    await pressByRole('radio', /Coast/);
    await pressButton('Save trek');

    expect(listCustomRoutes(device)[0].distanceKm).toBeCloseTo(8);
  });

  it('shows progress for a frame before it reads the file', async () => {
    const { stores } = await renderApp('/import-gpx');
    const readBytes = jest.fn(async () => Buffer.from(buildGpxText()));
    const pickedFile = { name: 'trek.gpx', sizeBytes: 1000, readBytes };

    await act(async () => stores.customRoutes.setState({ pickedFile }));

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalled();
    await advanceTime();
    expect(readBytes).toHaveBeenCalledTimes(1);
  });

  it('saves a corrected waypoint type', async () => {
    const device = await previewFile(
      buildGpxText({ waypoints: [buildGpxWaypoint('Alp Sura', [17, 0])] }),
    );

    await pressButton(/Viewpoint · km 17/);
    await pressByRole('radio', 'Hut');
    await pressButton('Save trek');

    expect(listCustomRoutes(device)[0].pois).toMatchObject([{ name: 'Alp Sura', type: 'hut' }]);
  });

  it('says that ascent is unknown without elevation', async () => {
    await previewFile(removeAltitudes(buildGpxText()));

    expect(await screen.findByText(/ascent is unknown/)).toBeOnTheScreen();
  });

  it.each([
    ['This isn’t a GPX file', '<kml></kml>'],
    ['This file is cut short', buildGpxText().slice(0, 900)],
    ['This file has no line to follow', buildGpxText({ lines: [] })],
    ['This file isn’t UTF-8 text', Buffer.from(buildGpxText({ name: 'Flégère' }), 'latin1')],
    ['This file is too large', new Uint8Array(25_000_001)],
  ])('shows "%s"', async (expectedTitle, content) => {
    await previewFile(content);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe('importing two days and a side trip from their finish', () => {
  const text = buildGpxText({
    lines: [
      buildGpxLine('Valley', [0, 0], [12, 0]),
      buildGpxLine('Ridge', [12, 0], [30, 0]),
      buildGpxLine('Summit', [30, 0], [30, 5]),
    ],
  });

  async function saveAfterToggling(...trackNames: RegExp[]) {
    const device = await previewFile(text);
    for (const name of trackNames) await pressByRole('checkbox', name);
    await pressButton('Save trek');
    return listCustomRoutes(device)[0].stageEndKms.map(Math.round);
  }

  it('leaves out the unchecked side trip', async () => {
    expect(await saveAfterToggling(/Summit/)).toEqual([12, 30]);
  });

  it('restores a track that is checked again', async () => {
    expect(await saveAfterToggling(/Summit/, /Summit/)).toEqual([12, 30, 35]);
  });

  it('refuses to leave out the only remaining track', async () => {
    expect(await saveAfterToggling(/Summit/, /Ridge/, /Valley/)).toEqual([12]);
  });
});

describe('unchecking a track', () => {
  it('keeps the line that the hiker chose', async () => {
    const lines = [
      buildGpxLine('Main', [0, 0], [30, 0]),
      buildGpxLine('Coast', [90, 0], [98, 0]),
      buildGpxLine('Cape', [98, 0], [104, 0]),
    ];
    const device = await previewFile(buildGpxText({ lines }));
    await pressButton(/1 of 2/);
    await pressByRole('radio', /Coast/);

    await pressByRole('checkbox', /Cape/);
    await pressButton('Save trek');

    expect(listCustomRoutes(device)[0].distanceKm).toBeCloseTo(8);
  });

  it('keeps a corrected waypoint type', async () => {
    const lines = [buildGpxLine('Main', [0, 0], [20, 0]), buildGpxLine('Summit', [20, 0], [30, 0])];
    const waypoints = [buildGpxWaypoint('Alp Sura', [17, 0])];
    const device = await previewFile(buildGpxText({ lines, waypoints }));
    await pressButton(/Viewpoint · km 17/);
    await pressByRole('radio', 'Hut');

    await pressByRole('checkbox', /Summit/);
    await pressButton('Save trek');

    expect(listCustomRoutes(device)[0].pois.map(({ type }) => type)).toEqual(['hut']);
  });
});

describe('an imported route', () => {
  async function importRoute() {
    const device = await previewFile(buildGpxText());
    await pressButton('Save trek');
    return device;
  }

  it('can be renamed', async () => {
    await importRoute();

    await pressButton('Rename trek');
    fireEvent.changeText(await screen.findByLabelText('Trek name'), 'Pine Valley');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Pine Valley' })).toBeOnTheScreen();
  });

  it('is deleted with its plans after a warning', async () => {
    const device = await importRoute();
    await act(() => createPlan(device, listCustomRoutes(device)[0].id));

    await pressButton('Delete trek');

    expect(device.services.dialogs.requests[0].message).toMatch(/^Its plan, with its bookings/);
    expect([listCustomRoutes(device), device.stores.records.plan.getState().items]).toEqual([
      [],
      {},
    ]);
  });
});

describe('adding an exact track', () => {
  async function previewTrack(startKm: number, endKm: number, { hasAltitudes = true } = {}) {
    const device = await renderApp(
      `/route/${ROUTE_ID}`,
      await createDevice({ routeDetails: [OUTLINE] }),
    );
    const text = buildGpxText({ lines: [buildGpxLine('Track', [startKm, 0], [endKm, 0])] });
    device.services.filePicker.setFile('track.gpx', hasAltitudes ? text : removeAltitudes(text));
    await pressButton('Add an exact track');
  }

  it('replaces the outline', async () => {
    await previewTrack(45, 0);

    await pressButton('Use this track');

    expect(await screen.findByText('Using your exact track')).toBeOnTheScreen();
  });

  it('previews the outline’s ascent as approximate when the track has no altitudes', async () => {
    await previewTrack(0, 45, { hasAltitudes: false });

    await screen.findByText('This track follows the trek');
    expect(screen.getByText(/≈1,800/)).toBeOnTheScreen();
  });

  it.each([
    { hasAltitudes: false, expectedAscent: /↑\s≈600\sm/ },
    { hasAltitudes: true, expectedAscent: /↑\s150\sm/ },
  ])('shows $expectedAscent on each planned day', async ({ hasAltitudes, expectedAscent }) => {
    await previewTrack(0, 45, { hasAltitudes });
    await pressButton('Use this track');

    await pressButton('Plan this trek');

    expect(await screen.findAllByText(expectedAscent)).toHaveLength(3);
  });

  it('refuses a track of another region with the reason', async () => {
    await previewTrack(345, 390);

    expect(
      await screen.findByText('At its closest, “track.gpx” is 300 km from North Ridge Trail.'),
    ).toBeOnTheScreen();
  });
});

describe('exporting', () => {
  async function exportPlan(routeDetail = buildRouteDetail()) {
    const device = await createDevice({ routeDetails: [routeDetail] });
    await renderApp(`/plan/${await createPlan(device)}`, device);
    await pressButton(/Export GPX/);
    return device.services.sharing.sharedFiles[0];
  }

  it('shares a plan with a track per day', async () => {
    const { name, text } = await exportPlan();

    expect([name, parseGpx(text).lines.length]).toEqual(['North-Ridge-Trail.gpx', 3]);
  });

  it('shares only the nights of a plan on an outline', async () => {
    const { lines, waypoints } = parseGpx((await exportPlan(OUTLINE)).text);

    expect([lines.length, waypoints.length]).toEqual([0, 2]);
  });

  it('shares an activity with its times and a segment per pause', async () => {
    const device = await createDevice();
    const startedAt = '2027-08-09T06:00:00.000Z';
    const points = [0, 1].map((index) => ({
      lat: 46 + index,
      lon: 8,
      altM: 900,
      t: Date.parse(startedAt) + index,
      segmentIndex: index,
    }));
    const stats = { distanceKm: 0, movingSec: 0, ascentM: 0, pointCount: 2 };
    const activity = { ...stats, name: 'Walk', planId: null, startedAt, endedAt: startedAt };
    await device.stores.tracks.writePoints(
      buildId(9),
      points.map((point) => ({ ...point, accM: 5 })),
    );
    await device.stores.records.activity.getState().save(buildId(9), activity);
    await renderApp(`/activity/${buildId(9)}`, device);

    await pressButton('Export GPX');

    expect(parseGpx(device.services.sharing.sharedFiles[0].text).lines).toEqual([
      { name: 'Walk', points },
    ]);
  });
});
