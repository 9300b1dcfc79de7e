import { describe, expect, it } from 'vitest';

import { buildLine, buildPoint, buildViewport } from '@/__tests__/support/geo-factories';
import { buildHandlePath, snapHandle } from '@/lib/map/snap-handle';
import { convertToScreen } from '@/lib/map/viewport';

const viewport = buildViewport(12);
const outAndBack = buildLine([
  [0, 0],
  [5000, 0],
  [0, 0],
]);

function dragHandle({ km = 2, rangeKm = { startKm: 1, endKm: 9 } }, eastM: number, northM: number) {
  const path = buildHandlePath(outAndBack, rangeKm, viewport);
  return snapHandle(path, km, convertToScreen(viewport, buildPoint(eastM, northM))).km;
}

describe('snapHandle', () => {
  it('snaps to the line when the finger is beside it', () => {
    expect(dragHandle({}, 2500, 900)).toBeCloseTo(2.5);
  });

  it('stays on the return pass of an out-and-back', () => {
    expect(dragHandle({ km: 8 }, 2500, 0)).toBeCloseTo(7.5);
  });

  it('cannot move in a range of no length', () => {
    expect(dragHandle({ rangeKm: { startKm: 2, endKm: 2 } }, 4500, 0)).toBe(2);
  });

  it('stops at the end of the permitted range', () => {
    expect(dragHandle({ rangeKm: { startKm: 1, endKm: 3 } }, 4500, 0)).toBeCloseTo(3, 9);
  });
});
