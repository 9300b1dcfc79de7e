import type { ReactElement } from 'react';

import { usePlanEditor } from '@/components/planner/use-plan-editor';
import type { PlannerSheetProps } from '@/components/planner/use-planner-sheet';
import { setStartDate } from '@/lib/plan/night-edits';
import { usePlatformComponents } from '@/stores/stores-context';
import { useToday } from '@/stores/use-today';

interface StartDatePickerProps extends PlannerSheetProps {
  title: string;
  onSave?: () => void;
}

export function StartDatePicker({
  loadedPlan: { plan },
  title,
  isOpen,
  onClose,
  onSave,
}: StartDatePickerProps): ReactElement | null {
  const { DatePicker } = usePlatformComponents();
  const { applyEdit } = usePlanEditor(plan);
  const today = useToday();

  async function saveDate(date: string): Promise<void> {
    onClose();
    if (await applyEdit(setStartDate(plan, date))) onSave?.();
  }

  if (!isOpen) return null;
  return (
    <DatePicker
      value={plan.startDate ?? today}
      title={title}
      onConfirm={saveDate}
      onDismiss={onClose}
    />
  );
}
