import { describe, expect, it } from 'vitest';

import { buildPoint, buildViewport } from '@/__tests__/support/geo-factories';
import { selectVisibleMarkers } from '@/lib/map/visible-markers';

function buildMarker(id: string, eastM: number, diameter = 24) {
  return { id, diameter, ...buildPoint(eastM, 0) };
}

function getVisibleIds(markers: ReturnType<typeof buildMarker>[], zoom: number) {
  return selectVisibleMarkers(markers, buildViewport(zoom)).map(({ id }) => id);
}

describe('selectVisibleMarkers', () => {
  const neighbors = [buildMarker('first', 0), buildMarker('second', 200)];

  it('keeps the earlier of two overlapping markers', () => {
    expect(getVisibleIds(neighbors, 10)).toEqual(['first']);
  });

  it('shows both once the zoom separates them', () => {
    expect(getVisibleIds(neighbors, 15)).toEqual(['first', 'second']);
  });

  it('prefers the larger marker', () => {
    const markers = [buildMarker('small', 0, 20), buildMarker('large', 200, 32)];

    expect(getVisibleIds(markers, 10)).toEqual(['large']);
  });

  it('drops a marker that is far off screen', () => {
    expect(getVisibleIds([buildMarker('distant', 50_000)], 15)).toEqual([]);
  });
});
