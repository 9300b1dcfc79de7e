import dayjs from 'dayjs';

// A calendar date is a YYYY-MM-DD string. It is read and written in local time only, because a
// conversion through UTC moves it by a day in some time zones. The strings sort chronologically.

export function toCalendarDate(time: Date | number | string): string {
  return dayjs(time).format('YYYY-MM-DD');
}

/** Returns local noon, which exists on every date, including those with a clock change. */
export function toLocalDate(calendarDate: string): Date {
  return dayjs(calendarDate).hour(12).toDate();
}

export function addDays(calendarDate: string, dayCount: number): string {
  return toCalendarDate(dayjs(toLocalDate(calendarDate)).add(dayCount, 'day').toDate());
}

/** Negative if `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return dayjs(toLocalDate(endDate)).diff(toLocalDate(startDate), 'day');
}

/** Returns 1–12. */
export function getMonth(calendarDate: string): number {
  return Number(calendarDate.slice(5, 7));
}
