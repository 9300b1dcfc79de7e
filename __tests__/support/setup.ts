import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

// expo-router's testing library installs Reanimated's mock, which breaks sheets and sortable lists.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context/jest/mock').default,
  useSafeAreaFrame: () => ({ x: 0, y: 0, width: 390, height: 844 }),
}));

// There is no layout under Jest, so FlashList gets fixed sizes.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// Views have no native handles under Jest, so every sheet would print these two warnings.
const MISSING_HANDLE_WARNING = /scrollable node handle id|animatedRef is not initialized/;
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!MISSING_HANDLE_WARNING.test(String(message))) printWarning(message, ...details);
};

configure({ asyncUtilTimeout: 2000 });
