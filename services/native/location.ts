import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { LocationFix } from '@/lib/navigation/location-fix';
import type { FixBatchHandler, LocationAccess, LocationService } from '@/services/location';

export const LOCATION_TASK_NAME = 'hutline-location-tracking';

const UPDATE_INTERVAL_MS = 5000;
/** Replaces an accuracy that the provider omits or marks invalid, so the fix counts as weak. */
const UNKNOWN_ACCURACY_M = 1000;

let trackingHandler: FixBatchHandler | null = null;

function getAltitudeM({
  altitude,
  altitudeAccuracy,
}: Location.LocationObjectCoords): number | null {
  // Android reports a missing altitude as 0; iOS marks it with a negative accuracy.
  const isMissing = Platform.OS === 'android' ? altitude === 0 : (altitudeAccuracy ?? 0) < 0;
  return isMissing ? null : altitude;
}

function convertLocation({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    t: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    altM: getAltitudeM(coords),
    accM: coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : UNKNOWN_ACCURACY_M,
  };
}

async function resolveAccess(
  permission: Location.LocationPermissionResponse,
): Promise<LocationAccess> {
  // Checked first because iOS also reports "denied" while location services are off.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  if (permission.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (!permission.granted) return 'denied';
  const isApproximate =
    permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'granted';
}

/** Passes a batch from the background task to the tracking handler. */
export async function dispatchLocations(locations: Location.LocationObject[]): Promise<void> {
  await trackingHandler?.(locations.map(convertLocation));
}

export const nativeLocation: LocationService = {
  getAccess: async () => resolveAccess(await Location.getForegroundPermissionsAsync()),

  requestAccess: async () => resolveAccess(await Location.requestForegroundPermissionsAsync()),

  setTrackingHandler: (handler) => {
    trackingHandler = handler;
  },

  startTracking: ({ title, body }) =>
    Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      accuracy: Location.Accuracy.Highest,
      // Android requires both intervals to elapse and iOS ignores the time, so the recorder
      // applies its own sampling rule to unfiltered fixes.
      distanceInterval: 0,
      timeInterval: UPDATE_INTERVAL_MS,
      activityType: Location.ActivityType.Fitness,
      // The native default is true, and iOS does not resume paused updates in the background.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        killServiceOnDestroy: false,
      },
    }),

  stopTracking: async () => {
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    }
  },

  watchPosition: async (listener) => {
    const subscription = await Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.High,
        distanceInterval: 0,
        timeInterval: UPDATE_INTERVAL_MS,
        mayShowUserSettingsDialog: false,
      },
      (location) => listener(convertLocation(location)),
    );
    return () => subscription.remove();
  },
};
