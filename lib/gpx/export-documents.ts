import type { PoiType, TrackPoint } from '@/lib/api/generated/types.gen';
import { sliceLine } from '@/lib/geo/line-queries';
import type { GpxDocument, GpxLine, GpxWaypoint } from '@/lib/gpx/gpx-types';
import { getStopPoint, type ItineraryDay } from '@/lib/plan/itinerary';
import type { LoadedPlan } from '@/lib/plan/loaded-plan';
import type { PlanRoute } from '@/lib/plan/plan-route';

/** Garmin's symbol names, which most GPS devices and apps recognize. */
const POI_SYMBOLS: Record<PoiType, string> = {
  hut: 'Lodge',
  lodging: 'Lodging',
  camp: 'Campground',
  water: 'Drinking Water',
  shelter: 'Building',
  shop: 'Convenience Store',
  transport: 'Ground Transportation',
  viewpoint: 'Scenic Area',
};

export interface PlanGpxLabels {
  getDayLabel(dayNumber: number): string;
  /** For a night whose stop has no name. */
  getNightLabel(dayNumber: number): string;
}

/**
 * Builds a track per day and a waypoint per night. An outline is not a path, so it yields no
 * tracks, and only the nights at a POI, whose position is known.
 */
export function buildPlanGpx(
  { plan, planRoute, days }: LoadedPlan,
  labels: PlanGpxLabels,
): GpxDocument {
  const isOutline = planRoute.lineToleranceM > 0;
  const nights = days.filter((day) => !day.isLastDay && (day.overnightPoi !== null || !isOutline));
  return {
    name: plan.title,
    lines: isOutline ? [] : days.map((day) => buildDayLine(planRoute, day, labels)),
    waypoints: nights.map((day) => buildNightWaypoint(planRoute, day, labels)),
  };
}

export function buildActivityGpx(name: string, points: TrackPoint[]): GpxDocument {
  return { name, lines: [{ name, points }], waypoints: [] };
}

function buildDayLine({ line }: PlanRoute, day: ItineraryDay, labels: PlanGpxLabels): GpxLine {
  const { points } = sliceLine(line, day.stage.startKm, day.stage.endKm);
  const dayLabel = labels.getDayLabel(day.dayNumber);
  return {
    name: day.toName ? `${dayLabel} - ${day.toName}` : dayLabel,
    points: points.map(({ lat, lon, altM }) => ({ lat, lon, altM, t: null, segmentIndex: 0 })),
  };
}

function buildNightWaypoint(
  { line }: PlanRoute,
  day: ItineraryDay,
  labels: PlanGpxLabels,
): GpxWaypoint {
  const poi = day.overnightPoi;
  const { lat, lon, altM } = getStopPoint(line, day);
  return {
    lat,
    lon,
    altM,
    name: day.toName ?? labels.getNightLabel(day.dayNumber),
    description: null,
    symbol: poi && POI_SYMBOLS[poi.type],
    type: poi && poi.type,
  };
}
