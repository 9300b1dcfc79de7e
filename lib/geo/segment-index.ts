import Flatbush from 'flatbush';

import { RADIANS_PER_DEGREE, type Bbox, type LatLon } from '@/lib/geo/geo-point';

/** An R-tree whose item `i` is the segment from `points[i]` to `points[i + 1]`. */
export interface SegmentIndex {
  /** Coordinates are `(lon * lonScale, lat)`, so that both axes have about the same unit. */
  tree: Flatbush;
  lonScale: number;
}

const TREE_NODE_SIZE = 8;

export function createSegmentIndex(points: readonly LatLon[], bbox: Bbox): SegmentIndex {
  const [, south, , north] = bbox;
  const lonScale = Math.cos(((south + north) / 2) * RADIANS_PER_DEGREE);
  const tree = new Flatbush(points.length - 1, TREE_NODE_SIZE);
  for (let index = 1; index < points.length; index++) {
    const from = points[index - 1];
    const to = points[index];
    tree.add(
      Math.min(from.lon, to.lon) * lonScale,
      Math.min(from.lat, to.lat),
      Math.max(from.lon, to.lon) * lonScale,
      Math.max(from.lat, to.lat),
    );
  }
  tree.finish();
  return { tree, lonScale };
}
