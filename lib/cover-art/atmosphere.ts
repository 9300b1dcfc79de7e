import type { CoverPalette } from '@/lib/cover-art/palettes';
import type { Random } from '@/lib/cover-art/random';
import {
  createBandPath,
  createEllipsePath,
  createPolygonPath,
  type Point,
  SCENE_HEIGHT,
  type Shape,
} from '@/lib/cover-art/shapes';

// prettier-ignore
const BIRD: Point[] = [[-4, -1.2], [-1.8, -1.6], [0, -0.2], [1.8, -1.9], [4, -1.8], [1.9, -1], [0, 0.9], [-1.9, -0.7]];

export function createSky({ sky, sun }: CoverPalette, sunCenter: Point, random: Random): Shape[] {
  const sunRadius = random(13, 18);
  return [
    { path: createBandPath(0, SCENE_HEIGHT), color: sky[1] },
    { path: createBandPath(0, 96), color: sky[0], bottomColor: sky[1] },
    { path: createEllipsePath(sunCenter, sunRadius * 2.3), color: sun, opacity: 0.14 },
    { path: createEllipsePath(sunCenter, sunRadius * 1.55), color: sun, opacity: 0.22 },
    { path: createEllipsePath(sunCenter, sunRadius), color: sun },
    createClouds(random),
  ];
}

function createClouds(random: Random): Shape {
  const clouds = [random(30, 110), random(285, 370)].map((x) => {
    const y = random(26, 52);
    return (
      createEllipsePath([x, y], random(24, 36), 2.4) +
      createEllipsePath([x + random(-22, 22), y - 4], random(14, 22), 2.6)
    );
  });
  return { path: clouds.join(''), color: '#ffffff', opacity: 0.35 };
}

export function createBirds([x, y]: Point, color: string, random: Random): Shape {
  const birds = [0, 1, 2].map((index) => {
    const scale = random(0.7, 1.1);
    const birdY = y + random(-7, 7);
    return createPolygonPath(
      BIRD.map(([dx, dy]) => [x + index * 11 + dx * scale, birdY + dy * scale]),
    );
  });
  return { path: birds.join(''), color, opacity: 0.7 };
}

/** The sun's reflection on water that starts at `horizonY`. */
export function createGlints(sunX: number, horizonY: number, color: string, random: Random): Shape {
  const glints = [0.06, 0.14, 0.24, 0.36, 0.5, 0.66, 0.84].map((depth) =>
    createEllipsePath(
      [sunX + random(-14, 14) * depth, horizonY + depth * (SCENE_HEIGHT - horizonY)],
      random(9, 16) + depth * 14,
      0.6 + depth * 0.5,
    ),
  );
  return { path: glints.join(''), color, opacity: 0.85, bottomOpacity: 0.2 };
}

export function createPlume([x, y]: Point, random: Random): Shape {
  const puffs = [0, 1, 2, 3, 4, 5, 6].map((index) =>
    createEllipsePath(
      [x - index ** 2 * 1.5, y - index * 4.4 + random(-1, 1)],
      5 + index * 2.2,
      4 + index * 0.7,
    ),
  );
  return { path: puffs.join(''), color: '#fffaf0', opacity: 0.25, bottomOpacity: 0.75 };
}
