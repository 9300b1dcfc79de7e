import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef } from 'react-native-reanimated';

import { SyncConflictBanner } from '@/components/account/sync-conflict-banner';
import { ElevationProfile } from '@/components/charts/elevation-profile';
import { MapSheetScreen } from '@/components/map/map-sheet-screen';
import {
  buildEndpointMarkers,
  buildNightMarkers,
  buildRouteMapLine,
  buildScrubMarkers,
} from '@/components/map/route-overlays';
import { PlannerFooter } from '@/components/planner/planner-footer';
import { PlannerHeader } from '@/components/planner/planner-header';
import { PlannerSheet } from '@/components/planner/planner-sheet';
import { PlannerTabs } from '@/components/planner/planner-tabs';
import { SettingChips } from '@/components/planner/settings/setting-chips';
import { useSuggest } from '@/components/planner/suggest/use-suggest';
import { usePlanEditor } from '@/components/planner/use-plan-editor';
import { usePlannerSheet } from '@/components/planner/use-planner-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { spacing } from '@/constants/theme';
import { getNightKms } from '@/lib/plan/itinerary';
import type { LoadedPlan } from '@/lib/plan/loaded-plan';

/** A share of the screen's height. */
export const PLANNER_SHEET_HEIGHT = 0.74;

interface PlannerOverviewProps {
  loadedPlan: LoadedPlan;
  /** Called after the plan is deleted. */
  onDelete: () => void;
}

export function PlannerOverview({ loadedPlan, onDelete }: PlannerOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { plan, planRoute, days } = loadedPlan;
  const { line } = planRoute;
  const { canUndo, undoEdit } = usePlanEditor(plan);
  const { sheets, openSheet, closeSheet } = usePlannerSheet();
  const { suggestion, runSuggest } = useSuggest(loadedPlan, openSheet);
  const [scrubKm, setScrubKm] = useState<number | null>(null);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();

  const nights = days.slice(0, -1);
  const nightKms = getNightKms(days);
  const nightNumbers = nights.map(({ dayNumber }) => dayNumber);
  const nightMarkers = buildNightMarkers(line, nightKms, nightNumbers).map((marker, index) => ({
    ...marker,
    onPress: () => openSheet({ kind: 'night', stageId: nights[index].stage.id }),
  }));

  return (
    <>
      <MapSheetScreen
        map={{
          routeId: planRoute.routeId,
          lines: [buildRouteMapLine(planRoute)],
          markers: [
            ...buildEndpointMarkers(line.points),
            ...nightMarkers,
            ...buildScrubMarkers(line, scrubKm),
          ],
          camera: { kind: 'fit', bbox: line.bbox },
        }}
        topRight={
          <>
            {canUndo && (
              <IconButton variant="glass" icon="undo" label={t('common.undo')} onPress={undoEdit} />
            )}
            <IconButton
              variant="glass"
              icon="dots-horizontal"
              label={t('planner.menu.open')}
              onPress={() => openSheet({ kind: 'menu' })}
            />
          </>
        }
        footer={<PlannerFooter loadedPlan={loadedPlan} onSuggest={runSuggest} />}
        middleHeight={PLANNER_SHEET_HEIGHT}
        scrollRef={scrollRef}
        contentStyle={{ gap: spacing.sm }}
      >
        <SyncConflictBanner planId={plan.id} />
        <PlannerHeader loadedPlan={loadedPlan} onRename={() => openSheet({ kind: 'rename' })} />
        {line.hasElevation && (
          <ElevationProfile
            line={line}
            nightKms={nightKms}
            variant="compact"
            onScrub={setScrubKm}
          />
        )}
        <SettingChips loadedPlan={loadedPlan} onOpenSheet={openSheet} />
        <PlannerTabs
          loadedPlan={loadedPlan}
          suggestion={suggestion}
          scrollRef={scrollRef}
          onOpenSheet={openSheet}
        />
      </MapSheetScreen>
      {sheets.map((sheet) => (
        <PlannerSheet
          key={sheet.id}
          request={sheet.request}
          loadedPlan={loadedPlan}
          isOpen={sheet.isOpen}
          onClose={() => closeSheet(sheet.id)}
          onOpenSheet={openSheet}
          onSuggest={runSuggest}
          onDelete={onDelete}
        />
      ))}
    </>
  );
}
