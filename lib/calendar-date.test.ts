import { afterEach, expect, it, vi } from 'vitest';

import { addDays, countDaysBetween, toCalendarDate } from '@/lib/calendar-date';
import { createDateFormatter } from '@/lib/format/date-formatter';

afterEach(() => vi.unstubAllEnvs());

it('shows a date picked in Asia/Kolkata as the same date in America/Denver', () => {
  vi.stubEnv('TZ', 'Asia/Kolkata');
  const pickedDate = toCalendarDate(new Date(2027, 9, 30, 0, 15));
  vi.stubEnv('TZ', 'America/Denver');
  expect(createDateFormatter('en').formatDay(pickedDate)).toBe('Sat 30 Oct');
});

it('adds days across a clock change', () => {
  vi.stubEnv('TZ', 'Europe/Paris');
  expect(addDays('2027-10-30', 2)).toBe('2027-11-01');
});

it('counts days across a clock change at midnight', () => {
  vi.stubEnv('TZ', 'America/Santiago');
  expect(countDaysBetween('2027-09-05', '2027-09-07')).toBe(2);
});
