import type { PreferencesData } from '@/lib/api/generated/types.gen';
import { PREFERENCES_ID } from '@/lib/preferences';
import { getPreferences } from '@/stores/get-preferences';
import { useStores } from '@/stores/stores-context';

/** The returned function resolves to false when the write fails. */
export function useUpdatePreferences(): (changes: Partial<PreferencesData>) => Promise<boolean> {
  const { records } = useStores();
  return (changes) =>
    records.preferences.getState().save(PREFERENCES_ID, { ...getPreferences(records), ...changes });
}
