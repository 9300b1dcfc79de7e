import { describe, expect, it } from 'vitest';

import { buildViewport } from '@/__tests__/support/geo-factories';
import { findClearLabelOffset } from '@/lib/map/label-position';
import { convertFromScreen } from '@/lib/map/viewport';

const viewport = buildViewport(12);
/** In its corner, the label covers x 16 to 96 and y 276 to 300. */
const AREA = { top: 200, right: 0, bottom: 500, left: 16 };
const LABEL_SIZE = { width: 80, height: 24 };

function findOffset(screenPoints: { x: number; y: number }[]) {
  const markers = screenPoints.map((point) => ({
    ...convertFromScreen(viewport, point),
    diameter: 22,
  }));
  return findClearLabelOffset(LABEL_SIZE, AREA, markers, viewport);
}

describe('findClearLabelOffset', () => {
  it('stays in the corner beside a marker', () => {
    expect(findOffset([{ x: 112, y: 290 }])).toEqual({ x: 0, y: 0 });
  });

  it('rises above a marker in the corner', () => {
    expect(findOffset([{ x: 100, y: 290 }])).toEqual({ x: 0, y: -24 });
  });

  it('moves right when markers fill the left edge', () => {
    expect(findOffset([210, 250, 290].map((y) => ({ x: 50, y })))).toEqual({ x: 48, y: 0 });
  });
});
