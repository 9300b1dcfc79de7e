export interface GpxPoint {
  lat: number;
  lon: number;
  altM: number | null;
  /** Epoch milliseconds. */
  t: number | null;
  segmentIndex: number;
}

/** One `trk` or `rte` element. */
export interface GpxLine {
  name: string | null;
  points: GpxPoint[];
}

export interface GpxWaypoint {
  lat: number;
  lon: number;
  altM: number | null;
  name: string | null;
  description: string | null;
  symbol: string | null;
  type: string | null;
}

export interface GpxDocument {
  name: string | null;
  lines: GpxLine[];
  waypoints: GpxWaypoint[];
}
