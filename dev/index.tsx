import '@expo/metro-runtime';

import { Platform } from 'react-native';

// Required lazily: the native modules throw on import in a browser.
const { startApp }: { startApp(): void } =
  Platform.OS === 'web' ? require('./browser/start-app') : require('./phone/start-app');

startApp();
