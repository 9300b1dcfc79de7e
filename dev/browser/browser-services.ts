import { AxiosError, getAdapter } from 'axios';

import { browserDialogs } from '@/dev/browser/browser-dialogs';
import { loadBrowserDisk } from '@/dev/browser/browser-disk';
import {
  browserFilePicker,
  browserSharing,
  createBrowserFileStore,
} from '@/dev/browser/browser-files';
import { devCatalog } from '@/dev/dev-catalog';
import { createFakeServices, type FakeServices } from '@/dev/fake-services';
import type { BackendConnection } from '@/services/backend';
import type { DeviceServices } from '@/services/device-services';
import type { Links } from '@/services/links';
import { createHttpBackend } from '@/services/native/backend';
import type { NetworkMonitor } from '@/services/network-monitor';

type BrowserOverride = 'backend' | 'dialogs' | 'filePicker' | 'links' | 'sharing';
export type BrowserServices = DeviceServices & Omit<FakeServices, BrowserOverride>;

async function explainSystemScreen(title: string): Promise<void> {
  await browserDialogs.confirm({
    title,
    message: 'A phone opens its own screen here. Use the dev controls instead.',
    confirmLabel: 'OK',
    cancelLabel: 'Close',
  });
}

const browserLinks: Links = {
  openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
  openSettings: () => explainSystemScreen('Settings'),
  openLocationSettings: () => explainSystemScreen('Location settings'),
  openSubscriptions: () => explainSystemScreen('Subscriptions'),
};

/** The real server, behind the simulated network. */
function createBrowserBackend(apiUrl: string, network: NetworkMonitor): BackendConnection {
  return {
    ...createHttpBackend(apiUrl),
    async adapter(config) {
      if (await network.isOnline()) return getAdapter('xhr')(config);
      throw new AxiosError('The simulated device is offline', AxiosError.ERR_NETWORK, config);
    },
  };
}

export async function createBrowserServices(apiUrl: string): Promise<BrowserServices> {
  const disk = await loadBrowserDisk();
  const fakeServices = createFakeServices({ disk, languageTag: navigator.language });
  const { appState, network } = fakeServices;

  window.addEventListener('online', () => network.setOnline(true));
  window.addEventListener('offline', () => network.setOnline(false));
  document.addEventListener('visibilitychange', () => appState.setForeground(!document.hidden));

  return {
    ...fakeServices,
    backend: createBrowserBackend(apiUrl, network),
    bundledCatalog: devCatalog,
    dialogs: browserDialogs,
    filePicker: browserFilePicker,
    fileStore: createBrowserFileStore(disk),
    links: browserLinks,
    sharing: browserSharing,
  };
}
