import type { profile as english } from '@/lib/i18n/en/profile';

export const profile: typeof english = {};
