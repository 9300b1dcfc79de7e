import type { onboarding as english } from '@/lib/i18n/en/onboarding';

export const onboarding: typeof english = {};
