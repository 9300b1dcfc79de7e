import type { checklist as english } from '@/lib/i18n/en/checklist';

export const checklist: typeof english = {};
