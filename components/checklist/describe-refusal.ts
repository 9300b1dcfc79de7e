import type { TFunction } from 'i18next';

import {
  MAX_CHECKLIST_ITEM_COUNT,
  MAX_CHECKLIST_TEXT_LENGTH,
  type ChecklistRefusal,
} from '@/lib/checklist';

export function describeRefusal(refusal: ChecklistRefusal, t: TFunction): string {
  return t(`checklist.refusal.${refusal}`, {
    maxCount: MAX_CHECKLIST_ITEM_COUNT,
    maxLength: MAX_CHECKLIST_TEXT_LENGTH,
  });
}
