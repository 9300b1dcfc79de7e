import type { ComponentType } from 'react';

import type { DatePickerProps } from '@/services/date-picker';
import type { PlatformMapProps } from '@/services/platform-map';

export interface PlatformComponents {
  /** Null where expo-maps cannot run. */
  PlatformMap: ComponentType<PlatformMapProps> | null;
  /** A modal picker that is open while it is mounted. Unmount it in both callbacks. */
  DatePicker: ComponentType<DatePickerProps>;
}
