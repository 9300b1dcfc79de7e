import type { Bbox } from '@/lib/geo/geo-point';
import { getPointAtKm, getRangeBbox, type KmRange } from '@/lib/geo/line-queries';
import type { RouteLine } from '@/lib/geo/route-line';

/** The share of a stage's length that stays visible beyond each end, as room to drag into. */
const CONTEXT_RATIO = 0.2;
const MIN_CONTEXT_KM = 1.5;

/** Returns the area to frame. Each zoom step halves it, around `focusKm` when zooming in. */
export function getStageBbox(
  line: RouteLine,
  { startKm, endKm }: KmRange,
  focusKm: number,
  zoomStep: number,
): Bbox {
  const contextKm = Math.max(MIN_CONTEXT_KM, (endKm - startKm) * CONTEXT_RATIO);
  const visibleRange = { startKm: startKm - contextKm, endKm: endKm + contextKm };
  const [west, south, east, north] = getRangeBbox(line, visibleRange);
  const { lat, lon } =
    zoomStep > 0
      ? getPointAtKm(line, focusKm)
      : { lat: (south + north) / 2, lon: (west + east) / 2 };
  const halfWidth = (east - west) / 2 ** (zoomStep + 1);
  const halfHeight = (north - south) / 2 ** (zoomStep + 1);
  return [lon - halfWidth, lat - halfHeight, lon + halfWidth, lat + halfHeight];
}
