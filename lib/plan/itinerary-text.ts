import type { TFunction } from 'i18next';

import type { Formatter } from '@/lib/format/formatter';
import { joinDetails } from '@/lib/format/join-details';
import { wrapLongitude } from '@/lib/geo/longitude';
import { getStopPoint, type ItineraryDay } from '@/lib/plan/itinerary';
import type { LoadedPlan } from '@/lib/plan/loaded-plan';
import { createPlanLabels, type DayHeading } from '@/lib/plan/plan-labels';

const COORDINATE_FRACTION_DIGITS = 4;

function formatHeading({ title, detail }: DayHeading): string {
  return joinDetails([title, detail]);
}

/**
 * Returns the plan as plain text for a contact at home, with each night's coordinates.
 * Booking references and notes are private, and are left out.
 */
export function formatItineraryText(
  { plan, route, planRoute, days }: LoadedPlan,
  t: TFunction,
  format: Formatter,
): string {
  const labels = createPlanLabels(t, format);

  function formatNight(day: ItineraryDay): string {
    const { lat, lon } = getStopPoint(planRoute.line, day);
    const { booking } = day.stage;
    return joinDetails([
      t('planner.text.sleep', { stop: day.toName ?? t('planner.text.undecided') }),
      booking && !day.bookingMismatch && t(`planner.night.${booking.status}`),
      [lat, wrapLongitude(lon)]
        .map((degrees) => degrees.toFixed(COORDINATE_FRACTION_DIGITS))
        .join(', '),
    ]);
  }

  const summary = joinDetails([
    plan.title !== route.name && route.name,
    labels.formatPlanSummary(plan),
  ]);
  const paragraphs = [[plan.title, summary]];
  for (const day of days) {
    paragraphs.push([
      formatHeading(labels.getDayHeading(day)),
      labels.formatStageTitle(day),
      labels.formatStageStats(day, planRoute),
      ...(day.isLastDay ? [] : [formatNight(day)]),
    ]);
    const count = day.stage.restDayCount;
    if (count > 0) {
      paragraphs.push([formatHeading(labels.getRestHeading(day)), t('planner.restDay', { count })]);
    }
  }
  paragraphs.push([t('planner.text.footer')]);
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}
