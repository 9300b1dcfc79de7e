import type { PlanData } from '@/lib/api/generated/types.gen';

export type EditRefusal =
  | 'stageTooShort'
  | 'tooManyStages'
  | 'fixedBoundary'
  | 'bookingWouldBeLost'
  | 'noteTooLong'
  | 'invalidSection'
  | 'startDateRequired';

export interface RefusedEdit {
  status: 'refused';
  reason: EditRefusal;
}

export type EditResult = { status: 'applied'; plan: PlanData } | RefusedEdit;

export function applyChanges(plan: PlanData, changes: Partial<PlanData>): EditResult {
  return { status: 'applied', plan: { ...plan, ...changes } };
}

export function refuseEdit(reason: EditRefusal): RefusedEdit {
  return { status: 'refused', reason };
}
