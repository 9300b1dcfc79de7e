import type { ChecklistItem } from '@/lib/records/record-types';

export const MAX_CHECKLIST_ITEM_COUNT = 100;
export const MAX_CHECKLIST_TEXT_LENGTH = 80;

export type ChecklistRefusal = 'empty' | 'tooLong' | 'full';

/** Two devices can assign the same `order`, so the id breaks a tie. */
export function getPlanChecklist(items: readonly ChecklistItem[], planId: string): ChecklistItem[] {
  return items
    .filter((item) => item.planId === planId)
    .sort((first, second) => first.order - second.order || (first.id < second.id ? -1 : 1));
}

export function getAddRefusal(text: string, itemCount: number): ChecklistRefusal | null {
  if (itemCount >= MAX_CHECKLIST_ITEM_COUNT) return 'full';
  if (text.length === 0) return 'empty';
  return text.length > MAX_CHECKLIST_TEXT_LENGTH ? 'tooLong' : null;
}

/** Returns the `texts` that `checklist` does not have yet, ignoring case. */
export function findMissingTexts(texts: string[], checklist: readonly ChecklistItem[]): string[] {
  const existingTexts = new Set(checklist.map(({ text }) => text.toLowerCase()));
  return texts.filter((text) => !existingTexts.has(text.toLowerCase()));
}
