import type { ui as english } from '@/lib/i18n/en/ui';

export const ui: typeof english = {};
