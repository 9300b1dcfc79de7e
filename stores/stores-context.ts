import { createContext, useContext } from 'react';

import type { DeviceServices } from '@/services/device-services';
import type { PlatformComponents } from '@/services/platform-components';
import type { Stores } from '@/stores/create-stores';

/** What an entry point hands to the app. */
export interface AppDependencies {
  stores: Stores;
  platformComponents: PlatformComponents;
}

export const AppDependenciesContext = createContext<AppDependencies | null>(null);

function useAppDependencies(): AppDependencies {
  const dependencies = useContext(AppDependenciesContext);
  if (!dependencies) throw new Error('AppDependenciesContext has no provider');
  return dependencies;
}

export function useStores(): Stores {
  return useAppDependencies().stores;
}

export function useServices(): DeviceServices {
  return useStores().services;
}

export function usePlatformComponents(): PlatformComponents {
  return useAppDependencies().platformComponents;
}
