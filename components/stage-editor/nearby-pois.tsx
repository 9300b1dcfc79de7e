import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StopRow } from '@/components/planner/stop-row';
import { usePlanLabels } from '@/components/planner/use-plan-labels';
import { PoiFilterChips } from '@/components/stage-editor/poi-filter-chips';
import type { StageDraftEditor } from '@/components/stage-editor/use-stage-draft';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { PagedListGroup } from '@/components/ui/paged-list-group';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import { MAX_DETOUR_M } from '@/lib/plan/plan-pois';
import { findStagePois, type StagePoi } from '@/lib/plan/stage-pois';
import { listPoiFilters, selectStagePois, type PoiFilter } from '@/lib/stage-editor/poi-filters';
import { getBoundaryIndex } from '@/lib/stage-editor/stage-draft';
import { useFormatter } from '@/stores/use-formatter';

const INITIAL_ROW_COUNT = 8;

/** The POIs around the active end of the stage. Picking one moves that end there. */
export function NearbyPois({ draft }: { draft: StageDraftEditor }): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const labels = usePlanLabels();
  const [chosenFilter, setChosenFilter] = useState<PoiFilter>('overnight');
  const { stageIndex, activeBoundary } = draft;
  const { plan, planRoute, days } = draft.loadedPlan;

  const boundaryIndex = Math.max(0, getBoundaryIndex(stageIndex, activeBoundary));
  const stagePois = findStagePois(planRoute, plan, boundaryIndex);
  const filters = listPoiFilters(stagePois);
  const filter = filters.includes(chosenFilter) ? chosenFilter : filters[0];
  const otherBoundary = activeBoundary === 'end' ? 'start' : 'end';
  const switchAction = {
    label: t(`stageEditor.${otherBoundary}.show`),
    onPress: () => draft.activateBoundary(otherBoundary),
  };

  function renderRow(stagePoi: StagePoi): ReactElement {
    const { poi, distanceChangeKm, isSelected, canBeOvernightStop } = stagePoi;
    const waymark = labels.formatWaymark(poi.routeKm);
    if (!canBeOvernightStop) return <StopRow key={poi.id} stagePoi={stagePoi} position={waymark} />;

    // At the start, distanceChangeKm describes the day before.
    const changeKm = activeBoundary === 'end' ? distanceChangeKm : -distanceChangeKm;
    return (
      <StopRow
        key={poi.id}
        stagePoi={stagePoi}
        position={labels.formatDistanceChange(changeKm) ?? waymark}
        isChecked={isSelected}
        onPress={() => draft.pickPoi(poi)}
      />
    );
  }

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t(
          days.length > 1 ? `stageEditor.${activeBoundary}.nearby` : 'stageEditor.alongRoute',
        )}
        action={stageIndex > 0 && !days[stageIndex].isLastDay ? switchAction : undefined}
      />
      {filters.length > 1 && (
        <PoiFilterChips filters={filters} selectedFilter={filter} onSelect={setChosenFilter} />
      )}
      {stagePois.length > 0 ? (
        <PagedListGroup
          items={selectStagePois(stagePois, filter, draft.listOriginKm)}
          initialCount={INITIAL_ROW_COUNT}
          renderItem={renderRow}
        />
      ) : (
        <Card>
          <AppText color="textMuted">
            {t('stageEditor.noPois', { distance: format.formatShortDistance(MAX_DETOUR_M) })}
          </AppText>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
