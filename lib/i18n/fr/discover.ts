import type { discover as english } from '@/lib/i18n/en/discover';

export const discover: typeof english = {};
