import type { TFunction } from 'i18next';

import type { Route } from '@/lib/api/generated/types.gen';
import { isAscentApproximate, type AscentPrecision } from '@/lib/catalog/ascent-precision';
import { type DayRange, MONTHS, REMOTENESS_LEVELS } from '@/lib/catalog/route-traits';
import type { Formatter } from '@/lib/format/formatter';
import { joinDetails } from '@/lib/format/join-details';
import { UNKNOWN_MEASURE, type Measure } from '@/lib/format/measure-formatter';

export function formatDayRange(t: TFunction, { minDays, maxDays }: DayRange): string {
  if (minDays === maxDays) return t('common.dayCount', { count: minDays });
  return t('onboarding.dayRange', { minDays, maxDays });
}

export function formatSeason(t: TFunction, format: Formatter, months: readonly number[]): string {
  return months.length === MONTHS.length ? t('route.allYear') : format.formatMonthRanges(months);
}

export function formatRemoteness(t: TFunction, remoteness: number): string {
  return t(`onboarding.remotenessLevels.level${REMOTENESS_LEVELS[remoteness - 1]}`);
}

export function formatLocation(format: Formatter, { region, countryCode }: Route): string {
  return joinDetails([region, format.formatCountry(countryCode)]);
}

/** An ascent or descent on `route`: a dash when unknown, rounded and marked "≈" if approximate. */
export function getElevationChangeMeasure(
  format: Formatter,
  route: Route & AscentPrecision,
  metres: number,
): Measure {
  if (route.profileM.length === 0) return UNKNOWN_MEASURE;
  return format.getElevationMeasure(metres, { isApproximate: isAscentApproximate(route) });
}

export function formatElevationChange(
  format: Formatter,
  route: Route & AscentPrecision,
  metres: number,
): string {
  const { value, unit } = getElevationChangeMeasure(format, route, metres);
  return `${value} ${unit}`.trim();
}
