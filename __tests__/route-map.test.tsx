import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createDevice, type Device } from '@/__tests__/support/device';
import { createDownloadDevice, downloadMap } from '@/__tests__/support/offline-device';
import {
  buildLoadedRoute,
  buildPoi,
  buildRouteDetail,
  getRoutePosition,
  ROUTE_ID,
} from '@/__tests__/support/route-factories';
import { ElevationChart } from '@/components/charts/elevation-chart';
import { ElevationProfile } from '@/components/charts/elevation-profile';
import { RouteMap, type RouteMapProps } from '@/components/map/route-map';
import { buildPoiMarkers, buildRouteMapLine } from '@/components/map/route-overlays';
import { AppProviders } from '@/components/shell/app-providers';
import { DEFAULT_PREFERENCES, PREFERENCES_ID } from '@/lib/preferences';

const routeOptions = { stageEndKms: [4] };
const route = buildLoadedRoute(routeOptions);

function TextPlatformMap() {
  return <Text>Platform map</Text>;
}

function renderOnDevice(
  element: React.ReactElement,
  { stores }: Device,
  PlatformMap: typeof TextPlatformMap | null = null,
) {
  const dependencies = { stores, platformComponents: { PlatformMap, DatePicker: () => null } };
  return renderAsync(<AppProviders dependencies={dependencies}>{element}</AppProviders>);
}

function buildMap(props: Partial<RouteMapProps> = {}) {
  return (
    <RouteMap
      routeId={ROUTE_ID}
      lines={[buildRouteMapLine(route)]}
      markers={[]}
      camera={{ kind: 'fit', bbox: route.line.bbox }}
      {...props}
    />
  );
}

async function createDeviceWithTiles() {
  const device = await createDownloadDevice([buildRouteDetail(routeOptions)]);
  await downloadMap(device, ROUTE_ID);
  return device;
}

function queryDrawn(testId: string) {
  return screen.queryAllByTestId(testId, { includeHiddenElements: true });
}

describe('choosing a renderer', () => {
  it('uses the platform map online', async () => {
    await renderOnDevice(buildMap(), await createDevice(), TextPlatformMap);

    expect(screen.getByText('Platform map')).toBeOnTheScreen();
  });

  it('draws the line on a grid offline', async () => {
    const device = await createDevice();
    device.services.network.setOnline(false);

    await renderOnDevice(buildMap(), device, TextPlatformMap);

    expect(queryDrawn('map-grid')).toHaveLength(1);
    expect(queryDrawn('map-line-route')).toHaveLength(2);
  });

  it('explains the missing terrain offline', async () => {
    const device = await createDevice();
    device.services.network.setOnline(false);

    await renderOnDevice(buildMap(), device, TextPlatformMap);

    expect(screen.getByText('Offline: route only')).toBeOnTheScreen();
  });

  it('draws the grid where there is no platform map', async () => {
    await renderOnDevice(buildMap(), await createDevice());

    expect(queryDrawn('map-grid')).toHaveLength(1);
  });

  it('prefers downloaded tiles even online', async () => {
    await renderOnDevice(buildMap(), await createDeviceWithTiles(), TextPlatformMap);

    expect(queryDrawn('map-tile')).not.toHaveLength(0);
    expect(screen.queryByText('Platform map')).toBeNull();
  });
});

describe('zoom 8 to 15 downloaded, offline', () => {
  it.each([
    { direction: 'in', scale: 10_000, expectedScaleBar: '20 m', expectedLevel: 15 },
    { direction: 'out', scale: 0.0001, expectedScaleBar: '100 km', expectedLevel: 8 },
  ])('keeps tiles and the line after a long pinch $direction', async (pinch) => {
    const device = await createDeviceWithTiles();
    device.services.network.setOnline(false);
    await renderOnDevice(buildMap(), device);
    const focalPoint = { focalX: 375, focalY: 667 };

    await act(async () =>
      fireGestureHandler(getByGestureTestId('map-pinch'), [
        { ...focalPoint, state: State.ACTIVE, scale: 1 },
        { ...focalPoint, state: State.ACTIVE, scale: pinch.scale },
      ]),
    );

    expect(await screen.findByText(pinch.expectedScaleBar)).toBeOnTheScreen();
    expect(queryDrawn('map-tile').at(-1)?.props.source[0].uri).toContain(
      `/${pinch.expectedLevel}-`,
    );
    expect(queryDrawn('map-line-route')).toHaveLength(2);
  });
});

describe('overlays', () => {
  it('labels an outline', async () => {
    const lines = [buildRouteMapLine({ ...route, lineToleranceM: 1000 })];

    await renderOnDevice(buildMap({ lines }), await createDevice());

    expect(screen.getByText('Outline')).toBeOnTheScreen();
  });

  it('shows the position with its accuracy', async () => {
    const position = { ...getRoutePosition(1), accM: 20 };

    await renderOnDevice(buildMap({ position }), await createDevice());

    expect(screen.getByRole('img', { name: 'Your position' })).toBeOnTheScreen();
    expect(queryDrawn('map-accuracy-circle')).toHaveLength(1);
  });

  it('reports a press on a POI', async () => {
    const poi = buildPoi({ routeKm: 2 });
    const onPress = jest.fn();
    await renderOnDevice(
      buildMap({ markers: buildPoiMarkers([poi], onPress) }),
      await createDevice(),
    );

    fireEvent.press(screen.getByRole('button', { name: 'Hut 2' }));

    expect(onPress).toHaveBeenCalledWith(poi);
  });
});

describe('ElevationProfile', () => {
  it('reads out heights in the chosen units', async () => {
    const device = await createDevice();
    const preferences = { ...DEFAULT_PREFERENCES, units: 'imperial' as const };
    await device.stores.records.preferences.getState().save(PREFERENCES_ID, preferences);

    await renderOnDevice(<ElevationProfile line={route.line} variant="full" />, device);

    expect(screen.getByLabelText('Elevation profile, from 3,281 ft to 3,806 ft')).toBeOnTheScreen();
  });

  it('reports a scrubbed position along the whole line', async () => {
    const onScrub = jest.fn();
    const profile = (
      <ElevationProfile line={route.line} startKm={2} variant="compact" onScrub={onScrub} />
    );
    await renderOnDevice(profile, await createDevice());

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(await screen.findByText('0.1 km · 1,084 m')).toBeOnTheScreen();
    expect(onScrub).toHaveBeenCalledWith(2.1);
  });

  it('says when a line has no elevation', async () => {
    const { line } = buildLoadedRoute({ getAltitudeM: () => null });

    await renderOnDevice(<ElevationProfile line={line} variant="full" />, await createDevice());

    expect(screen.getByText('No elevation data')).toBeOnTheScreen();
  });
});

describe('ElevationChart', () => {
  /** The plot spans y = 100 at its bottom to y = 8 at its top. */
  async function renderLastDot(props) {
    const chart = (
      <ElevationChart label="Chart" height={122} hasAxes dotKms={[props.distanceKm]} {...props} />
    );
    await renderOnDevice(chart, await createDevice());
    return queryDrawn('chart-dot')[0];
  }

  it('draws 100 m over 200 km at a quarter of the plot height', async () => {
    const points = [
      { km: 0, value: 0 },
      { km: 200, value: 100 },
    ];

    const dot = await renderLastDot({ profiles: [{ points, tone: 'primary' }], distanceKm: 200 });

    expect(dot.props.cy).toBe(77);
  });

  it('follows the speed scale when there is no profile', async () => {
    const speeds = [
      { km: 0, value: 2 },
      { km: 4, value: 5 },
    ];

    const dot = await renderLastDot({ profiles: [], speeds, distanceKm: 4 });

    expect(dot.props.cy).toBeCloseTo(49.4);
  });
});
