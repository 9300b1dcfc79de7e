import { act, fireEvent, screen } from '@testing-library/react-native';

import { createDevice, failRequest } from '@/__tests__/support/device';
import { buildFix } from '@/__tests__/support/navigation-factories';
import {
  createDownloadDevice,
  downloadMap,
  interceptTiles,
  listTilePaths,
  respondRateLimited,
} from '@/__tests__/support/offline-device';
import { renderApp, restartApp } from '@/__tests__/support/render-app';
import { buildRouteDetail, ROUTE_ID } from '@/__tests__/support/route-factories';
import { advanceTime, pressButton } from '@/__tests__/support/screen-actions';
import { TEST_LOGIN } from '@/dev/test-login';

const ROUTE_URL = `/route/${ROUTE_ID}`;
const routeDetails = [buildRouteDetail({ stageEndKms: [4] })];

async function createDeviceWithMap() {
  const device = await createDownloadDevice(routeDetails);
  await downloadMap(device, ROUTE_ID);
  return device;
}

describe('acceptance 9: Navigate in airplane mode with a downloaded area', () => {
  async function openNavigateOffline() {
    const device = await createDeviceWithMap();
    const { plans, routes, settings } = device.stores;
    const planId = await plans.getState().createPlan(await routes.getState().loadRoute(ROUTE_ID));
    await settings.getState().update({ hasAcceptedNavigationNotice: true });
    device.services.backend.setInterceptor(failRequest);
    device.services.network.setOnline(false);
    return renderApp(`/navigate?planId=${planId}`, device);
  }

  it('renders tiles from files on the device', async () => {
    const device = await openNavigateOffline();

    const tiles = await screen.findAllByTestId('map-tile', { includeHiddenElements: true });

    const storedUris = listTilePaths(device).map(device.services.fileStore.getUri);
    expect(storedUris).toEqual(
      expect.arrayContaining(tiles.map((tile) => tile.props.source[0].uri)),
    );
  });

  it('records GPS points', async () => {
    const { services, stores } = await openNavigateOffline();
    await pressButton('Start');

    for (const routeKm of [0, 0.03, 0.06, 0.09]) {
      await advanceTime(20_000);
      await act(() => services.location.emitFixes([buildFix({ routeKm, t: Date.now() })]));
    }
    await pressButton('Stop');

    const [activity] = Object.values(stores.records.activity.getState().items);
    expect(await stores.tracks.readPoints(activity.id)).toHaveLength(4);
  });
});

describe('acceptance 12: "Download map" without premium', () => {
  it('opens the paywall with store prices and a Restore button', async () => {
    await renderApp(ROUTE_URL, await createDevice({ routeDetails }));

    await pressButton('Download map');

    expect(await screen.findByRole('radio', { name: /€29\.99/ })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /€5\.99/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
  });
});

describe('"Download map" with premium', () => {
  it('shows the estimate before downloading a tile', async () => {
    const device = await renderApp(ROUTE_URL, await createDownloadDevice(routeDetails));

    await pressButton('Download map');

    expect(await screen.findByText('1.9 MB')).toBeOnTheScreen();
    expect(listTilePaths(device)).toEqual([]);
  });

  it('downloads the map once confirmed', async () => {
    await renderApp(ROUTE_URL, await createDownloadDevice(routeDetails));
    await pressButton('Download map');

    await pressButton('Download');

    expect(await screen.findByText('Ready')).toBeOnTheScreen();
  });

  it('asks a guest to sign in, then continues', async () => {
    const device = await createDevice({ routeDetails, isPremium: true });
    device.services.backend.createUser(TEST_LOGIN);
    await renderApp(ROUTE_URL, device);
    await pressButton('Download map');

    fireEvent.changeText(await screen.findByLabelText('Email'), TEST_LOGIN.email);
    fireEvent.changeText(screen.getByLabelText('Password'), TEST_LOGIN.password);
    await pressButton('Sign in');

    expect(await screen.findByRole('button', { name: 'Download' })).toBeOnTheScreen();
  });

  it('refuses a map that would leave under 500 MB free', async () => {
    const { services } = await renderApp(ROUTE_URL, await createDownloadDevice(routeDetails));
    services.disk.freeBytes = 480_000_000;

    await pressButton('Download map');

    expect(await screen.findByText(/^Free up 22 MB/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Download' })).toBeNull();
  });

  it('says that maps are unavailable when the server has no tile source', async () => {
    const { services } = await renderApp(ROUTE_URL, await createDownloadDevice(routeDetails));
    services.backend.tileMetadata.isAvailable = false;

    await pressButton('Download map');

    expect(
      await screen.findByText('Offline maps are unavailable at the moment.'),
    ).toBeOnTheScreen();
  });
});

describe('Offline maps screen', () => {
  it('shows the free space and an empty state', async () => {
    await renderApp('/offline-maps');

    expect(screen.getByText('24 GB')).toBeOnTheScreen();
    expect(screen.getByText('No offline maps yet')).toBeOnTheScreen();
  });

  it('retries a failed download after a restart', async () => {
    const device = await createDownloadDevice(routeDetails);
    interceptTiles(device, 30, failRequest);
    await downloadMap(device, ROUTE_ID);
    device.services.backend.setInterceptor(null);
    await restartApp('/offline-maps', await renderApp('/offline-maps', device));

    await pressButton('Try again');

    expect(await screen.findByText('Ready')).toBeOnTheScreen();
  });

  it('shows a rate-limited download as waiting', async () => {
    const device = await renderApp('/offline-maps', await createDownloadDevice(routeDetails));
    interceptTiles(device, 10, respondRateLimited);

    await act(async () => void downloadMap(device, ROUTE_ID));

    expect(await screen.findByText(/hourly limit/)).toBeOnTheScreen();
    expect(screen.getByText('Waiting')).toBeOnTheScreen();
  });

  it('deletes a map and its tiles', async () => {
    const device = await renderApp('/offline-maps', await createDeviceWithMap());

    await pressButton('Delete');

    expect(screen.getByText('No offline maps yet')).toBeOnTheScreen();
    expect(listTilePaths(device)).toEqual([]);
  });

  it('opens the paywall on Refresh after premium expires', async () => {
    const device = await createDeviceWithMap();
    await device.services.billing.expirePurchase();
    await device.stores.entitlement.getState().refresh();
    await renderApp('/offline-maps', device);

    await pressButton('Refresh');

    expect(await screen.findByRole('button', { name: 'Buy Premium' })).toBeOnTheScreen();
  });
});
