import notifee, { AndroidImportance, AuthorizationStatus } from '@notifee/react-native';
import type { NotificationSettings } from '@notifee/react-native';

import type { NotificationAccess, Notifier } from '@/services/notifier';

const CHANNEL_ID = 'navigation-alerts';
/** The drawable that plugins/with-notifee.js adds to the Android project. */
const SMALL_ICON_NAME = 'notification_icon';

async function resolveAccess({
  authorizationStatus,
}: NotificationSettings): Promise<NotificationAccess> {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus === AuthorizationStatus.DENIED) return 'denied';
  return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
}

export const nativeNotifier: Notifier = {
  getAccess: async () => resolveAccess(await notifee.getNotificationSettings()),

  requestAccess: async () => resolveAccess(await notifee.requestPermission()),

  showAlert: async ({ id, title, body, channelName }) => {
    // Android fixes a channel's sound and importance at creation; later calls only rename it.
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: channelName,
      importance: AndroidImportance.HIGH,
      sound: 'default',
      vibration: true,
    });
    await notifee.displayNotification({
      id,
      title,
      body,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: SMALL_ICON_NAME,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
    });
  },

  dismissAlert: (id) => notifee.cancelNotification(id),
};
