import type { TFunction } from 'i18next';

import type { Action } from '@/components/ui/action';
import type { ItineraryDay } from '@/lib/plan/itinerary';

/** The alternatives to dragging a day. */
export function getMoveActions(
  t: TFunction,
  { stageIndex, isLastDay }: ItineraryDay,
  onMove: (toIndex: number) => void,
): Action[] {
  const actions: Action[] = [];
  if (stageIndex > 0) {
    const label = t('planner.stage.moveUp');
    actions.push({ label, icon: 'arrow-up', onPress: () => onMove(stageIndex - 1) });
  }
  if (!isLastDay) {
    const label = t('planner.stage.moveDown');
    actions.push({ label, icon: 'arrow-down', onPress: () => onMove(stageIndex + 1) });
  }
  return actions;
}
