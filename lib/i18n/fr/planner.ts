import type { planner as english } from '@/lib/i18n/en/planner';

export const planner: typeof english = {};
