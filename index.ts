import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '@/app-root';
import { API_URL } from '@/constants/app-config';
import { createBundledCatalog } from '@/services/bundled-catalog';
import { createHttpBackend } from '@/services/native/backend';
import { registerBackgroundTasks } from '@/services/native/background-tasks';
import { unreachableBilling } from '@/services/native/billing';
import { nativeComponents, nativeServices } from '@/services/native/native-services';
import { createStores } from '@/stores/create-stores';

const stores = createStores({
  ...nativeServices,
  backend: createHttpBackend(API_URL),
  billing: unreachableBilling,
  bundledCatalog: createBundledCatalog(require.context('./assets/catalog')),
});

registerBackgroundTasks(stores);
registerRootComponent(() =>
  createElement(AppRoot, { stores, platformComponents: nativeComponents }),
);
