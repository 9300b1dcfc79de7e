import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { AppRoot } from '@/app-root';
import { AccountControls } from '@/dev/controls/account-controls';
import { BillingControls } from '@/dev/controls/billing-controls';
import { DevFrame } from '@/dev/controls/dev-frame';
import { devCatalog } from '@/dev/dev-catalog';
import { createFakeBilling } from '@/dev/fakeBilling';
import { getServerUrls } from '@/dev/ports';
import { createHttpBackend } from '@/services/native/backend';
import { registerBackgroundTasks } from '@/services/native/background-tasks';
import { nativeComponents, nativeServices } from '@/services/native/native-services';
import { createStores } from '@/stores/create-stores';

export function startApp(): void {
  const { apiUrl } = getServerUrls(`http://${Constants.expoConfig?.hostUri}`);
  const billing = createFakeBilling(nativeServices.keyValueStore);
  const stores = createStores({
    ...nativeServices,
    backend: createHttpBackend(apiUrl),
    billing,
    bundledCatalog: devCatalog,
  });

  registerBackgroundTasks(stores);
  registerRootComponent(() => (
    <DevFrame
      controls={
        <>
          <BillingControls stores={stores} billing={billing} />
          <AccountControls stores={stores} />
        </>
      }
    >
      <AppRoot stores={stores} platformComponents={nativeComponents} />
    </DevFrame>
  ));
}
