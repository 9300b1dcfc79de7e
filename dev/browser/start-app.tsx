import { registerRootComponent } from 'expo';
import { router } from 'expo-router';

import { AppRoot } from '@/app-root';
import { createBrowserMap } from '@/dev/browser-map';
import { BrowserDatePicker } from '@/dev/browser/browser-date-picker';
import { BrowserDialogHost } from '@/dev/browser/browser-dialogs';
import { createBrowserServices, type BrowserServices } from '@/dev/browser/browser-services';
import { configureDocument } from '@/dev/browser/configure-document';
import { AccountControls } from '@/dev/controls/account-controls';
import { BillingControls } from '@/dev/controls/billing-controls';
import { DevFrame } from '@/dev/controls/dev-frame';
import { DeviceControls } from '@/dev/controls/device-controls';
import { NavigationControls } from '@/dev/controls/navigation-controls';
import { getServerUrls } from '@/dev/ports';
import { i18n } from '@/lib/i18n/i18n';
import { createStores, type Stores } from '@/stores/create-stores';

declare global {
  interface Window {
    /** Lets Playwright and the browser console arrange state. */
    hutline: {
      stores: Stores;
      services: BrowserServices;
      i18n: typeof i18n;
      router: typeof router;
    };
  }
}

export async function startApp(): Promise<void> {
  configureDocument();
  const { apiUrl, tileServerUrl } = getServerUrls(window.location.href);
  const services = await createBrowserServices(apiUrl);
  const stores = createStores(services);
  const platformComponents = {
    PlatformMap: createBrowserMap(tileServerUrl),
    DatePicker: BrowserDatePicker,
  };
  window.hutline = { stores, services, i18n, router };

  registerRootComponent(() => (
    <DevFrame
      controls={
        <>
          <NavigationControls
            stores={stores}
            location={services.location}
            notifier={services.notifier}
          />
          <BillingControls stores={stores} billing={services.billing} />
          <AccountControls stores={stores} />
          <DeviceControls stores={stores} services={services} />
        </>
      }
    >
      <AppRoot stores={stores} platformComponents={platformComponents} />
      <BrowserDialogHost />
    </DevFrame>
  ));
}
