import type { premium as english } from '@/lib/i18n/en/premium';

export const premium: typeof english = {};
