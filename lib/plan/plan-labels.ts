import type { TFunction } from 'i18next';

import type { Booking, PlanData, Poi } from '@/lib/api/generated/types.gen';
import { addDays } from '@/lib/calendar-date';
import { isAscentApproximate, type AscentPrecision } from '@/lib/catalog/ascent-precision';
import { MONTHS } from '@/lib/catalog/route-traits';
import type { Formatter } from '@/lib/format/formatter';
import { joinUnbreakableDetails } from '@/lib/format/join-details';
import type { EditRefusal } from '@/lib/plan/edit-result';
import type { ItineraryDay, StageStats } from '@/lib/plan/itinerary';
import { getEndDate, getTotalDayCount } from '@/lib/plan/plan-dates';
import { MAX_STAGE_COUNT, MIN_STAGE_KM } from '@/lib/plan/plan-limits';
import type { PlanRoute } from '@/lib/plan/plan-route';

type LineQuality = Pick<PlanRoute, 'line'> & AscentPrecision;

export interface DayHeading {
  title: string;
  /** The dates, if the plan has a start date. */
  detail?: string;
}

/** The phrases that the planner's screens and the shared itinerary have in common. */
export interface PlanLabels {
  /** "km 42.5", the name of a point that has no other. */
  formatWaymark(km: number): string;
  formatStopName(day: ItineraryDay): string;
  /** "Larch Hut → Blue Tarn" */
  formatStageTitle(day: ItineraryDay): string;
  /** "↑ 1,120 m"; "↑ ≈1,120 m" on an outline; "ascent unknown" without elevation. */
  formatAscent(ascentM: number, quality: LineQuality): string;
  /** "16.4 km · ↑ 1,120 m · ↓ 240 m · 6 h 15" */
  formatStageStats(stats: StageStats, quality: LineQuality): string;
  /** "300 m off the route"; null when the detour is negligible. */
  formatDetour(detourM: number): string | null;
  /** "open Jun–Sep", "open all year", "opening not listed" */
  formatSeason(poi: Poi): string;
  /** "4.2 km shorter"; null when the difference is negligible. */
  formatDistanceChange(changeKm: number): string | null;
  /** "Larch Hut on Tue 10 Aug, 2 nights" */
  formatBooking(booking: Booking): string;
  /** "9–15 Aug"; null without a start date. */
  formatPlanDates(plan: PlanData): string | null;
  /** "9–15 Aug · 7 days · 118 km" */
  formatPlanSummary(plan: PlanData): string;
  /** "Closed in Oct" */
  formatClosure(month: number): string;
  formatRefusal(reason: EditRefusal): string;
  getDayHeading(day: ItineraryDay): DayHeading;
  /** For the rest days that follow `day`. */
  getRestHeading(day: ItineraryDay): DayHeading;
  /** For the night of `day` and those of its rest days. */
  getNightHeading(day: ItineraryDay): DayHeading;
}

const NEGLIGIBLE_DISTANCE_M = 50;

export function createPlanLabels(t: TFunction, format: Formatter): PlanLabels {
  function formatWaymark(km: number): string {
    const value = format.formatNumber(format.convertFromKm(km), 1);
    return t('planner.waymark', { unit: format.distanceUnit, value });
  }

  function formatStopName({ toName, isLastDay, stage }: ItineraryDay): string {
    return toName ?? (isLastDay ? t('planner.finish') : formatWaymark(stage.endKm));
  }

  function formatElevationChange(arrow: string, metres: number, quality: LineQuality): string {
    return `${arrow} ${format.formatElevation(metres, { isApproximate: isAscentApproximate(quality) })}`;
  }

  function formatAscent(ascentM: number, quality: LineQuality): string {
    if (!quality.line.hasElevation) return t('planner.unknownAscent');
    return formatElevationChange('↑', ascentM, quality);
  }

  /** Formats the dates from `firstOffset` days after `day` to the last of its rest days. */
  function formatStayDates({ date, stage }: ItineraryDay, firstOffset: number): string | undefined {
    if (date === null) return undefined;
    const firstDate = addDays(date, firstOffset);
    if (firstOffset === stage.restDayCount) return format.formatDay(firstDate);
    return format.formatDateRange(firstDate, addDays(date, stage.restDayCount));
  }

  function formatPlanDates(plan: PlanData): string | null {
    const endDate = getEndDate(plan);
    return plan.startDate && endDate && format.formatDateRange(plan.startDate, endDate);
  }

  return {
    formatPlanDates,
    formatWaymark,
    formatStopName,
    formatAscent,

    formatStageTitle(day) {
      const { fromName, stageIndex, stage } = day;
      const unnamedStart = stageIndex === 0 ? t('planner.start') : formatWaymark(stage.startKm);
      return `${fromName ?? unnamedStart} → ${formatStopName(day)}`;
    },

    formatStageStats(stats, quality) {
      const details = [
        format.formatDistance(stats.distanceKm),
        formatAscent(stats.ascentM, quality),
        quality.line.hasElevation ? formatElevationChange('↓', stats.descentM, quality) : '',
        format.formatDuration(stats.walkingSec),
      ];
      return joinUnbreakableDetails(details);
    },

    formatDetour(detourM) {
      if (detourM < NEGLIGIBLE_DISTANCE_M) return null;
      return t('planner.offRoute', { distance: format.formatShortDistance(detourM) });
    },

    formatSeason({ seasonOpen }) {
      if (seasonOpen.length === 0) return t('planner.unknownOpening');
      if (seasonOpen.length === MONTHS.length) return t('planner.openAllYear');
      return t('planner.openMonths', { months: format.formatMonthRanges(seasonOpen) });
    },

    formatDistanceChange(changeKm) {
      if (Math.abs(changeKm) * 1000 < NEGLIGIBLE_DISTANCE_M) return null;
      const distance = format.formatShortDistance(Math.abs(changeKm) * 1000);
      return t(changeKm > 0 ? 'planner.night.longer' : 'planner.night.shorter', { distance });
    },

    formatBooking({ stopName, date, nightCount }) {
      const stop = stopName || t('planner.night.unnamedStop');
      const nights = t('planner.night.count', { count: nightCount });
      if (date === null) return `${stop}, ${nights}`;
      return t('planner.night.bookingOnDate', { stop, date: format.formatDay(date), nights });
    },

    formatPlanSummary: (plan) =>
      joinUnbreakableDetails([
        formatPlanDates(plan) ?? '',
        t('common.dayCount', { count: getTotalDayCount(plan) }),
        format.formatDistance(plan.sectionDistanceKm),
      ]),

    formatClosure: (month) =>
      t('planner.night.closedIn', { month: format.formatMonthRanges([month]) }),

    formatRefusal: (reason) =>
      t(`planner.refusal.${reason}`, {
        distance: format.formatDistance(MIN_STAGE_KM),
        maxDays: MAX_STAGE_COUNT,
      }),

    getDayHeading: ({ dayNumber, date }) => ({
      title: t('common.dayNumber', { number: dayNumber }),
      detail: date === null ? undefined : format.formatDay(date),
    }),

    getRestHeading(day) {
      const first = day.dayNumber + 1;
      const last = day.dayNumber + day.stage.restDayCount;
      const title =
        first === last
          ? t('common.dayNumber', { number: first })
          : t('planner.dayRange', { first, last });
      return { title, detail: formatStayDates(day, 1) };
    },

    getNightHeading(day) {
      const first = day.dayNumber;
      const last = first + day.stage.restDayCount;
      const title =
        first === last
          ? t('planner.night.title', { number: first })
          : t('planner.night.range', { first, last });
      return { title, detail: formatStayDates(day, 0) };
    },
  };
}
