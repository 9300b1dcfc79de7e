import type { Landscape } from '@/lib/api/generated/types.gen';
import { createBirds, createGlints, createPlume } from '@/lib/cover-art/atmosphere';
import type { CoverPalette } from '@/lib/cover-art/palettes';
import type { Random } from '@/lib/cover-art/random';
import { getSummit, scaleRidge, type Terrain } from '@/lib/cover-art/ridges';
import {
  createAreaPath,
  createBandPath,
  type Point,
  SCENE_HEIGHT,
  type Shape,
} from '@/lib/cover-art/shapes';
import { createConifersPath, createShadows, createSnow } from '@/lib/cover-art/terrain-details';
import { clamp } from '@/lib/math';

const LAKE_HORIZON_Y = 114;
const SEA_HORIZON_Y = 88;
const SEA_COLORS = { color: '#86b9bd', bottomColor: '#2c6a80' };
/** Inside a square crop, between a route card's match pill and the sun. */
const CRATER_X_RANGE = { min: 165, max: 195 };

interface SceneInput {
  ridges: Point[][];
  palette: CoverPalette;
  sunCenter: Point;
  random: Random;
}

function fillRidge(ridge: Point[], color: string, baseY = SCENE_HEIGHT): Shape {
  return { path: createAreaPath(ridge, baseY), color };
}

/** Haze that thickens towards `bottomY`, which separates a ridge from the next one. */
function createMist({ sky }: CoverPalette, bottomY: number, bottomOpacity: number): Shape {
  return { path: createBandPath(bottomY - 52, bottomY), color: sky[1], opacity: 0, bottomOpacity };
}

function createRange({ ridges, palette, random }: SceneInput, snowDepths = [0, 0]): Shape[] {
  return [0, 1].flatMap((index) => [
    fillRidge(ridges[index], palette.ridges[index]),
    ...(snowDepths[index] > 0 ? [createSnow(ridges[index], snowDepths[index], random)] : []),
    createShadows(ridges[index], 112 + index * 20, random),
    createMist(palette, 122 + index * 22, 0.5 - index * 0.22),
  ]);
}

function createForeground({ ridges, palette }: SceneInput): Shape[] {
  return [2, 3].map((index) => fillRidge(ridges[index], palette.ridges[index]));
}

function createMountains(input: SceneInput): Shape[] {
  const { ridges, palette, random } = input;
  const hasSnow = random(0, 1) > 0.5;
  return [
    ...createRange(input, [hasSnow ? 24 : 0, 0]),
    ...createForeground(input),
    { path: createConifersPath(ridges[3], 13, 0.16, random), color: palette.ridges[3] },
  ];
}

function createGlaciers(input: SceneInput): Shape[] {
  return [...createRange(input, [50, 15]), ...createForeground(input)];
}

function createForest({ ridges, palette, random }: SceneInput): Shape[] {
  const treeHeights = [0, 7, 13, 25];
  return ridges.flatMap((ridge, index) => [
    fillRidge(ridge, palette.ridges[index]),
    ...(index > 0
      ? [
          {
            path: createConifersPath(ridge, treeHeights[index], 0.9 - index * 0.2, random),
            color: palette.ridges[index],
          },
        ]
      : []),
    ...(index < 2 ? [createMist(palette, 122 + index * 22, 0.45)] : []),
  ]);
}

function createLakes(input: SceneInput): Shape[] {
  const { ridges, palette, sunCenter, random } = input;
  const farShore = ridges[1].map(([x, y]): Point => [x, y - 6]);
  const reflections = [ridges[0], farShore].map((ridge, index) => ({
    ...fillRidge(
      scaleRidge(ridge, LAKE_HORIZON_Y, () => -0.5),
      palette.ridges[index + 1],
      LAKE_HORIZON_Y,
    ),
    opacity: 0.24,
  }));
  const nearShore = ridges[3].map(([x, y]): Point => [
    x,
    174 - clamp(Math.abs(x - 230) / 170, 0, 1) * (34 + (157 - y) * 0.4),
  ]);
  const treePoints = nearShore.filter(([, y]) => y < SCENE_HEIGHT - 3);
  return [
    ...createRange({ ...input, ridges: [ridges[0], farShore] }),
    {
      path: createBandPath(LAKE_HORIZON_Y, SCENE_HEIGHT),
      color: palette.sky[0],
      bottomColor: palette.ridges[1],
    },
    ...reflections,
    createGlints(sunCenter[0], LAKE_HORIZON_Y, palette.sun, random),
    fillRidge(nearShore, palette.ridges[3], 180),
    { path: createConifersPath(treePoints, 22, 0.35, random), color: palette.ridges[3] },
  ];
}

function createCoast({ ridges, palette, sunCenter, random }: SceneInput): Shape[] {
  const headlands = ridges.flatMap((ridge, index) => {
    const waterlineY = SEA_HORIZON_Y + [2, 22, 46, 76][index];
    const tipX = [225, 180, 205, 150][index] + random(-14, 14);
    const summitY = getSummit(ridge)[1];
    const plateau = ridge.map(([x, y]): Point => [
      x,
      waterlineY - 46 + (y - summitY) * 0.35 + x * 0.08 + random(-0.6, 0.6),
    ]);
    const cliff = scaleRidge(
      plateau,
      waterlineY,
      (x) => clamp((tipX - x) / random(18, 26), 0, 1) ** 0.7,
    );
    const surf = cliff.map(([x]): Point => [
      x,
      waterlineY + clamp((tipX + 18 - x) / 24, 0, 1) * random(1, 2.2),
    ]);
    return [
      { ...fillRidge(surf, '#ffffff', waterlineY), opacity: 0.5 },
      fillRidge(cliff, palette.ridges[index], waterlineY),
    ];
  });
  return [
    { path: createBandPath(SEA_HORIZON_Y, SCENE_HEIGHT), ...SEA_COLORS },
    createGlints(sunCenter[0], SEA_HORIZON_Y, palette.sun, random),
    { ...createGlints(random(330, 370), SEA_HORIZON_Y + 8, '#ffffff', random), opacity: 0.12 },
    ...headlands,
    createBirds([sunCenter[0] + 42, 62], palette.ridges[3], random),
  ];
}

function createVolcanic(input: SceneInput): Shape[] {
  const { ridges, random } = input;
  const craterX = clamp(getSummit(ridges[0])[0], CRATER_X_RANGE.min, CRATER_X_RANGE.max);
  const crater: Point = [craterX, random(42, 48)];
  const cone = scaleRidge(ridges[0], 104, () => 0.55).map(([x, y]): Point => {
    const distance = Math.abs(x - crater[0]);
    const drop = distance < 9 ? (9 - distance) * 0.3 : 78 * (1 - Math.exp((9 - distance) / 70));
    return [x, Math.min(y, crater[1] + drop + random(-0.7, 0.7))];
  });
  return [
    createPlume(crater, random),
    ...createRange({ ...input, ridges: [cone, ridges[1]] }),
    ...createForeground(input),
  ];
}

function createHills(input: SceneInput): Shape[] {
  const { ridges, palette, sunCenter, random } = input;
  return [
    ...[0, 1].flatMap((index) => [
      fillRidge(ridges[index], palette.ridges[index]),
      createMist(palette, 122 + index * 22, 0.45 - index * 0.2),
    ]),
    ...createForeground(input),
    createBirds([sunCenter[0] + 40, 44], palette.ridges[3], random),
  ];
}

function createDesert(input: SceneInput): Shape[] {
  const [farRidge, ...dunes] = input.ridges;
  const summitY = getSummit(farRidge)[1];
  const mesas = farRidge.map(([x, y]): Point => {
    const depth = y - summitY;
    return [
      x,
      54 +
        clamp((depth - 16) * 7, 0, 18) +
        Math.max(0, depth - 18) * 0.9 +
        depth * 0.12 +
        input.random(-0.5, 0.5),
    ];
  });
  return createHills({ ...input, ridges: [mesas, ...dunes] });
}

export const LANDSCAPE_SCENES: Record<
  Landscape,
  { terrain: Terrain; createShapes: (input: SceneInput) => Shape[] }
> = {
  mountains: { terrain: { relief: 1, roughness: 6 }, createShapes: createMountains },
  glaciers: { terrain: { relief: 1.08, roughness: 7 }, createShapes: createGlaciers },
  lakes: { terrain: { relief: 0.9, roughness: 4 }, createShapes: createLakes },
  forest: { terrain: { relief: 0.72, roughness: 0 }, createShapes: createForest },
  coast: { terrain: { relief: 0.7, roughness: 4 }, createShapes: createCoast },
  volcanic: { terrain: { relief: 0.75, roughness: 3 }, createShapes: createVolcanic },
  moorland: { terrain: { relief: 0.68, roughness: 0 }, createShapes: createHills },
  desert: { terrain: { relief: 0.62, roughness: 0 }, createShapes: createDesert },
};
