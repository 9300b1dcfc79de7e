import type { legal as english } from '@/lib/i18n/en/legal';

export const legal: typeof english = {};
