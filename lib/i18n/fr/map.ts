import type { map as english } from '@/lib/i18n/en/map';

export const map: typeof english = {};
