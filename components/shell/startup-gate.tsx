import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';

import { RecoveryScreen } from '@/components/shell/recovery-screen';
import { useStores } from '@/stores/stores-context';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the stores have loaded. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const stores = useStores();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [status, setStatus] = useState<'loading' | 'ready' | 'error'>('loading');
  const isLoading = status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (status !== 'loading') return;
    stores.load().then(
      () => setStatus('ready'),
      (error: unknown) => {
        console.error('stores.load() failed', error);
        setStatus('error');
      },
    );
  }, [status, stores]);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (status === 'error') return <RecoveryScreen onRetry={() => setStatus('loading')} />;
  return children;
}
