import type { TFunction } from 'i18next';

import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import type { Formatter } from '@/lib/format/formatter';
import type { CompassPoint, Course } from '@/lib/navigation/compass';
import type { NavigationNotice } from '@/lib/navigation/navigation-notice';
import { formatCourse } from '@/lib/navigation/navigation-text';

interface NoticeDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** The map is always north up, so these arrows match the direction of the line on it. */
const COMPASS_ICONS: Record<CompassPoint, IconName> = {
  north: 'arrow-up',
  northEast: 'arrow-top-right',
  east: 'arrow-right',
  southEast: 'arrow-bottom-right',
  south: 'arrow-down',
  southWest: 'arrow-bottom-left',
  west: 'arrow-left',
  northWest: 'arrow-top-left',
};

const STATUS_STYLES = {
  paused: { icon: 'pause-circle-outline', tone: 'text' },
  interrupted: { icon: 'restart-alert', tone: 'warning' },
  waitingForGps: { icon: 'satellite-variant', tone: 'info' },
  weakGps: { icon: 'crosshairs-question', tone: 'warning' },
} as const;

export function describeNotice(
  notice: NavigationNotice,
  t: TFunction,
  format: Formatter,
): NoticeDescription {
  function describeCourse(
    course: Course,
    messageKey: 'pathCourse' | 'routeCourse' | 'stopCourse',
  ): Pick<NoticeDescription, 'icon' | 'message'> {
    return {
      icon: COMPASS_ICONS[course.compassPoint],
      message: t(`navigation.banner.${messageKey}`, { course: formatCourse(course, t, format) }),
    };
  }

  switch (notice.kind) {
    case 'offRoute':
      return {
        ...describeCourse(notice.course, 'pathCourse'),
        tone: 'danger',
        title: t('navigation.banner.offRoute'),
      };
    case 'farFromRoute':
      return {
        ...describeCourse(notice.course, 'routeCourse'),
        tone: 'info',
        title: t('navigation.banner.farFromRoute'),
      };
    case 'approachingStop':
      return {
        ...describeCourse(notice.course, 'stopCourse'),
        tone: 'info',
        title: notice.stop.name,
      };
    case 'leavingStop': {
      const { icon, message: title } = describeCourse(notice.course, 'pathCourse');
      const course = formatCourse(notice.stopCourse, t, format);
      const message = t('navigation.banner.namedCourse', { name: notice.stop.name, course });
      return { icon, tone: 'info', title, message };
    }
    case 'dayFinished':
      return {
        icon: 'flag-checkered',
        tone: 'success',
        title: notice.day.isLastDay
          ? t('navigation.banner.trekFinished')
          : t('navigation.banner.dayFinished', { number: notice.day.dayNumber }),
        message: notice.course
          ? describeCourse(notice.course, 'stopCourse').message
          : t('navigation.banner.finishedMessage'),
      };
    default:
      return {
        ...STATUS_STYLES[notice.kind],
        title: t(`navigation.banner.${notice.kind}`),
        message: t(`navigation.banner.${notice.kind}Message`),
      };
  }
}
