import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Appearance } from 'react-native';

import type { DeviceServices } from '@/services/device-services';
import { nativeAppStateMonitor } from '@/services/native/app-state-monitor';
import { NativeDatePicker } from '@/services/native/date-picker';
import { nativeDialogs } from '@/services/native/dialogs';
import { nativeFilePicker } from '@/services/native/file-picker';
import { nativeFileStore } from '@/services/native/file-store';
import { nativeHaptics } from '@/services/native/haptics';
import { nativeLinks } from '@/services/native/links';
import { nativeLocation } from '@/services/native/location';
import { nativeNetworkMonitor } from '@/services/native/network-monitor';
import { nativeNotifier } from '@/services/native/notifier';
import { isNativeMapSupported, NativePlatformMap } from '@/services/native/platform-map';
import { nativeSharing } from '@/services/native/sharing';
import { nativeTokenStore } from '@/services/native/token-store';
import { nativeWakeLock } from '@/services/native/wake-lock';
import type { PlatformComponents } from '@/services/platform-components';

/** The services that both entry points use on a phone. Each entry supplies the other three. */
export const nativeServices: Omit<DeviceServices, 'backend' | 'billing' | 'bundledCatalog'> = {
  appearance: {
    applySetting: (setting) =>
      Appearance.setColorScheme(setting === 'system' ? 'unspecified' : setting),
  },
  appState: nativeAppStateMonitor,
  dialogs: nativeDialogs,
  filePicker: nativeFilePicker,
  fileStore: nativeFileStore,
  haptics: nativeHaptics,
  keyValueStore: AsyncStorage,
  links: nativeLinks,
  location: nativeLocation,
  network: nativeNetworkMonitor,
  notifier: nativeNotifier,
  sharing: nativeSharing,
  tokenStore: nativeTokenStore,
  wakeLock: nativeWakeLock,
  createId: randomUUID,
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
};

export const nativeComponents: PlatformComponents = {
  PlatformMap: isNativeMapSupported() ? NativePlatformMap : null,
  DatePicker: NativeDatePicker,
};
