import type { PreferencesData } from '@/lib/api/generated/types.gen';

/** Each owner has one preferences record. */
export const PREFERENCES_ID = 'preferences';

export const DEFAULT_PREFERENCES: PreferencesData = {
  minDays: 4,
  maxDays: 10,
  months: [],
  landscapes: [],
  difficulty: ['easy', 'moderate'],
  maxRemoteness: 3,
  fitness: 'medium',
  units: 'metric',
};
