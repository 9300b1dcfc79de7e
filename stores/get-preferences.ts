import type { PreferencesData } from '@/lib/api/generated/types.gen';
import { DEFAULT_PREFERENCES, PREFERENCES_ID } from '@/lib/preferences';
import type { RecordStores } from '@/stores/records/record-stores';

export function getPreferences(records: RecordStores): PreferencesData {
  return records.preferences.getState().items[PREFERENCES_ID] ?? DEFAULT_PREFERENCES;
}
