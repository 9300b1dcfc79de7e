import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ElevationProfile } from '@/components/charts/elevation-profile';
import { DistanceField } from '@/components/planner/distance-field';
import { StopRow } from '@/components/planner/stop-row';
import { useDistanceForm } from '@/components/planner/use-distance-form';
import { usePlanLabels } from '@/components/planner/use-plan-labels';
import type { PlannerSheetProps } from '@/components/planner/use-planner-sheet';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListGroup } from '@/components/ui/list-group';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { spacing } from '@/constants/theme';
import type { Poi } from '@/lib/api/generated/types.gen';
import type { EditResult } from '@/lib/plan/edit-result';
import { computeStageStats } from '@/lib/plan/itinerary';
import { MIN_STAGE_KM } from '@/lib/plan/plan-limits';
import { splitStage } from '@/lib/plan/stage-edits';
import { findSplitStops } from '@/lib/plan/stage-pois';
import { useServices } from '@/stores/stores-context';
import { useFormatter } from '@/stores/use-formatter';
import { usePreferences } from '@/stores/use-preferences';

/** The field rounds to a tenth of a mile, so it shows a stop's distance to within this much. */
const MAX_INPUT_ROUNDING_KM = 0.081;

interface SplitStageSheetProps extends PlannerSheetProps {
  stageIndex: number;
  /** The sheet closes if this resolves to true. */
  onSubmit: (result: EditResult) => Promise<boolean>;
}

export function SplitStageSheet({
  loadedPlan,
  stageIndex,
  isOpen,
  onClose,
  onSubmit,
}: SplitStageSheetProps): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { fitness } = usePreferences();
  const format = useFormatter();
  const labels = usePlanLabels();
  const { plan, planRoute, days } = loadedPlan;
  const day = days[stageIndex];
  const { startKm, endKm } = day.stage;

  const form = useDistanceForm({
    initialKm: day.distanceKm / 2,
    minKm: MIN_STAGE_KM,
    maxKm: day.distanceKm - MIN_STAGE_KM,
  });
  const [pickedPoi, setPickedPoi] = useState<Poi | null>(null);
  const typedKm = startKm + (form.distanceKm ?? form.initialKm);
  const isAtPoi = pickedPoi && Math.abs(pickedPoi.routeKm - typedKm) < MAX_INPUT_ROUNDING_KM;
  const selectedPoi = isAtPoi ? pickedPoi : null;
  const splitKm = selectedPoi?.routeKm ?? typedKm;
  const stops = findSplitStops(planRoute, plan, stageIndex);
  const parts = [
    { startKm, endKm: splitKm },
    { startKm: splitKm, endKm },
  ];

  function pickPoi(poi: Poi): void {
    setPickedPoi(poi);
    form.setDistanceKm(poi.routeKm - startKm);
  }

  function closeSheet(): void {
    onClose();
    setPickedPoi(null);
    form.resetForm();
  }

  async function saveSplit(): Promise<void> {
    const result = splitStage(plan, stageIndex, splitKm, createId, selectedPoi?.id);
    if (await onSubmit(result)) closeSheet();
  }

  return (
    <ModalSheet
      isOpen={isOpen}
      title={t('planner.split.title', { number: day.dayNumber })}
      subtitle={labels.formatStageTitle(day)}
      footer={
        <Button
          label={t('planner.split.submit')}
          isBusy={form.isSubmitting}
          onPress={() => form.submitForm(saveSplit)}
        />
      }
      onClose={closeSheet}
    >
      <Card style={styles.preview}>
        {planRoute.line.hasElevation && (
          <ElevationProfile
            line={planRoute.line}
            startKm={startKm}
            endKm={endKm}
            nightKms={[splitKm]}
            variant="compact"
          />
        )}
        {parts.map((part, index) => (
          <View key={index} accessible style={styles.part}>
            <AppText variant="bodyStrong">
              {t('common.dayNumber', { number: day.dayNumber + index })}
            </AppText>
            <AppText variant="secondary" color="textMuted">
              {labels.formatStageStats(computeStageStats(planRoute.line, part, fitness), planRoute)}
            </AppText>
          </View>
        ))}
      </Card>
      <DistanceField form={form} label={t('planner.split.distance')} step={0.5} />
      {stops.length > 0 && (
        <ListGroup title={t('planner.split.stops')} role="radiogroup">
          {stops.map((stop) => (
            <StopRow
              key={stop.poi.id}
              stagePoi={stop}
              position={format.formatDistance(stop.poi.routeKm - startKm)}
              isChecked={stop.poi.id === selectedPoi?.id}
              onPress={() => pickPoi(stop.poi)}
            />
          ))}
        </ListGroup>
      )}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.sm },
  part: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
