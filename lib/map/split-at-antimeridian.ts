import type { LatLon } from '@/lib/geo/geo-point';
import { unwrapLongitude, wrapLongitude } from '@/lib/geo/longitude';
import { interpolateNumber } from '@/lib/math';

/** Returns the parts of a line, with longitudes within ±180. They meet on the antimeridian. */
export function splitAtAntimeridian(points: readonly LatLon[]): LatLon[][] {
  const wrappedPoints = points.map(({ lat, lon }) => ({ lat, lon: wrapLongitude(lon) }));
  const parts = [wrappedPoints.slice(0, 1)];
  for (let index = 1; index < wrappedPoints.length; index++) {
    const crossing = findCrossing(wrappedPoints[index - 1], wrappedPoints[index]);
    if (crossing) {
      parts[parts.length - 1].push(crossing);
      parts.push([{ lat: crossing.lat, lon: -crossing.lon }]);
    }
    parts[parts.length - 1].push(wrappedPoints[index]);
  }
  return parts;
}

function findCrossing(from: LatLon, to: LatLon): LatLon | null {
  const toLon = unwrapLongitude(to.lon, from.lon);
  if (toLon === to.lon) return null;

  const lon = Math.sign(from.lon) * 180;
  const fraction = toLon === from.lon ? 0 : (lon - from.lon) / (toLon - from.lon);
  return { lat: interpolateNumber(from.lat, to.lat, fraction), lon };
}
