/** Returns the equivalent of `lon` that is nearest to `referenceLon`. It may pass ±180. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  const offsetDeg = referenceLon - lon;
  if (offsetDeg >= -180 && offsetDeg <= 180) return lon;
  return lon + Math.round(offsetDeg / 360) * 360;
}

/** Returns the equivalent of `lon` within ±180, as storage, the API and GPX require. */
export function wrapLongitude(lon: number): number {
  return unwrapLongitude(lon, 0);
}

/** Makes longitudes continuous from the first point. Returns `points` itself if they already are. */
export function unwrapPoints<Point extends { lon: number }>(points: Point[]): Point[] {
  let unwrappedPoints = points;
  for (let index = 1; index < points.length; index++) {
    const point = points[index];
    const lon = unwrapLongitude(point.lon, unwrappedPoints[index - 1].lon);
    if (lon === point.lon) continue;
    if (unwrappedPoints === points) unwrappedPoints = [...points];
    unwrappedPoints[index] = { ...point, lon };
  }
  return unwrappedPoints;
}
