import type { activities as english } from '@/lib/i18n/en/activities';

export const activities: typeof english = {};
