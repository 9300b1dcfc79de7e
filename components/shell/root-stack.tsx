import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { RootSiblingParent } from 'react-native-root-siblings';
import { useStore } from 'zustand';

import { StorageBanner } from '@/components/shell/storage-banner';
import { ModalSheetProvider } from '@/components/ui/modal-sheet-provider';
import { useTheme } from '@/constants/theme';
import { useStores } from '@/stores/stores-context';

/** From iOS 26 a swipe anywhere goes back by default, which competes with maps and charts. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootStack(): ReactElement {
  const { colors, scheme } = useTheme();
  const isOnboarded = useStore(useStores().settings, (state) => state.isOnboarded);
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationColors = { ...baseTheme.colors, background: colors.background };

  return (
    <ThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <RootSiblingParent>
        <ModalSheetProvider>
          <Stack screenOptions={SCREEN_OPTIONS}>
            <Stack.Protected guard={isOnboarded}>
              <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
            </Stack.Protected>
            <Stack.Protected guard={!isOnboarded}>
              <Stack.Screen name="onboarding" />
            </Stack.Protected>
            {/* Not a native modal, which would cover the toasts. */}
            <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
          </Stack>
        </ModalSheetProvider>
        <StorageBanner />
      </RootSiblingParent>
    </ThemeProvider>
  );
}
