import { describe, expect, it } from 'vitest';

import { UNIT_SYSTEMS } from '@/lib/format/units';
import { getScaleBar } from '@/lib/map/scale-bar';

describe('getScaleBar', () => {
  it.each([
    { units: 'metric', metresPerPoint: 8, length: 500, unit: 'm', width: 62.5 },
    { units: 'metric', metresPerPoint: 40, length: 2, unit: 'km', width: 50 },
    { units: 'imperial', metresPerPoint: 2, length: 500, unit: 'ft', width: 76.2 },
    { units: 'imperial', metresPerPoint: 20, length: 1, unit: 'mi', width: 80.47 },
  ] as const)('is $length $unit at $metresPerPoint m a point', (expected) => {
    const { units, metresPerPoint, length, unit, width } = expected;

    const scaleBar = getScaleBar(metresPerPoint, 100, UNIT_SYSTEMS[units]);

    expect(scaleBar).toEqual({ length, unit, width: expect.closeTo(width) });
  });
});
