import type { LiveState } from '@/components/navigate/use-live-state';
import { computeGuidance, type Guidance } from '@/lib/navigation/guidance';
import {
  getNoticeBeforeStart,
  getNoticeWhileRecording,
  type NavigationNotice,
} from '@/lib/navigation/navigation-notice';
import type { LoadedPlan } from '@/lib/plan/loaded-plan';
import { usePreferences } from '@/stores/use-preferences';

export interface GuidedPlan {
  loadedPlan: LoadedPlan;
  guidance: Guidance;
}

/** Before Start, the guidance is that of the whole chosen day. */
export function useGuidedPlan(
  loadedPlan: LoadedPlan | null,
  stageIndex: number,
  { recording, nowMs }: LiveState,
): GuidedPlan | null {
  const { fitness } = usePreferences();
  if (loadedPlan === null) return null;

  const recorder = recording?.sequence.state;
  const guidance = computeGuidance(
    { ...loadedPlan, stageIndex },
    {
      routeKm: recorder?.progress.routeKm ?? loadedPlan.days.at(stageIndex)?.stage.startKm ?? 0,
      position: recorder?.track.lastNode?.point ?? null,
      fitness,
      nowMs,
    },
  );
  return { loadedPlan, guidance };
}

export function selectNotice(
  guidedPlan: GuidedPlan | null,
  { recording, position, nowMs }: LiveState,
): NavigationNotice | null {
  const route = guidedPlan && {
    planRoute: guidedPlan.loadedPlan.planRoute,
    guidance: guidedPlan.guidance,
  };
  if (recording === null)
    return route && position && getNoticeBeforeStart(route.planRoute, position);
  if (recording.status === 'recording') return getNoticeWhileRecording(recording, route, nowMs);
  return recording.status === 'stopped' ? null : { kind: recording.status };
}
