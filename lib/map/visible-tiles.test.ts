import { describe, expect, it } from 'vitest';

import { buildViewport } from '@/__tests__/support/geo-factories';
import { getTileFrame, getZoomRange, selectTiles } from '@/lib/map/visible-tiles';

const CHAMONIX = { lat: 45.9237, lon: 6.8694 };

function buildSource(hasTile = (_z: number) => true) {
  return {
    minZoom: 8,
    maxZoom: 15,
    attribution: '',
    getTileUri: (z: number, x: number, y: number) => (hasTile(z) ? `${z}/${x}/${y}` : null),
  };
}

function getLevels(tiles: { z: number }[]) {
  return [...new Set(tiles.map(({ z }) => z))];
}

describe('selectTiles', () => {
  it('includes the tile under the centre', () => {
    const tiles = selectTiles(buildSource(), buildViewport(12, CHAMONIX));

    expect(tiles.map(({ uri }) => uri)).toContain('12/2126/1458');
  });

  it('draws the nearest level over a coarse backdrop', () => {
    expect(getLevels(selectTiles(buildSource(), buildViewport(12.6, CHAMONIX)))).toEqual([10, 13]);
  });

  it('keeps the previous level under the new one', () => {
    const tiles = selectTiles(
      buildSource(),
      buildViewport(12, CHAMONIX),
      buildViewport(14, CHAMONIX),
    );

    expect(getLevels(tiles)).toEqual([9, 14, 12]);
  });

  it('replaces missing tiles with their nearest ancestors, each listed once', () => {
    const tiles = selectTiles(
      buildSource((z) => z <= 9),
      buildViewport(15, CHAMONIX),
    );

    expect(tiles.map(({ uri }) => uri)).toEqual(['9/265/182']);
  });

  it('scales the highest level beyond it', () => {
    expect(selectTiles(buildSource(), buildViewport(17, CHAMONIX)).at(-1)?.z).toBe(15);
  });

  it('shrinks the lowest level below it', () => {
    expect(getLevels(selectTiles(buildSource(), buildViewport(6, CHAMONIX)))).toEqual([8]);
  });

  it.each([180, -180])('lists the columns on both sides of longitude %d', (lon) => {
    const tiles = selectTiles(buildSource(), buildViewport(12, { lat: 0, lon }));

    const columns = new Set(tiles.filter(({ z }) => z === 12).map(({ x }) => x));
    expect([...columns]).toEqual([4095, 0]);
  });

  it('lists no tile outside the world', () => {
    const source = { ...buildSource(), minZoom: 0 };

    const tiles = selectTiles(source, buildViewport(2, { lat: 85, lon: -180 }));

    expect(tiles.filter(({ x, y }) => x < 0 || y < 0)).toEqual([]);
  });
});

describe('getTileFrame', () => {
  it('draws the first column east of the last', () => {
    const viewport = buildViewport(8, { lat: 0, lon: 180 });

    expect([255, 0].map((x) => getTileFrame({ z: 8, x, y: 128 }, viewport).x)).toEqual([72, 328]);
  });

  it('doubles a tile for each zoom level above its own', () => {
    const frame = getTileFrame({ z: 1, x: 1, y: 1 }, buildViewport(2));

    expect(frame).toEqual({ x: 456, y: 656, size: 512 });
  });
});

describe('getZoomRange', () => {
  it('allows two levels beyond a downloaded area', () => {
    expect(getZoomRange(buildSource())).toEqual({ minZoom: 6, maxZoom: 17 });
  });
});
