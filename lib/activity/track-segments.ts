import type { TrackPoint } from '@/lib/api/generated/types.gen';

/** Splits a track at each pause, so that a map draws the parts as unconnected lines. */
export function splitTrackSegments(points: readonly TrackPoint[]): TrackPoint[][] {
  const segments: TrackPoint[][] = [];
  let startIndex = 0;
  for (let index = 1; index <= points.length; index++) {
    if (index === points.length || points[index].segmentIndex !== points[startIndex].segmentIndex) {
      segments.push(points.slice(startIndex, index));
      startIndex = index;
    }
  }
  return segments;
}
