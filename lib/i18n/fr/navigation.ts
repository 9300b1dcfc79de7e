import type { navigation as english } from '@/lib/i18n/en/navigation';

export const navigation: typeof english = {};
