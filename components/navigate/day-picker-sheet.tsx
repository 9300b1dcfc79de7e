import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { DayRow } from '@/components/navigate/day-row';
import { RouteErrorBanner } from '@/components/navigate/route-error-banner';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ListGroup } from '@/components/ui/list-group';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { radii, spacing } from '@/constants/theme';
import type { Plan } from '@/lib/records/record-types';
import type { PlanDay } from '@/stores/recording/recording';
import { useLoadedPlan } from '@/stores/use-plan';
import { useRecords } from '@/stores/use-records';

const DAY_ROW_HEIGHT = 58;

interface SelectionProps {
  /** Null for recording without a plan. */
  selectedDay: PlanDay | null;
  onSelect: (day: PlanDay | null) => void;
}

interface DayPickerSheetProps extends SelectionProps {
  isOpen: boolean;
  onClose: () => void;
}

function DayList({ plan, selectedDay, onSelect }: SelectionProps & { plan: Plan }): ReactElement {
  const planState = useLoadedPlan(plan.id);

  if (planState.status === 'error') return <RouteErrorBanner onRetry={planState.retry} />;
  if (planState.status !== 'ready') {
    return <Skeleton height={plan.stages.length * DAY_ROW_HEIGHT} radius={radii.card} />;
  }
  return (
    <ListGroup role="radiogroup" aria-label={plan.title}>
      {planState.days.map((day) => (
        <DayRow
          key={day.stage.id}
          day={day}
          planRoute={planState.planRoute}
          isChecked={plan.id === selectedDay?.planId && day.stageIndex === selectedDay.stageIndex}
          onPress={() => onSelect({ planId: plan.id, stageIndex: day.stageIndex })}
        />
      ))}
    </ListGroup>
  );
}

function DayPicker({ selectedDay, onSelect }: SelectionProps): ReactElement {
  const { t } = useTranslation();
  const selectedPlanId = selectedDay?.planId;
  const plans = [...useRecords('plan')].sort(
    (first, second) =>
      Number(second.id === selectedPlanId) - Number(first.id === selectedPlanId) ||
      second.updatedAt.localeCompare(first.updatedAt),
  );
  const [visiblePlanId, setVisiblePlanId] = useState(selectedPlanId);
  const visiblePlan = plans.find(({ id }) => id === visiblePlanId) ?? plans.at(0);

  return (
    <>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('common.tab.plans')}
        showsHorizontalScrollIndicator={false}
        style={styles.planScroller}
        contentContainerStyle={styles.plans}
      >
        {plans.map((plan) => (
          <Chip
            key={plan.id}
            role="radio"
            label={plan.title}
            isSelected={plan === visiblePlan}
            onPress={() => setVisiblePlanId(plan.id)}
          />
        ))}
      </ScrollView>
      {visiblePlan && <DayList plan={visiblePlan} selectedDay={selectedDay} onSelect={onSelect} />}
    </>
  );
}

export function DayPickerSheet({
  isOpen,
  onClose,
  selectedDay,
  onSelect,
}: DayPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ModalSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('navigation.picker.title')}
      footer={
        <Button
          variant="secondary"
          icon="record-circle-outline"
          label={t('navigation.picker.noPlan')}
          onPress={() => onSelect(null)}
        />
      }
    >
      <DayPicker selectedDay={selectedDay} onSelect={onSelect} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  planScroller: { flexGrow: 0, marginHorizontal: -spacing.lg, marginBottom: -spacing.sm },
  plans: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
