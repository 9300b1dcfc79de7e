import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Appearance } from 'react-native';

import type { DeviceServices } from '@/services/device-services';
import type { PlatformComponents } from '@/services/platform-components';

import { nativeAppStateMonitor } from './app-state-monitor';
import { NativeDatePicker } from './date-picker';
import { nativeDialogs } from './dialogs';
import { nativeFilePicker } from './file-picker';
import { nativeFileStore } from './file-store';
import { nativeHaptics } from './haptics';
import { nativeLinks } from './links';
import { nativeLocation } from './location';
import { nativeNetworkMonitor } from './network-monitor';
import { nativeNotifier } from './notifier';
import { isNativeMapSupported, NativePlatformMap } from './platform-map';
import { nativeSharing } from './sharing';
import { nativeTokenStore } from './token-store';
import { nativeWakeLock } from './wake-lock';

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
