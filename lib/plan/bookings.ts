import type { Booking, PlanData, PlanStage } from '@/lib/api/generated/types.gen';
import { getStageDates } from '@/lib/plan/plan-dates';

export type BookingMismatch = 'stop' | 'date' | 'nightCount';

function isBookedStop(booking: Booking, stage: PlanStage): boolean {
  if (booking.poiId !== null) return booking.poiId === stage.overnightPoiId;
  return stage.overnightPoiId === null && booking.stopName === (stage.customStopName ?? '');
}

/** Compares a night's booking with its present stop, `date` and rest days, in that order. */
export function getBookingMismatch(stage: PlanStage, date: string | null): BookingMismatch | null {
  const { booking } = stage;
  if (booking === null) return null;
  if (!isBookedStop(booking, stage)) return 'stop';
  if (booking.date !== null && booking.date !== date) return 'date';
  return booking.nightCount === stage.restDayCount + 1 ? null : 'nightCount';
}

function listMatchingBookings(plan: PlanData): Booking[] {
  const dates = getStageDates(plan);
  return plan.stages.flatMap((stage, index) =>
    stage.booking && getBookingMismatch(stage, dates[index]) === null ? [stage.booking] : [],
  );
}

function getBookingKey(booking: Booking | null): string | null {
  return booking && JSON.stringify([booking.date, booking.poiId, booking.stopName]);
}

/** Returns the bookings that an edit kept but whose night it moved to another stop or date. */
export function findDisplacedBookings(previousPlan: PlanData, nextPlan: PlanData): Booking[] {
  const keptKeys = new Set(nextPlan.stages.map((stage) => getBookingKey(stage.booking)));
  const matchingKeys = new Set(listMatchingBookings(nextPlan).map(getBookingKey));
  return listMatchingBookings(previousPlan).filter((booking) => {
    const key = getBookingKey(booking);
    return keptKeys.has(key) && !matchingKeys.has(key);
  });
}
