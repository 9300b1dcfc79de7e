import type { Fitness, PlanData, PlanStage, Poi } from '@/lib/api/generated/types.gen';
import type { GeoPoint } from '@/lib/geo/geo-point';
import {
  getAltitudeAtKm,
  getElevationChange,
  getPointAtKm,
  type KmRange,
} from '@/lib/geo/line-queries';
import type { RouteLine } from '@/lib/geo/route-line';
import { getBookingMismatch, type BookingMismatch } from '@/lib/plan/bookings';
import { getDayOffsets, getStageDates, getStayMonths } from '@/lib/plan/plan-dates';
import { findNearestPoi, findPoisInRange, getOpening } from '@/lib/plan/plan-pois';
import type { PlanRoute } from '@/lib/plan/plan-route';
import { findRapidAscents } from '@/lib/plan/sleeping-altitude';
import {
  getLimitWarnings,
  getLongestWaterGapKm,
  type LimitWarning,
} from '@/lib/plan/stage-warnings';
import { estimateWalkingSec, type WalkingEffort } from '@/lib/plan/walking-time';

export interface StageStats extends WalkingEffort {
  walkingSec: number;
}

/** A walking day. Its rest days are `stage.restDayCount`. */
export interface ItineraryDay extends StageStats {
  stage: PlanStage;
  stageIndex: number;
  /** Counts from 1 and includes earlier rest days. */
  dayNumber: number;
  date: string | null;
  isLastDay: boolean;
  fromName: string | null;
  toName: string | null;
  startPoi: Poi | null;
  /** On the last day, the POI at the finish. */
  overnightPoi: Poi | null;
  limitWarnings: LimitWarning[];
  longestWaterGapKm: number;
  /** The month (1–12) of the stay in which the overnight stop is closed. */
  closedMonth: number | null;
  /** The night's altitude, when it is too high too soon. */
  riskyAltitudeM: number | null;
  bookingMismatch: BookingMismatch | null;
}

/** A POI this close to the plan's start or finish gives it its name. */
const TERMINUS_RADIUS_KM = 0.3;

export function computeStageStats(line: RouteLine, range: KmRange, fitness: Fitness): StageStats {
  const effort = {
    distanceKm: range.endKm - range.startKm,
    ...getElevationChange(line, range.startKm, range.endKm),
  };
  return { ...effort, walkingSec: estimateWalkingSec(effort, fitness) };
}

function findTerminusPoi(planRoute: PlanRoute, km: number): Poi | null {
  const range = { startKm: km - TERMINUS_RADIUS_KM, endKm: km + TERMINUS_RADIUS_KM };
  return findNearestPoi(findPoisInRange(planRoute, range), km);
}

function findClosedMonth(poi: Poi | null, date: string | null, stage: PlanStage): number | null {
  if (poi === null) return null;
  const months = getStayMonths(date, stage.restDayCount);
  return months.find((month) => getOpening(poi, [month]) === 'closed') ?? null;
}

/** Reads the stages from `planRoute`, and the start and daily limit from `plan`. */
export function buildItinerary(
  planRoute: PlanRoute,
  plan: PlanData,
  fitness: Fitness,
): ItineraryDay[] {
  const { line, stages } = planRoute;
  const poisById = new Map<string | null, Poi>(planRoute.pois.map((poi) => [poi.id, poi]));
  const dayOffsets = getDayOffsets(stages);
  const dates = getStageDates({ startDate: plan.startDate, stages });
  const firstPoi = poisById.get(plan.startPoiId) ?? findTerminusPoi(planRoute, 0);
  const finishPoi = planRoute.isLoop ? firstPoi : findTerminusPoi(planRoute, line.distanceKm);
  const nights = stages.slice(0, -1).map(({ overnightPoiId, endKm, restDayCount }) => ({
    altM: poisById.get(overnightPoiId)?.altM ?? getAltitudeAtKm(line, endKm),
    restDayCount,
  }));
  const rapidAscents = findRapidAscents(nights);

  const days: ItineraryDay[] = [];
  stages.forEach((stage, stageIndex) => {
    const previousDay: ItineraryDay | undefined = days[stageIndex - 1];
    const isLastDay = stageIndex === stages.length - 1;
    const overnightPoi = poisById.get(stage.overnightPoiId) ?? (isLastDay ? finishPoi : null);
    const date = dates[stageIndex];
    const stats = computeStageStats(line, stage, fitness);
    days.push({
      ...stats,
      stage,
      stageIndex,
      dayNumber: dayOffsets[stageIndex] + 1,
      date,
      isLastDay,
      fromName: previousDay ? previousDay.toName : (firstPoi?.name ?? null),
      toName: stage.customStopName ?? overnightPoi?.name ?? null,
      startPoi: previousDay ? previousDay.overnightPoi : firstPoi,
      overnightPoi,
      limitWarnings: getLimitWarnings(stats, plan.maxDailyKm),
      longestWaterGapKm: getLongestWaterGapKm(planRoute, stage),
      closedMonth: isLastDay ? null : findClosedMonth(overnightPoi, date, stage),
      riskyAltitudeM: rapidAscents[stageIndex] ? nights[stageIndex].altM : null,
      bookingMismatch: getBookingMismatch(stage, date),
    });
  });
  return days;
}

/** The last day has a night only while it holds a booking or note, such as a removed night's. */
export function hasNight({ isLastDay, stage }: ItineraryDay): boolean {
  return !isLastDay || stage.booking !== null || stage.note !== '';
}

export function getNightKms(days: readonly ItineraryDay[]): number[] {
  return days.slice(0, -1).map(({ stage }) => stage.endKm);
}

/** Returns the day's overnight POI, or else the point of `line` at which its stage ends. */
export function getStopPoint(line: RouteLine, { overnightPoi, stage }: ItineraryDay): GeoPoint {
  return overnightPoi ?? getPointAtKm(line, stage.endKm);
}
