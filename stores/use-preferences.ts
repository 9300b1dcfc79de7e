import type { PreferencesData } from '@/lib/api/generated/types.gen';
import { DEFAULT_PREFERENCES, PREFERENCES_ID } from '@/lib/preferences';
import { useRecord } from '@/stores/use-records';

export function usePreferences(): PreferencesData {
  return useRecord('preferences', PREFERENCES_ID) ?? DEFAULT_PREFERENCES;
}
