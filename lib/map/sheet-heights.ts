import { clamp } from '@/lib/math';

export interface SheetLayout {
  screenHeight: number;
  topBarHeight: number;
  /** The footer's height, or the bottom safe area when there is no footer. */
  footerHeight: number;
  /** A share of the screen's height up to 1, and points above that. */
  middleHeight: number;
}

export const DEFAULT_MIDDLE_HEIGHT = 0.58;

const MIN_SCREEN_HEIGHT = 320;
const TOP_BAR_GAP = 8;
/** Shows the handle, a title and one more line. */
const LOW_CONTENT_HEIGHT = 96;
const MIN_HEIGHT_STEP = 40;
const MIN_VISIBLE_MAP_HEIGHT = 120;

/** Returns the sheet's three heights. They are positive and ascending on any screen. */
export function getSheetHeights(layout: SheetLayout): Record<'low' | 'middle' | 'high', number> {
  const { topBarHeight, footerHeight, middleHeight } = layout;
  const screenHeight = Math.max(layout.screenHeight, MIN_SCREEN_HEIGHT);
  const high = Math.max(screenHeight - topBarHeight - TOP_BAR_GAP, screenHeight * 0.7);
  const maxMiddle = high - MIN_VISIBLE_MAP_HEIGHT;
  const low = Math.min(footerHeight + LOW_CONTENT_HEIGHT, maxMiddle - MIN_HEIGHT_STEP);
  const requestedMiddle = middleHeight <= 1 ? middleHeight * screenHeight : middleHeight;
  const middle = clamp(requestedMiddle, low + MIN_HEIGHT_STEP, maxMiddle);
  return { low: Math.round(low), middle: Math.round(middle), high: Math.round(high) };
}
