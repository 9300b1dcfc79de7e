import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import type { MapStatus } from '@/lib/offline/map-status';

export const MAP_STATUS_STYLES: Record<MapStatus, { icon: IconName; tone: Tone }> = {
  none: { icon: 'tray-arrow-down', tone: 'textMuted' },
  queued: { icon: 'clock-outline', tone: 'info' },
  downloading: { icon: 'progress-download', tone: 'info' },
  paused: { icon: 'pause', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  ready: { icon: 'check', tone: 'success' },
  gaps: { icon: 'alert-outline', tone: 'warning' },
  outdated: { icon: 'update', tone: 'warning' },
};
