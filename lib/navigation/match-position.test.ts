import { describe, expect, it } from 'vitest';

import { buildAntimeridianPoints } from '@/__tests__/support/geo-factories';
import { buildLineThrough } from '@/__tests__/support/navigation-factories';
import { getRoutePosition } from '@/__tests__/support/route-factories';
import { createRouteLine } from '@/lib/geo/route-line';
import { matchPosition } from '@/lib/navigation/match-position';

describe('matchPosition', () => {
  it('matches the start of a loop when the first fix is nearer its end', () => {
    const loop = buildLineThrough([[0], [2.5], [2.5, 2500], [0, 2500], [0, 10]]);

    expect(matchPosition(loop, getRoutePosition(0, 9), 0).routeKm).toBeCloseTo(0, 2);
  });

  it.each([
    [2.9, 3],
    [6.9, 7],
  ])('continues from km %d to km %d of an out-and-back', (previousRouteKm, expectedKm) => {
    const line = buildLineThrough([[0], [5], [0]]);

    expect(matchPosition(line, getRoutePosition(3), previousRouteKm).routeKm).toBeCloseTo(
      expectedKm,
      3,
    );
  });

  it('measures 0 m midway between two points 2 km apart', () => {
    const line = buildLineThrough([[0], [2]]);

    expect(matchPosition(line, getRoutePosition(1), 0).crossTrackDistanceM).toBeCloseTo(0, 2);
  });

  it('measures the distance to the nearest segment when it matches another', () => {
    const line = buildLineThrough([[0], [5], [5, 50], [0, 50]]);

    expect(matchPosition(line, getRoutePosition(1, 40), 1)).toEqual({
      routeKm: expect.closeTo(1, 3),
      crossTrackDistanceM: expect.closeTo(10, 1),
    });
  });

  it.each([
    [179.995, 1.597],
    [180, 2.129],
    [-180, 2.129],
    [-179.995, 2.661],
  ])('matches longitude %d to km %d of a line across the antimeridian', (lon, expectedKm) => {
    const line = createRouteLine(buildAntimeridianPoints());

    expect(matchPosition(line, { lat: -16.8, lon }, 1.5)).toEqual({
      routeKm: expect.closeTo(expectedKm, 3),
      crossTrackDistanceM: expect.closeTo(0, 2),
    });
  });

  it('ignores a segment over 60 m further away than the nearest', () => {
    const line = buildLineThrough([[0], [5], [5, 70], [0, 70]]);

    expect(matchPosition(line, getRoutePosition(1, 70), 1).routeKm).toBeCloseTo(9.07, 2);
  });
});
