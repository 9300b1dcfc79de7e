import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AltitudeBanner } from '@/components/planner/altitude-banner';
import { BookingFields } from '@/components/planner/nights/booking-fields';
import {
  createNightSchema,
  getNightValues,
  toNightChanges,
  type NightValues,
} from '@/components/planner/nights/night-form';
import { StopPicker } from '@/components/planner/nights/stop-picker';
import { usePlanEditor } from '@/components/planner/use-plan-editor';
import { usePlanLabels } from '@/components/planner/use-plan-labels';
import type { PlannerSheetProps } from '@/components/planner/use-planner-sheet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { Stepper } from '@/components/ui/stepper';
import { spacing } from '@/constants/theme';
import { joinDetails } from '@/lib/format/join-details';
import type { ItineraryDay } from '@/lib/plan/itinerary';
import { updateNight } from '@/lib/plan/night-edits';
import { MAX_NOTE_LENGTH, MAX_REST_DAY_COUNT } from '@/lib/plan/plan-limits';
import { findNightStops } from '@/lib/plan/stage-pois';
import { useServices } from '@/stores/stores-context';

interface NightSheetProps extends PlannerSheetProps {
  day: ItineraryDay;
}

export function NightSheet({ loadedPlan, day, isOpen, onClose }: NightSheetProps): ReactElement {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const labels = usePlanLabels();
  const { plan, planRoute } = loadedPlan;
  const { applyEdit } = usePlanEditor(plan);
  const { control, handleSubmit } = useForm<NightValues>({
    resolver: zodResolver(createNightSchema(t)),
    // Fields that the hiker has not touched follow a sync that arrives while the sheet is open.
    values: getNightValues(day.stage),
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty, isSubmitting } = useFormState({ control });
  const heading = labels.getNightHeading(day);

  async function confirmBookingRemoval(values: NightValues): Promise<boolean> {
    const reference = day.stage.booking?.reference;
    if (!reference || values.bookingStatus !== 'toBook') return true;
    return dialogs.confirm({
      title: t('planner.night.removeBookingTitle'),
      message: t('planner.night.removeBookingMessage', { reference }),
      confirmLabel: t('planner.night.removeBooking'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
  }

  async function saveNight(values: NightValues): Promise<void> {
    if (!(await confirmBookingRemoval(values))) return;
    const changes = toNightChanges(values, planRoute.pois);
    if (await applyEdit(updateNight(plan, day.stageIndex, changes))) onClose();
  }

  async function requestClose(): Promise<void> {
    const canClose =
      !isDirty ||
      (await dialogs.confirm({
        title: t('planner.night.discardTitle'),
        message: t('planner.night.discardMessage'),
        confirmLabel: t('planner.night.discard'),
        cancelLabel: t('planner.night.keepEditing'),
        isDestructive: true,
      }));
    if (canClose) onClose();
  }

  return (
    <ModalSheet
      isOpen={isOpen}
      title={joinDetails([heading.title, heading.detail])}
      subtitle={labels.formatStopName(day)}
      hasUnsavedChanges={isDirty}
      footer={
        <Button label={t('common.save')} isBusy={isSubmitting} onPress={handleSubmit(saveNight)} />
      }
      onClose={requestClose}
    >
      <AltitudeBanner days={[day]} />
      {!day.isLastDay && (
        <StopPicker control={control} stops={findNightStops(planRoute, plan, day.stageIndex)} />
      )}
      <BookingFields control={control} day={day} />
      {!day.isLastDay && (
        <Card style={styles.restDays}>
          <Controller
            control={control}
            name="restDayCount"
            render={({ field }) => (
              <Stepper
                label={t('planner.night.restDays')}
                value={field.value}
                min={0}
                max={MAX_REST_DAY_COUNT}
                onChange={field.onChange}
              />
            )}
          />
        </Card>
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('planner.night.note')}
        placeholder={t('planner.night.notePlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  restDays: { paddingVertical: spacing.sm, paddingRight: spacing.sm },
});
