import { range } from 'd3-array';
import { describe, expect, it } from 'vitest';

import { buildGpxDocument, buildGpxLine, buildPolyline } from '@/__tests__/support/gpx-factories';
import { findRouteCandidates } from '@/lib/custom-route/route-candidates';
import type { GpxLine } from '@/lib/gpx/gpx-types';

const DAY_1 = buildGpxLine('Day 1', [0, 0], [10, 0]);
const DAY_2 = buildGpxLine('Day 2', [10, 0], [20, 0]);
const DAY_3 = buildGpxLine('Day 3', [20, 0], [30, 0]);

function findCandidates(...lines: GpxLine[]) {
  return findRouteCandidates(buildGpxDocument({ lines }));
}

function getDistancesKm(...lines: GpxLine[]) {
  return findCandidates(...lines).map(({ line }) => Math.round(line.distanceKm));
}

function buildTwoSegmentTrack(gapKm: number): GpxLine {
  const secondSegment = buildPolyline([10 + gapKm, 0], [15 + gapKm, 0]);
  const points = [
    ...DAY_1.points,
    ...secondSegment.map((point) => ({ ...point, segmentIndex: 1 })),
  ];
  return { name: null, points };
}

describe('findRouteCandidates', () => {
  it('joins 34 consecutive tracks into one line', () => {
    const lines = range(34).map((index) =>
      buildGpxLine('GR', [index * 26 + 0.2, 0], [index * 26 + 26, 0]),
    );

    expect(getDistancesKm(...lines)).toEqual([884]);
  });

  it('keeps nine side trips out of the main track', () => {
    const sideTrips = range(1, 10).map((index) =>
      buildGpxLine('Side', [index * 6, 0], [index * 6, 4]),
    );

    expect(getDistancesKm(buildGpxLine('Main', [0, 0], [62, 0]), ...sideTrips)[0]).toBe(62);
  });

  it('treats a track that leaves 300 m before the end as a branch', () => {
    expect(getDistancesKm(DAY_1, buildGpxLine('Exit', [9.7, 0], [9.7, 6]))[0]).toBe(10);
  });

  it('skips a side trip from a hut that is listed between two days', () => {
    const summitTrip = buildGpxLine('Summit', [10, 0], [10, 12]);

    expect(getDistancesKm(DAY_1, summitTrip, DAY_2, DAY_3)).toEqual([30, 12]);
  });

  it('does not append a variant that shares both ends', () => {
    expect(getDistancesKm(DAY_1, buildGpxLine('Variant', [0, 0], [5, 12], [10, 0]))).toEqual([
      26, 10,
    ]);
  });

  it('offers the main track without a short track at its end', () => {
    expect(getDistancesKm(DAY_1, buildGpxLine('Lookout', [10, 0], [10, 2]))).toEqual([12, 10]);
  });

  it('joins the last day once a longer side trip from its start is excluded', () => {
    const lines = [DAY_1, buildGpxLine('Summit', [10, 0], [10, 12]), DAY_2];

    const [{ lineIndexes }] = findRouteCandidates(buildGpxDocument({ lines }), [1]);

    expect(lineIndexes).toEqual([0, 2]);
  });

  it('bridges 1 km between two days', () => {
    const [candidate] = findCandidates(DAY_1, buildGpxLine('Day 2', [11, 0], [20, 0]));

    expect(candidate.maxGapM).toBeCloseTo(1000, 0);
  });

  it('joins days that are listed out of order', () => {
    expect(getDistancesKm(DAY_1, DAY_3, DAY_2)).toEqual([30]);
  });

  it('joins 80 days that are listed newest first', () => {
    const lines = range(80).map((index) => buildGpxLine('Day', [index * 5, 0], [index * 5 + 5, 0]));

    expect(getDistancesKm(...lines.reverse())).toEqual([400]);
  });

  it('reverses a day that was drawn backwards', () => {
    expect(getDistancesKm(DAY_1, buildGpxLine('Day 2', [20, 0], [10, 0]), DAY_3)).toEqual([30]);
  });

  it('joins the days of an out-and-back route', () => {
    const returnDays = [
      buildGpxLine('Day 3', [20, 0], [10, 0]),
      buildGpxLine('Day 4', [10, 0], [0, 0]),
    ];

    expect(getDistancesKm(DAY_1, DAY_2, ...returnDays)).toEqual([40]);
  });

  it('does not double a loop that the file stores twice', () => {
    const loop = buildGpxLine('Loop', [0, 0], [4, 0], [4, 3], [0, 0]);

    expect(getDistancesKm(loop, loop)[0]).toBe(12);
  });

  it('offers the whole file last when a transfer separates its tracks', () => {
    expect(getDistancesKm(DAY_1, DAY_2, buildGpxLine('Day 3', [25, 0], [40, 0]))).toEqual([
      20, 15, 40,
    ]);
  });

  it('joins the segments of a track across a short pause', () => {
    expect(getDistancesKm(buildTwoSegmentTrack(1))).toEqual([16]);
  });

  it('separates segments that are far apart', () => {
    expect(getDistancesKm(buildTwoSegmentTrack(100))).toEqual([10, 5]);
  });

  it('reads altitudes that are all 0 as unknown', () => {
    const points = DAY_1.points.map((point) => ({ ...point, altM: 0 }));

    expect(findCandidates({ name: null, points })[0].line.hasElevation).toBe(false);
  });

  it.each([
    ['no line', [], 'noLine'],
    ['a single point', [buildGpxLine('Point', [0, 0])], 'noLine'],
    ['a line under 1 km', [buildGpxLine('Short', [0, 0], [0.9, 0])], 'tooShort'],
    ['1,001 tracks', Array(1001).fill(DAY_1), 'tooManyItems'],
  ])('rejects %s', (_, lines, code) => {
    expect(() => findCandidates(...lines)).toThrow(expect.objectContaining({ code }));
  });
});
