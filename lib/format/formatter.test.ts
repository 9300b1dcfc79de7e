import { describe, expect, it } from 'vitest';

import { createFormatter } from '@/lib/format/formatter';
import { i18n } from '@/lib/i18n/i18n';

const metric = createFormatter(i18n.getFixedT('en'), 'metric');
const imperial = createFormatter(i18n.getFixedT('en'), 'imperial');
const french = createFormatter(i18n.getFixedT('fr'), 'metric');

describe('measures', () => {
  it('formats 1,000 m as 3,281 ft', () => {
    expect(imperial.formatElevation(1000)).toBe('3,281\u00a0ft');
  });

  it.each([
    [839, '≈840\u00a0m'],
    [8989, '≈9,000\u00a0m'],
  ])('formats an approximate %d m as %s', (metres, expectedText) => {
    expect(metric.formatElevation(metres, { isApproximate: true })).toBe(expectedText);
  });

  it('formats 20 °C as 68 °F', () => {
    expect(imperial.formatTemperature(20)).toBe('68\u00a0°F');
  });

  it('never prints a negative zero', () => {
    expect(metric.formatTemperature(-0.2)).toBe('0\u00a0°C');
  });

  it.each([
    [16.44, '16.4\u00a0km'],
    [20, '20\u00a0km'],
    [118.4, '118\u00a0km'],
  ])('formats %d km as %s', (km, expectedText) => {
    expect(metric.formatDistance(km)).toBe(expectedText);
  });

  it('uses a decimal comma in French', () => {
    expect(french.formatDistance(16.4)).toBe('16,4\u00a0km');
  });

  it.each([
    [148, '150\u00a0m'],
    [997, '1\u00a0km'],
    [1840, '1.8\u00a0km'],
  ])('formats a short distance of %d m as %s', (metres, expectedText) => {
    expect(metric.formatShortDistance(metres)).toBe(expectedText);
  });

  it.each([
    [2700, '45\u00a0min'],
    [3599, '1\u00a0h'],
    [21_900, '6\u00a0h\u00a005'],
  ])('formats %d s as %s', (seconds, expectedText) => {
    expect(metric.formatDuration(seconds)).toBe(expectedText);
  });

  it('translates file size units', () => {
    expect(french.formatFileSize(1_250_000_000)).toBe('1,3\u00a0Go');
  });
});

describe('dates', () => {
  it.each([
    ['2027-08-09', '2027-08-15', '9–15 Aug'],
    ['2027-08-29', '2027-09-03', '29 Aug – 3 Sep'],
    ['2027-08-09', '2027-08-09', '9 Aug'],
  ])('formats %s to %s as %s', (startDate, endDate, expectedText) => {
    expect(metric.formatDateRange(startDate, endDate)).toBe(expectedText);
  });

  it.each([
    [[7], 'Jul'],
    [[9, 7, 8], 'Jul–Sep'],
    [[1, 2, 3, 11, 12], 'Nov–Mar'],
    [[3, 4, 5, 10, 11], 'Mar–May, Oct–Nov'],
    [[1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12], 'Jan–Dec'],
  ])('formats months %j as %s', (months, expectedText) => {
    expect(metric.formatMonthRanges(months)).toBe(expectedText);
  });

  it('translates day names', () => {
    expect(french.formatDay('2027-08-11')).toBe('mer. 11 août');
  });
});

it('translates country names', () => {
  expect(french.formatCountry('SE')).toBe('Suède');
});
