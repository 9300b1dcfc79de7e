import { leastIndex, mean, pairs, range } from 'd3-array';

import type { SampleTrek } from '@/dev/samples/sample-treks';
import { getTerrainAltitudeAt, LAKE_LEVEL_M } from '@/dev/tiles/terrain';
import type { GeoPoint, LatLon } from '@/lib/geo/geo-point';
import { interpolateNumber } from '@/lib/math';

type PositionKm = [east: number, north: number];

const KM_PER_DEGREE = 111.2;
const STEP_KM = 0.05;
/** The path may lie this many steps to either side of the line through the control points. */
const MAX_OFFSET_STEPS = 70;
const LAKE_COST = 10_000;

function toLatLon(origin: LatLon, [eastKm, northKm]: PositionKm): LatLon {
  return {
    lat: origin.lat + northKm / KM_PER_DEGREE,
    lon: origin.lon + eastKm / KM_PER_DEGREE / Math.cos((origin.lat * Math.PI) / 180),
  };
}

/** A moving average whose window shrinks at both ends, so that they stay fixed. */
function smoothPositions(positions: PositionKm[], maxRadius: number): PositionKm[] {
  return positions.map((position, index) => {
    const radius = Math.min(maxRadius, index, positions.length - 1 - index);
    const window = positions.slice(index - radius, index + radius + 1);
    return [mean(window, ([east]) => east) ?? 0, mean(window, ([, north]) => north) ?? 0];
  });
}

/** Returns, for each step along the control line, the candidate positions across it. */
function buildCandidateRows(controlPointsKm: PositionKm[]): PositionKm[][] {
  const steps = pairs(controlPointsKm).flatMap(([start, end]) =>
    range(0, 1, STEP_KM / Math.hypot(end[0] - start[0], end[1] - start[1])).map(
      (fraction): PositionKm => [
        interpolateNumber(start[0], end[0], fraction),
        interpolateNumber(start[1], end[1], fraction),
      ],
    ),
  );
  return pairs(smoothPositions(steps, 80)).map(([[east, north], next]) => {
    const heading = Math.atan2(next[1] - north, next[0] - east);
    return range(-MAX_OFFSET_STEPS, MAX_OFFSET_STEPS + 1).map((offset) => [
      east - Math.sin(heading) * offset * STEP_KM,
      north + Math.cos(heading) * offset * STEP_KM,
    ]);
  });
}

/** Returns one column per row: the path with the gentlest slopes that stays out of lakes. */
function findCheapestColumns(altitudesM: number[][]): number[] {
  let costs = altitudesM[0].map((_, column): number =>
    column === MAX_OFFSET_STEPS ? 0 : Infinity,
  );
  const previousColumns: number[][] = [];
  for (const [previousRow, row] of pairs(altitudesM)) {
    const moves = row.map((altitudeM, column) => {
      const sources = [column - 1, column, column + 1].filter((source) => source in row);
      const totals = sources.map(
        (source) => costs[source] + (altitudeM - previousRow[source]) ** 2,
      );
      const bestIndex = Math.max(0, leastIndex(totals) ?? 0);
      const lakeCost = altitudeM < LAKE_LEVEL_M + 25 ? LAKE_COST : 0;
      return { source: sources[bestIndex], cost: totals[bestIndex] + lakeCost };
    });
    costs = moves.map(({ cost }) => cost);
    previousColumns.push(moves.map(({ source }) => source));
  }
  const columns = [MAX_OFFSET_STEPS];
  for (const sources of previousColumns.reverse()) columns.unshift(sources[columns[0]]);
  return columns;
}

export function buildSamplePath({ origin, controlPointsKm }: SampleTrek): GeoPoint[] {
  const rows = buildCandidateRows(controlPointsKm);
  const columns = findCheapestColumns(
    rows.map((row) => row.map((position) => getTerrainAltitudeAt(toLatLon(origin, position)))),
  );
  const positions = [
    ...rows.map((row, index) => row[columns[index]]),
    ...controlPointsKm.slice(-1),
  ];
  return smoothPositions(positions, 2).map((position) => {
    const point = toLatLon(origin, position);
    return { ...point, altM: Math.round(getTerrainAltitudeAt(point)) };
  });
}
