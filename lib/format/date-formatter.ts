import 'dayjs/locale/fr';

import dayjs, { type Dayjs } from 'dayjs';

import type { Language } from '@/lib/i18n/i18n';

/** A calendar date (YYYY-MM-DD), an ISO date-time or epoch milliseconds. */
type DateInput = string | number;
type MonthStyle = 'long' | 'short' | 'narrow';

export interface DateFormatter {
  /** "Wed 11 Aug" */
  formatDay(date: DateInput): string;
  /** "11 Aug 2027" */
  formatDate(date: DateInput): string;
  /** "9–15 Aug", "29 Aug – 3 Sep" */
  formatDateRange(startDate: DateInput, endDate: DateInput): string;
  /** "15:40", in the device's time zone. */
  formatTime(time: DateInput): string;
  /** "Mon 9 Aug · 08:12–15:31", with both days if they differ. */
  formatTimeRange(startTime: DateInput, endTime: DateInput): string;
  /** "August 2027" */
  formatMonthAndYear(date: DateInput): string;
  /** `month` is 1–12. The result is capitalized, for use as a label. */
  formatMonth(month: number, style?: MonthStyle): string;
  /** "Jul–Sep", "Nov–Mar", "Mar–May, Oct–Nov" */
  formatMonthRanges(months: readonly number[]): string;
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns the first and last month of each consecutive run. A run may span the new year. */
function findMonthRanges(months: readonly number[]): [number, number][] {
  const monthSet = new Set(months);
  if (monthSet.size === 12) return [[1, 12]];
  return [...monthSet]
    .filter((month) => !monthSet.has(month === 1 ? 12 : month - 1))
    .sort((first, second) => first - second)
    .map((firstMonth) => {
      let lastMonth = firstMonth;
      while (monthSet.has((lastMonth % 12) + 1)) lastMonth = (lastMonth % 12) + 1;
      return [firstMonth, lastMonth];
    });
}

export function createDateFormatter(language: Language): DateFormatter {
  // Day.js parses a calendar date as local midnight, so it never shifts with the time zone.
  function parseDate(date: DateInput): Dayjs {
    return dayjs(date).locale(language);
  }

  function getMonthName(month: number, pattern: string): string {
    return parseDate('2000-01-01')
      .month(month - 1)
      .format(pattern);
  }

  return {
    formatDay: (date) => parseDate(date).format('ddd D MMM'),
    formatDate: (date) => parseDate(date).format('D MMM YYYY'),
    formatTime: (time) => parseDate(time).format('HH:mm'),
    formatMonthAndYear: (date) => capitalizeText(parseDate(date).format('MMMM YYYY')),

    formatDateRange(startDate, endDate) {
      const start = parseDate(startDate);
      const end = parseDate(endDate);
      if (start.isSame(end, 'day')) return end.format('D MMM');
      if (start.isSame(end, 'month')) return `${start.format('D')}–${end.format('D MMM')}`;
      return `${start.format('D MMM')} – ${end.format('D MMM')}`;
    },

    formatTimeRange(startTime, endTime) {
      const start = parseDate(startTime);
      const end = parseDate(endTime);
      const pattern = 'ddd D MMM · HH:mm';
      if (start.isSame(end, 'day')) return `${start.format(pattern)}–${end.format('HH:mm')}`;
      return `${start.format(pattern)} – ${end.format(pattern)}`;
    },

    formatMonth(month, style = 'long') {
      const name = capitalizeText(getMonthName(month, style === 'long' ? 'MMMM' : 'MMM'));
      return style === 'narrow' ? name.charAt(0) : name;
    },

    formatMonthRanges: (months) =>
      findMonthRanges(months)
        .map((range) => [...new Set(range)].map((month) => getMonthName(month, 'MMM')).join('–'))
        .join(', '),
  };
}
