import '@expo/metro-runtime';

import { Platform } from 'react-native';

// Required lazily: the native modules throw on import in a browser.
const { startApp }: { startApp(): void } =
  Platform.OS === 'web' ? require('@/dev/browser/start-app') : require('@/dev/phone/start-app');

startApp();
