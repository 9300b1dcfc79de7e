import notifee from '@notifee/react-native';
import type { LocationObject } from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { dispatchLocations, LOCATION_TASK_NAME } from '@/services/native/location';

/**
 * Must be called synchronously from the entry point: a background launch mounts no component, and
 * expo-task-manager unregisters a task that has no definition.
 */
export function registerBackgroundTasks(stores: { load(): Promise<void> }): void {
  TaskManager.defineTask<{ locations: LocationObject[] }>(
    LOCATION_TASK_NAME,
    async ({ data, error }) => {
      await stores.load();
      // An error carries no locations. Navigate reports the resulting gap as weak GPS.
      if (!error) await dispatchLocations(data.locations);
    },
  );

  // Notifee requires a handler. Pressing a notification opens the app without one of our own.
  notifee.onBackgroundEvent(() => Promise.resolve());
}
