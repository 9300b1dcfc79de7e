import { createRouteLine } from '@/lib/geo/route-line';
import { centerViewport, NO_INSETS } from '@/lib/map/viewport';

const METRES_PER_DEGREE = 111_195.08;

export const MAP_SIZE = { width: 400, height: 800 };

/** Returns the point at an offset in metres from 0° N, 0° E. */
export function buildPoint(eastM: number, northM: number, altM: number | null = null) {
  return { lat: northM / METRES_PER_DEGREE, lon: eastM / METRES_PER_DEGREE, altM };
}

export function buildLine(offsetsM: [eastM: number, northM: number][]) {
  return createRouteLine(offsetsM.map(([eastM, northM]) => buildPoint(eastM, northM)));
}

/** Returns a line due east with one point for each altitude, exactly 1 km apart. */
export function buildProfileLine(altitudesM: (number | null)[]) {
  return createRouteLine(
    altitudesM.map((altM, index) => buildPoint(index * 1000, 0, altM)),
    altitudesM.map((_, index) => index),
  );
}

/** Returns 4.258 km due east across the antimeridian, on Taveuni in Fiji. */
export function buildAntimeridianPoints() {
  return [179.98, 179.99, -179.99, -179.98].map((lon) => ({ lat: -16.8, lon, altM: null }));
}

export function buildViewport(zoom: number, center = { lat: 0, lon: 0 }) {
  return centerViewport(center, zoom, MAP_SIZE, NO_INSETS);
}
