import type { MapLine, MapMarker } from '@/components/map/map-types';
import { buildPoiMarkers, buildStageLines, buildTrackLines } from '@/components/map/route-overlays';
import type { GuidedPlan } from '@/components/navigate/use-guided-plan';
import { usePlanLabels } from '@/components/planner/use-plan-labels';
import { POI_STYLES } from '@/components/ui/poi-style';
import { getTrackPoints, type LiveTrack } from '@/lib/activity/live-track';
import { getBbox, type Bbox } from '@/lib/geo/geo-point';
import { sliceLine } from '@/lib/geo/line-queries';
import { getStopPoint, type ItineraryDay } from '@/lib/plan/itinerary';
import { findPoisInRange } from '@/lib/plan/plan-pois';
import type { PlanRoute } from '@/lib/plan/plan-route';

export interface MapOverlays {
  lines: MapLine[];
  markers: MapMarker[];
  /** Frames the day, or without a plan the track. */
  bbox: Bbox | null;
}

function buildDayMarkers(planRoute: PlanRoute, day: ItineraryDay, stopName: string): MapMarker[] {
  const { overnightPoi, stage, isLastDay } = day;
  const { lat, lon } = getStopPoint(planRoute.line, day);
  const icon = overnightPoi && !isLastDay ? POI_STYLES[overnightPoi.type].icon : 'flag-checkered';
  const otherPois = findPoisInRange(planRoute, stage).filter((poi) => poi !== overnightPoi);
  return [
    { id: 'stop', lat, lon, icon, tone: 'primary', size: 'large', accessibilityLabel: stopName },
    ...buildPoiMarkers(otherPois),
  ];
}

function getDayBbox({ line }: PlanRoute, { stage, overnightPoi }: ItineraryDay): Bbox {
  const { points } = sliceLine(line, stage.startKm, stage.endKm);
  return getBbox(points.concat(overnightPoi ?? []));
}

function buildTrackOverlays(track: LiveTrack | undefined): Omit<MapOverlays, 'markers'> {
  const points = track ? getTrackPoints(track) : [];
  return {
    lines: buildTrackLines(points, 'track'),
    bbox: points.length > 0 ? getBbox(points) : null,
  };
}

/** Highlights what is left of the day; the part walked and the other days are muted. */
export function useMapOverlays(
  guidedPlan: GuidedPlan | null,
  track: LiveTrack | undefined,
): MapOverlays {
  const labels = usePlanLabels();
  const trackOverlays = buildTrackOverlays(track);
  if (guidedPlan === null) return { ...trackOverlays, markers: [] };

  const { planRoute } = guidedPlan.loadedPlan;
  const { day, routeKm } = guidedPlan.guidance;
  const { endKm } = day.stage;
  const routeLines = buildStageLines(planRoute, { startKm: Math.min(routeKm, endKm), endKm });
  return {
    lines: [...routeLines, ...trackOverlays.lines],
    markers: buildDayMarkers(planRoute, day, labels.formatStopName(day)),
    bbox: getDayBbox(planRoute, day),
  };
}
