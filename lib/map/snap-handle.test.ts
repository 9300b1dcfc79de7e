import { describe, expect, it } from 'vitest';

import { buildLine, buildPoint, buildViewport } from '@/__tests__/support/geo-factories';
import { snapHandle, type HandleTrack } from '@/lib/map/snap-handle';
import { convertToScreen } from '@/lib/map/viewport';

const viewport = buildViewport(12);
const outAndBack = buildLine([
  [0, 0],
  [5000, 0],
  [0, 0],
]);

function dragHandle(overrides: Partial<HandleTrack>, eastM: number, northM: number) {
  const handle = { line: outAndBack, km: 2, rangeKm: { startKm: 1, endKm: 9 }, ...overrides };
  return snapHandle(handle, convertToScreen(viewport, buildPoint(eastM, northM)), viewport);
}

describe('snapHandle', () => {
  it('snaps to the line when the finger is beside it', () => {
    expect(dragHandle({}, 2500, 900)).toBeCloseTo(2.5);
  });

  it('stays on the return pass of an out-and-back', () => {
    expect(dragHandle({ km: 8 }, 2500, 0)).toBeCloseTo(7.5);
  });

  it('stops at the end of the permitted range', () => {
    expect(dragHandle({ rangeKm: { startKm: 1, endKm: 3 } }, 4500, 0)).toBeCloseTo(3, 9);
  });
});
