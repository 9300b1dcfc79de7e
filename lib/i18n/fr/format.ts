import type { format as english } from '@/lib/i18n/en/format';

export const format: typeof english = {
  language: 'fr',
  megabytes: 'Mo',
  gigabytes: 'Go',
};
