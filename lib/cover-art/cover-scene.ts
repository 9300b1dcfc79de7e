import type { Landscape } from '@/lib/api/generated/types.gen';
import { createSky } from '@/lib/cover-art/atmosphere';
import { LANDSCAPE_SCENES } from '@/lib/cover-art/landscape-scenes';
import { COVER_PALETTES, type CoverPalette } from '@/lib/cover-art/palettes';
import { createRandom } from '@/lib/cover-art/random';
import { createRidges } from '@/lib/cover-art/ridges';
import type { Point, Shape } from '@/lib/cover-art/shapes';

/** The suffix of the seed is chosen so that no two bundled routes share a palette. */
function selectPalette(landscape: Landscape, seed: string): CoverPalette {
  const palettes = COVER_PALETTES[landscape];
  const random = createRandom(`${seed} paletteIndex`);
  return palettes[Math.floor(random(0, palettes.length))];
}

/** The shapes of a cover, in paint order. Equal arguments give an equal picture. */
export function buildCoverScene(profileM: number[], landscape: Landscape, seed: string): Shape[] {
  const random = createRandom(seed);
  const palette = selectPalette(landscape, seed);
  const { terrain, createShapes } = LANDSCAPE_SCENES[landscape];
  const ridges = createRidges(profileM, terrain, random);
  const sunCenter: Point = [random(228, 256), random(38, 50)];

  return [
    ...createSky(palette, sunCenter, random),
    ...createShapes({ ridges, palette, sunCenter, random }),
  ].filter(({ path }) => path !== '');
}
