import type { account as english } from '@/lib/i18n/en/account';

export const account: typeof english = {};
