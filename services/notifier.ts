export type NotificationAccess = 'undetermined' | 'granted' | 'denied';

export interface AlertNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The name that Android lists for these alerts in the system settings. */
  channelName: string;
}

export interface Notifier {
  getAccess(): Promise<NotificationAccess>;
  /** Shows the system prompt if the platform still allows it. Must be called in the foreground. */
  requestAccess(): Promise<NotificationAccess>;
  /** Displays a local notification with sound. */
  showAlert(notification: AlertNotification): Promise<void>;
  dismissAlert(id: string): Promise<void>;
}
