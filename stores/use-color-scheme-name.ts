import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import type { ColorSchemeName } from '@/services/appearance';
import { useStores } from '@/stores/stores-context';

export function useColorSchemeName(): ColorSchemeName {
  const systemScheme = useColorScheme();
  const appearance = useStore(useStores().settings, (state) => state.appearance);
  if (appearance !== 'system') return appearance;
  return systemScheme === 'dark' ? 'dark' : 'light';
}
