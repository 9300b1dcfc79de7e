import type { route as english } from '@/lib/i18n/en/route';

export const route: typeof english = {};
