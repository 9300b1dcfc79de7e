import type { Units } from '@/lib/api/generated/types.gen';
import { createFormatter } from '@/lib/format/formatter';
import { i18n } from '@/lib/i18n/i18n';
import type { Course } from '@/lib/navigation/compass';
import { formatCourse } from '@/lib/navigation/navigation-text';
import type { Notifier } from '@/services/notifier';

const OFF_ROUTE_ID = 'off-route';
const SAVE_ERROR_ID = 'recording-save-error';
const INTERRUPTION_ID = 'recording-interrupted';

/** No method rejects: a failed notification must not keep points from being saved. */
export interface RecordingNotifications {
  showOffRoute(courseToPath: Course, units: Units): Promise<void>;
  showInterruption(): Promise<void>;
  showSaveError(): Promise<void>;
  /** Dismisses the off-route and interruption notifications. */
  dismissAlerts(): Promise<void>;
}

export function createRecordingNotifications(notifier: Notifier): RecordingNotifications {
  async function showAlert(id: string, title: string, body: string): Promise<void> {
    const channelName = i18n.t('navigation.notification.channelName');
    await notifier.showAlert({ id, title, body, channelName }).catch(() => undefined);
  }

  return {
    showOffRoute(courseToPath, units) {
      const course = formatCourse(courseToPath, i18n.t, createFormatter(i18n.t, units));
      return showAlert(
        OFF_ROUTE_ID,
        i18n.t('navigation.banner.offRoute'),
        i18n.t('navigation.banner.pathCourse', { course }),
      );
    },

    showInterruption: () =>
      showAlert(
        INTERRUPTION_ID,
        i18n.t('navigation.notification.interruptedTitle'),
        i18n.t('navigation.notification.interruptedBody'),
      ),

    showSaveError: () =>
      showAlert(
        SAVE_ERROR_ID,
        i18n.t('navigation.banner.diskFull'),
        i18n.t('navigation.banner.diskFullMessage'),
      ),

    async dismissAlerts() {
      await Promise.allSettled([OFF_ROUTE_ID, INTERRUPTION_ID].map(notifier.dismissAlert));
    },
  };
}
