import { useTranslation } from 'react-i18next';

import type { MapHandle } from '@/components/map/map-types';
import { usePlanLabels } from '@/components/planner/use-plan-labels';
import type { StageDraftEditor } from '@/components/stage-editor/use-stage-draft';
import { clamp } from '@/lib/math';
import { getBoundaryRange } from '@/lib/plan/stage-edits';
import {
  BOUNDARIES,
  BOUNDARY_STEP,
  getBoundaryIndex,
  getBoundaryKm,
} from '@/lib/stage-editor/stage-draft';
import { useFormatter } from '@/stores/use-formatter';

const HANDLE_STYLES = {
  start: { icon: 'play', tone: 'text' },
  end: { icon: 'bed-outline', tone: 'primary' },
} as const;

/** Returns a handle for each end of the stage that can move. The plan's own ends cannot. */
export function useStageHandles(draft: StageDraftEditor): MapHandle[] {
  const { t } = useTranslation();
  const labels = usePlanLabels();
  const stepKm = useFormatter().convertToKm(BOUNDARY_STEP);
  const { plan, planRoute } = draft.loadedPlan;

  return BOUNDARIES.flatMap((boundary) => {
    const rangeKm = getBoundaryRange(plan, getBoundaryIndex(draft.stageIndex, boundary));
    if (!rangeKm) return [];

    const km = getBoundaryKm(plan.stages[draft.stageIndex], boundary);
    const handle: MapHandle = {
      ...HANDLE_STYLES[boundary],
      id: boundary,
      line: planRoute.line,
      km,
      rangeKm,
      accessibilityLabel: t(`stageEditor.${boundary}.name`),
      valueText: labels.formatWaymark(km),
      onDrag: (dragKm) => draft.dragBoundary(boundary, dragKm),
      onDrop: (dropKm, toleranceKm) => draft.dropBoundary(boundary, dropKm, toleranceKm),
      onStep: (direction) =>
        draft.setBoundaryKm(
          boundary,
          clamp(km + direction * stepKm, rangeKm.startKm, rangeKm.endKm),
        ),
    };
    return [handle];
  });
}
