import { getRoutePosition } from '@/__tests__/support/route-factories';
import { createRouteLine } from '@/lib/geo/route-line';
import type { GpxDocument, GpxLine, GpxWaypoint } from '@/lib/gpx/gpx-types';
import { writeGpx } from '@/lib/gpx/write-gpx';

/** Kilometres north and east of the start of the factory route. */
export type Vertex = [northKm: number, eastKm: number];

const POINTS_PER_KM = 5;

export function buildGpxPoint(northKm: number, eastKm = 0) {
  const position = getRoutePosition(northKm, eastKm * 1000);
  return { ...position, altM: 1000 + 10 * northKm, t: null, segmentIndex: 0 };
}

/** Returns points every 200 m on straight segments through `vertices`. */
export function buildPolyline(...vertices: Vertex[]) {
  const points = [buildGpxPoint(...vertices[0])];
  vertices.slice(1).forEach(([toNorthKm, toEastKm], index) => {
    const [northKm, eastKm] = vertices[index];
    const [northChangeKm, eastChangeKm] = [toNorthKm - northKm, toEastKm - eastKm];
    const stepCount = Math.ceil(Math.hypot(northChangeKm, eastChangeKm) * POINTS_PER_KM);
    for (let step = 1; step <= stepCount; step++) {
      const fraction = step / stepCount;
      points.push(
        buildGpxPoint(northKm + northChangeKm * fraction, eastKm + eastChangeKm * fraction),
      );
    }
  });
  return points;
}

export function buildRouteLine(...vertices: Vertex[]) {
  return createRouteLine(buildPolyline(...vertices));
}

export function buildGpxLine(name: string, ...vertices: Vertex[]): GpxLine {
  return { name, points: buildPolyline(...vertices) };
}

export function buildGpxWaypoint(
  name: string | null,
  [northKm, eastKm]: Vertex = [0, 0],
  overrides: Partial<GpxWaypoint> = {},
): GpxWaypoint {
  const position = getRoutePosition(northKm, eastKm * 1000);
  return {
    ...position,
    altM: null,
    name,
    description: null,
    symbol: null,
    type: null,
    ...overrides,
  };
}

export function buildGpxDocument(overrides: Partial<GpxDocument> = {}): GpxDocument {
  return {
    name: 'Larch Valley',
    lines: [buildGpxLine('Main', [0, 0], [30, 0])],
    waypoints: [],
    ...overrides,
  };
}

export function buildGpxText(overrides: Partial<GpxDocument> = {}) {
  return writeGpx(buildGpxDocument(overrides));
}
