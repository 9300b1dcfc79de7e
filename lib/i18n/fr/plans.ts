import type { plans as english } from '@/lib/i18n/en/plans';

export const plans: typeof english = {};
