import { describe, expect, it } from 'vitest';

import { getSheetHeights } from '@/lib/map/sheet-heights';

const layout = { screenHeight: 800, topBarHeight: 100, footerHeight: 80, middleHeight: 0.5 };

describe('getSheetHeights', () => {
  it('stops above the footer and under the top bar', () => {
    expect(getSheetHeights(layout)).toEqual({ low: 176, middle: 400, high: 692 });
  });

  it('reads a middle height above 1 as points', () => {
    expect(getSheetHeights({ ...layout, middleHeight: 330 }).middle).toBe(330);
  });

  it('ascends on a small screen with a tall banner and footer', () => {
    const crampedLayout = { ...layout, screenHeight: 500, topBarHeight: 300, footerHeight: 240 };

    expect(getSheetHeights(crampedLayout)).toEqual({ low: 190, middle: 230, high: 350 });
  });
});
