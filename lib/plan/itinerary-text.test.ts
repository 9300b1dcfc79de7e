import { expect, it } from 'vitest';

import { buildBooking, buildLoadedPlan } from '@/__tests__/support/plan-factories';
import {
  ANTIMERIDIAN_ROUTE_OPTIONS,
  buildLoadedRoute,
  type RouteOptions,
} from '@/__tests__/support/route-factories';
import { createFormatter } from '@/lib/format/formatter';
import { i18n } from '@/lib/i18n/i18n';
import { formatItineraryText } from '@/lib/plan/itinerary-text';

function formatText(routeOptions: RouteOptions = {}) {
  const loadedPlan = buildLoadedPlan({
    route: buildLoadedRoute({ stageEndKms: [15, 25], ...routeOptions }),
    title: 'August trip',
    startDate: '2027-08-09',
    stageOverrides: {
      0: { booking: buildBooking({ nightCount: 2 }), note: 'Door code 1234', restDayCount: 1 },
    },
  });
  const text = formatItineraryText(loadedPlan, i18n.t, createFormatter(i18n.t, 'metric'));
  return text.replaceAll('\u00a0', ' ');
}

it('lists each day and night without references or notes', () => {
  expect(formatText()).toBe(`August trip
North Ridge Trail · 9–11 Aug · 3 days · 25 km

Day 1 · Mon 9 Aug
Start → Hut 15
15 km · ↑ 600 m · ↓ 0 m · 4 h 30
Night: Hut 15 · Booked · 46.1349, 8.0000

Day 2 · Tue 10 Aug
Rest day

Day 3 · Wed 11 Aug
Hut 15 → Finish
10 km · ↑ 400 m · ↓ 0 m · 3 h

Times are walking estimates without breaks. Planned with Hutline.`);
});

it('marks the ascent of an outline as approximate', () => {
  expect(formatText({ lineToleranceM: 800 })).toContain('15 km · ↑ ≈600 m');
});

it('says that the ascent of a line without elevation is unknown', () => {
  expect(formatText({ getAltitudeM: () => null })).toContain('15 km · ascent unknown · 3 h 45');
});

it('gives a night beyond the antimeridian a longitude within ±180', () => {
  expect(formatText(ANTIMERIDIAN_ROUTE_OPTIONS)).toContain('-16.8000, -179.9900');
});
