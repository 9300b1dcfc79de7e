import type { offline as english } from '@/lib/i18n/en/offline';

export const offline: typeof english = {};
