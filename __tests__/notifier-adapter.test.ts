import notifee, { AndroidImportance, AuthorizationStatus } from '@notifee/react-native';

import { registerBackgroundTasks } from '@/services/native/background-tasks';
import { nativeNotifier } from '@/services/native/notifier';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const ALERT = { id: 'off-route', title: 'Title', body: 'Body', channelName: 'Alerts' };

describe('nativeNotifier', () => {
  it('creates a high-importance channel with sound', async () => {
    await nativeNotifier.showAlert(ALERT);

    expect(notifee.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({
        id: 'navigation-alerts',
        importance: AndroidImportance.HIGH,
        sound: 'default',
      }),
    );
  });

  it('displays a time-sensitive notification with sound that opens the app', async () => {
    await nativeNotifier.showAlert(ALERT);

    expect(notifee.displayNotification).toHaveBeenCalledWith({
      id: 'off-route',
      title: 'Title',
      body: 'Body',
      android: {
        channelId: 'navigation-alerts',
        smallIcon: 'notification_icon',
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
    });
  });

  it.each([
    ['granted', AuthorizationStatus.AUTHORIZED, false],
    ['denied', AuthorizationStatus.AUTHORIZED, true],
    ['denied', AuthorizationStatus.DENIED, false],
    ['undetermined', AuthorizationStatus.NOT_DETERMINED, false],
  ])(
    'reports %s for status %d when isBlocked is %s',
    async (expected, authorizationStatus, isBlocked) => {
      notifee.requestPermission.mockResolvedValue({ authorizationStatus });
      notifee.isChannelBlocked.mockResolvedValue(isBlocked);

      expect(await nativeNotifier.requestAccess()).toBe(expected);
    },
  );

  it('has a background event handler', () => {
    registerBackgroundTasks({ load: jest.fn() });

    expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
  });
});
