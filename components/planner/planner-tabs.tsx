import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChecklistSection } from '@/components/checklist/checklist-section';
import { AltitudeBanner } from '@/components/planner/altitude-banner';
import { NightList } from '@/components/planner/nights/night-list';
import { PreparationList } from '@/components/planner/preparation-list';
import { StageList, type StageListProps } from '@/components/planner/stages/stage-list';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { spacing } from '@/constants/theme';
import { getNightCounts } from '@/lib/plan/plan-stage';
import { useChecklist } from '@/stores/use-checklist';

type PlannerTab = 'stages' | 'nights' | 'checklist';

function appendProgress(label: string, completeCount: number, totalCount: number): string {
  return totalCount === 0 ? label : `${label} ${completeCount}/${totalCount}`;
}

export function PlannerTabs({ scrollRef, ...listProps }: StageListProps): ReactElement {
  const { t } = useTranslation();
  const { plan, days } = listProps.loadedPlan;
  const [tab, setTab] = useState<PlannerTab>('stages');
  const checklistItems = useChecklist(plan.id);
  const doneCount = checklistItems.filter((item) => item.done).length;
  const { nightCount, withStopCount } = getNightCounts(plan.stages);

  return (
    <View style={styles.tabs}>
      <SegmentedControl
        label={t('planner.sections')}
        optionRole="tab"
        options={[
          { value: 'stages', label: t('planner.stagesTab') },
          {
            value: 'nights',
            label: appendProgress(t('planner.nightsTab'), withStopCount, nightCount),
          },
          {
            value: 'checklist',
            label: appendProgress(t('planner.checklistTab'), doneCount, checklistItems.length),
          },
        ]}
        value={tab}
        onChange={setTab}
      />
      {tab !== 'checklist' && <AltitudeBanner days={days} />}
      {tab === 'stages' && (
        <>
          <StageList {...listProps} scrollRef={scrollRef} />
          <PreparationList loadedPlan={listProps.loadedPlan} />
        </>
      )}
      {tab === 'nights' && <NightList {...listProps} />}
      {tab === 'checklist' && <ChecklistSection planId={plan.id} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { gap: spacing.md },
});
