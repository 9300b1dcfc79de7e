import { createInMemoryBackend, type InMemoryBackend } from '@/dev/backend/in-memory-backend';
import {
  createFakeDisk,
  createFakeFileStore,
  createFakeKeyValueStore,
  createFakeTokenStore,
  type FakeDisk,
} from '@/dev/fake-disk';
import { createFakeLocation, type FakeLocation } from '@/dev/fake-location';
import {
  createFakeAppStateMonitor,
  createFakeNetworkMonitor,
  type FakeAppStateMonitor,
  type FakeNetworkMonitor,
} from '@/dev/fake-monitors';
import { createFakeNotifier, type FakeNotifier } from '@/dev/fake-notifier';
import {
  createFakeDialogs,
  createFakeFilePicker,
  createFakeLinks,
  createFakeSharing,
  type FakeDialogs,
  type FakeFilePicker,
  type FakeLinks,
  type FakeSharing,
} from '@/dev/fake-system-ui';
import { createFakeWakeLock, type FakeWakeLock } from '@/dev/fake-wake-lock';
import { createFakeBilling, type FakeBilling } from '@/dev/fakeBilling';
import type { RouteDetail } from '@/lib/api/generated/types.gen';
import type { BundledCatalog } from '@/services/bundled-catalog';
import type { DeviceServices } from '@/services/device-services';

export interface FakeServices extends DeviceServices {
  appState: FakeAppStateMonitor;
  backend: InMemoryBackend;
  billing: FakeBilling;
  dialogs: FakeDialogs;
  disk: FakeDisk;
  filePicker: FakeFilePicker;
  links: FakeLinks;
  location: FakeLocation;
  network: FakeNetworkMonitor;
  notifier: FakeNotifier;
  sharing: FakeSharing;
  wakeLock: FakeWakeLock;
}

export interface FakeServiceOptions {
  /** The bundled catalogue, and that of the default backend. */
  routeDetails?: RouteDetail[];
  /** Pass the disk of earlier services to simulate an app restart. */
  disk?: FakeDisk;
  /** Pass one backend to several devices to sync them. */
  backend?: InMemoryBackend;
  languageTag?: string;
}

function createFakeBundledCatalog(routeDetails: RouteDetail[]): BundledCatalog {
  const routes = routeDetails.map(
    ({ geometry, cumulativeDistancesKm, stages, pois, weather, ...route }) => route,
  );
  return {
    getRoutes: () => routes,
    getRouteDetail: (routeId) => routeDetails.find(({ id }) => id === routeId),
  };
}

/** A whole device in memory, with no React Native import. */
export function createFakeServices({
  routeDetails = [],
  disk = createFakeDisk(),
  backend = createInMemoryBackend({ routeDetails }),
  languageTag = 'en-GB',
}: FakeServiceOptions = {}): FakeServices {
  const keyValueStore = createFakeKeyValueStore(disk);
  return {
    appearance: { applySetting: () => undefined },
    appState: createFakeAppStateMonitor(),
    backend,
    billing: createFakeBilling(keyValueStore),
    bundledCatalog: createFakeBundledCatalog(routeDetails),
    dialogs: createFakeDialogs(),
    disk,
    filePicker: createFakeFilePicker(),
    fileStore: createFakeFileStore(disk),
    haptics: { play: () => undefined },
    keyValueStore,
    links: createFakeLinks(),
    location: createFakeLocation(),
    network: createFakeNetworkMonitor(),
    notifier: createFakeNotifier(),
    sharing: createFakeSharing(),
    tokenStore: createFakeTokenStore(disk),
    wakeLock: createFakeWakeLock(),
    createId: () => crypto.randomUUID(),
    getLanguageTags: () => [languageTag],
  };
}
