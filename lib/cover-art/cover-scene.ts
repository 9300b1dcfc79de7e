import type { Landscape } from '@/lib/api/generated/types.gen';
import { createSky } from '@/lib/cover-art/atmosphere';
import { LANDSCAPE_SCENES } from '@/lib/cover-art/landscape-scenes';
import { COVER_PALETTES } from '@/lib/cover-art/palettes';
import { createRandom } from '@/lib/cover-art/random';
import { createRidges } from '@/lib/cover-art/ridges';
import type { Point, Shape } from '@/lib/cover-art/shapes';

/** The shapes of a cover, in paint order. Equal arguments give an equal picture. */
export function buildCoverScene(profileM: number[], landscape: Landscape, seed: string): Shape[] {
  const random = createRandom(seed);
  const palettes = COVER_PALETTES[landscape];
  const palette = palettes[Math.floor(random(0, palettes.length))];
  const { terrain, createShapes } = LANDSCAPE_SCENES[landscape];
  const ridges = createRidges(profileM, terrain, random);
  const sunCenter: Point = [random(228, 256), random(38, 50)];

  return [
    ...createSky(palette, sunCenter, random),
    ...createShapes({ ridges, palette, sunCenter, random }),
  ].filter(({ path }) => path !== '');
}
