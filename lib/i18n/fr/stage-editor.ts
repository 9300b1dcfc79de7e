import type { stageEditor as english } from '@/lib/i18n/en/stage-editor';

export const stageEditor: typeof english = {};
