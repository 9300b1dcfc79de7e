import { getPlanChecklist } from '@/lib/checklist';
import type { ChecklistItem } from '@/lib/records/record-types';
import { useRecords } from '@/stores/use-records';

export function useChecklist(planId: string): ChecklistItem[] {
  return getPlanChecklist(useRecords('checklistItem'), planId);
}
