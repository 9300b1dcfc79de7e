import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { registerBackgroundTasks } from '@/services/native/background-tasks';
import { nativeLocation } from '@/services/native/location';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true };
const DENIED = { status: 'denied', granted: false };

beforeEach(() => jest.clearAllMocks());

describe('nativeLocation', () => {
  it.each([
    ['granted', GRANTED, true],
    ['undetermined', { status: 'undetermined', granted: false }, true],
    ['denied', DENIED, true],
    ['approximate', { ...GRANTED, ios: { accuracy: 'reduced' } }, true],
    ['approximate', { ...GRANTED, android: { accuracy: 'coarse' } }, true],
    ['servicesOff', GRANTED, false],
    ['servicesOff', DENIED, false],
  ])('reports %s for %j when servicesEnabled is %s', async (expected, permission, isEnabled) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
    Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);

    expect(await nativeLocation.getAccess()).toBe(expected);
  });

  it('requests unfiltered, undeferred updates that never pause, in a foreground service', async () => {
    await nativeLocation.startTracking({ title: 'Title', body: 'Body' });

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith('hutline-location-tracking', {
      accuracy: Location.Accuracy.Highest,
      distanceInterval: 0,
      timeInterval: 5000,
      activityType: Location.ActivityType.Fitness,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: 'Title',
        notificationBody: 'Body',
        killServiceOnDestroy: false,
      },
    });
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('when isRegistered is %s, stops the task %d times', async (isRegistered, expectedCount) => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(isRegistered);

    await nativeLocation.stopTracking();

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('background location task', () => {
  /** As on a background launch, the handler exists only once the stores have loaded. */
  async function runTask(body) {
    const handler = jest.fn();
    registerBackgroundTasks({ load: async () => nativeLocation.setTrackingHandler(handler) });
    const [, executeTask] = TaskManager.defineTask.mock.calls[0];
    await executeTask(body);
    return handler.mock.calls.flat(2);
  }

  function runTaskWithCoords(overrides) {
    const coords = {
      latitude: 46,
      longitude: 8,
      altitude: 1200,
      accuracy: 7,
      altitudeAccuracy: 4,
      ...overrides,
    };
    return runTask({ data: { locations: [{ coords, timestamp: 1000.4 }] }, error: null });
  }

  it('is defined synchronously', () => {
    registerBackgroundTasks({ load: jest.fn() });

    expect(TaskManager.defineTask).toHaveBeenCalledWith(
      'hutline-location-tracking',
      expect.any(Function),
    );
  });

  it('loads the stores and then delivers the fixes', async () => {
    expect(await runTaskWithCoords({})).toEqual([
      { t: 1000, lat: 46, lon: 8, altM: 1200, accM: 7 },
    ]);
  });

  it('converts a missing altitude to null', async () => {
    const altitudeAccuracy = Platform.OS === 'ios' ? -1 : 0;

    expect(await runTaskWithCoords({ altitude: 0, altitudeAccuracy })).toMatchObject([
      { altM: null },
    ]);
  });

  it.each([null, 0, -1])('converts an accuracy of %s to a weak fix', async (accuracy) => {
    expect(await runTaskWithCoords({ accuracy })).toMatchObject([{ accM: 1000 }]);
  });

  it('delivers nothing for an error', async () => {
    expect(await runTask({ data: null, error: { code: 0, message: 'unknown' } })).toEqual([]);
  });
});
