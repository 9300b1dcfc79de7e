import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AltitudeBanner } from '@/components/planner/altitude-banner';
import { DayLengthBars } from '@/components/planner/day-length-bars';
import { usePlanEditor } from '@/components/planner/use-plan-editor';
import { usePlanLabels } from '@/components/planner/use-plan-labels';
import type { PlannerSheetProps } from '@/components/planner/use-planner-sheet';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { StatRow } from '@/components/ui/stat-row';
import { spacing } from '@/constants/theme';
import type { PlanData } from '@/lib/api/generated/types.gen';
import type { EditResult } from '@/lib/plan/edit-result';
import { buildItinerary } from '@/lib/plan/itinerary';
import { buildPlanRoute } from '@/lib/plan/plan-route';
import { getNightCounts, getStageDistanceKm } from '@/lib/plan/plan-stage';
import { useFormatter } from '@/stores/use-formatter';
import { usePreferences } from '@/stores/use-preferences';

interface EditPreviewSheetProps extends PlannerSheetProps {
  title: string;
  hint: string;
  /** The edit that Save applies. */
  result: EditResult;
  /** The controls that produce `result`. */
  children: ReactNode;
}

/** A sheet that shows the days an edit would give before the hiker saves it. */
export function EditPreviewSheet({
  loadedPlan,
  title,
  hint,
  result,
  children,
  isOpen,
  onClose,
}: EditPreviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const labels = usePlanLabels();
  const { applyEdit } = usePlanEditor(loadedPlan.plan);
  const { fitness } = usePreferences();
  const isRefused = result.status === 'refused';

  async function saveEdit(): Promise<void> {
    if (await applyEdit(result)) onClose();
  }

  return (
    <ModalSheet
      isOpen={isOpen}
      title={title}
      subtitle={labels.formatPlanSummary(isRefused ? loadedPlan.plan : result.plan)}
      footer={<Button label={t('common.save')} isDisabled={isRefused} onPress={saveEdit} />}
      onClose={onClose}
    >
      {children}
      {isRefused ? (
        <Banner tone="warning" icon="alert-outline" message={labels.formatRefusal(result.reason)} />
      ) : (
        <>
          <AltitudeBanner
            days={buildItinerary(
              buildPlanRoute(loadedPlan.route, result.plan),
              result.plan,
              fitness,
            )}
          />
          <DaysPreview plan={result.plan} />
        </>
      )}
      <AppText variant="secondary" color="textMuted" style={styles.hint}>
        {hint}
      </AppText>
    </ModalSheet>
  );
}

function DaysPreview({ plan }: { plan: PlanData }): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const distancesKm = plan.stages.map(getStageDistanceKm);
  const longestKm = Math.max(...distancesKm);
  const averageKm = plan.sectionDistanceKm / plan.stages.length;
  const { nightCount, withStopCount } = getNightCounts(plan.stages);

  return (
    <Card style={styles.preview}>
      <StatRow
        stats={[
          { label: t('planner.dayCount.average'), ...format.getDistanceMeasure(averageKm) },
          { label: t('planner.dayCount.longest'), ...format.getDistanceMeasure(longestKm) },
          {
            label: t('planner.dayCount.nightsWithStop'),
            value: `${withStopCount}/${nightCount}`,
          },
        ]}
      />
      <DayLengthBars distancesKm={distancesKm} scaleKm={longestKm} maxDailyKm={plan.maxDailyKm} />
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.md },
  hint: { paddingHorizontal: spacing.xs },
});
