import { useState, type ReactElement } from 'react';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';

import { StageItem } from '@/components/planner/stages/stage-item';
import { useMoveStage } from '@/components/planner/stages/use-move-stage';
import type { OpenSheet } from '@/components/planner/use-planner-sheet';
import { spacing } from '@/constants/theme';
import type { ItineraryDay } from '@/lib/plan/itinerary';
import type { LoadedPlan } from '@/lib/plan/loaded-plan';
import { getSuggestionMark, type Suggestion } from '@/lib/plan/suggest-stops';
import { useServices } from '@/stores/stores-context';

export interface StageListProps {
  loadedPlan: LoadedPlan;
  /** The last result of Suggest, whose marks the nights show. */
  suggestion: Suggestion | null;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onOpenSheet: OpenSheet;
}

export function StageList({
  loadedPlan,
  suggestion,
  scrollRef,
  onOpenSheet,
}: StageListProps): ReactElement {
  const { haptics } = useServices();
  const { planRoute, days } = loadedPlan;
  const moveStage = useMoveStage(loadedPlan);
  // The grid keeps its own order until `data` changes order. Passing the dropped order while the
  // edit is pending makes it animate back if the hiker declines.
  const [droppedDays, setDroppedDays] = useState<ItineraryDay[] | null>(null);

  async function handleDrop(drop: SortableGridDragEndParams<ItineraryDay>): Promise<void> {
    if (drop.fromIndex === drop.toIndex) return;
    setDroppedDays(drop.data);
    await moveStage(drop.fromIndex, drop.toIndex);
    setDroppedDays(null);
  }

  return (
    <Sortable.Grid
      customHandle
      data={droppedDays ?? days}
      keyExtractor={(day) => day.stage.id}
      renderItem={({ item: day }) => (
        <StageItem
          day={day}
          planRoute={planRoute}
          mark={getSuggestionMark(suggestion, day)}
          onMove={(toIndex) => moveStage(day.stageIndex, toIndex)}
          onOpenSheet={onOpenSheet}
        />
      )}
      rowGap={spacing.md}
      scrollableRef={scrollRef}
      autoScrollActivationOffset={[60, 160]}
      autoScrollMaxVelocity={600}
      dragActivationDelay={0}
      enableActiveItemSnap={false}
      overDrag="vertical"
      activeItemScale={1.02}
      activeItemShadowOpacity={0.15}
      inactiveItemOpacity={0.6}
      itemEntering={null}
      itemExiting={null}
      onDragStart={() => haptics.play('impact')}
      onOrderChange={() => haptics.play('selection')}
      onDragEnd={(drop) => void handleDrop(drop)}
    />
  );
}
