import type { recovery as english } from '@/lib/i18n/en/recovery';

export const recovery: typeof english = {};
