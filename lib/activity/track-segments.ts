/** Splits a track at each pause. */
export function splitTrackSegments<Point extends { segmentIndex: number }>(
  points: readonly Point[],
): Point[][] {
  const segments: Point[][] = [];
  let startIndex = 0;
  for (let index = 1; index <= points.length; index++) {
    if (index === points.length || points[index].segmentIndex !== points[startIndex].segmentIndex) {
      segments.push(points.slice(startIndex, index));
      startIndex = index;
    }
  }
  return segments;
}
