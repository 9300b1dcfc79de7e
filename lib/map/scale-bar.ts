import type { UnitSystem } from '@/lib/format/units';

export interface ScaleBar {
  length: number;
  unit: string;
  /** In points. */
  width: number;
}

/** Returns the longest bar of 1, 2 or 5 times a power of ten that fits in `maxWidth` points. */
export function getScaleBar(metresPerPoint: number, maxWidth: number, units: UnitSystem): ScaleBar {
  const maxLengthM = metresPerPoint * maxWidth;
  const maxDistance = units.convertFromKm(maxLengthM / 1000);
  const isLong = maxDistance >= 1;
  const maxLength = isLong ? maxDistance : units.convertFromM(maxLengthM);
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  const length = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxLength) ?? 1);
  return {
    length,
    unit: isLong ? units.distanceUnit : units.elevationUnit,
    width: (maxWidth * length) / maxLength,
  };
}
