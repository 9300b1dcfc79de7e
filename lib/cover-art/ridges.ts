import { maxIndex, pairs, sum } from 'd3-array';

import { createRandomValues, type Random } from '@/lib/cover-art/random';
import { type Point, SCENE_WIDTH } from '@/lib/cover-art/shapes';
import { clamp, interpolateNumber } from '@/lib/math';

const OUTLINE_POINT_COUNT = 101;
const GENERATED_PROFILE_LENGTH = 48;

export interface Terrain {
  /** Multiplies the height of every ridge. */
  relief: number;
  /** Amplitude of the rock noise, in scene units. At 0 the ridges are rounded hills. */
  roughness: number;
}

/** From far to near. `profileShare` is the fraction of the route's profile that a ridge shows. */
const LAYERS = [
  { baseY: 98, height: 66, maxMeanSlope: 0.8, profileShare: 0.45 },
  { baseY: 116, height: 42, maxMeanSlope: 0.62, profileShare: 1 },
  { baseY: 138, height: 36, maxMeanSlope: 0.4, profileShare: 0.4 },
  { baseY: 157, height: 26, maxMeanSlope: 0.22, profileShare: 0.28 },
];

function normalizeValues(values: number[]): number[] {
  const min = Math.min(...values);
  const range = Math.max(...values) - min || 1;
  return values.map((value) => (value - min) / range);
}

/** `position` runs from 0 at the first value to 1 at the last, and is mirrored beyond them. */
export function sampleValues(values: number[], position: number): number {
  const exactIndex = (1 - Math.abs(1 - Math.abs(position))) * (values.length - 1);
  const index = Math.min(Math.floor(exactIndex), values.length - 2);
  return interpolateNumber(values[index], values[index + 1], exactIndex - index);
}

function smoothValues(values: number[]): number[] {
  return values.map(
    (_, index) =>
      sum([-2, -1, 0, 1, 2], (offset) => values[clamp(index + offset, 0, values.length - 1)]) / 5,
  );
}

/** The profile scaled to [0, 1]. Seeded relief adds peaks to a flat, monotonic or missing one. */
function createHeights(profileM: number[], terrain: Terrain, random: Random): number[] {
  const relief = createRandomValues(random, 21).map((value, index) => value + (index % 2) * 0.6);
  const reliefWeight = 0.12 + 0.03 * terrain.roughness;
  const profile =
    profileM.length > 1
      ? normalizeValues(profileM)
      : new Array<number>(GENERATED_PROFILE_LENGTH).fill(0);
  return normalizeValues(
    profile.map(
      (height, index) => height + reliefWeight * sampleValues(relief, index / (profile.length - 1)),
    ),
  );
}

/** Four outlines. The farthest enlarges the route's summit and the second is its whole profile. */
export function createRidges(profileM: number[], terrain: Terrain, random: Random): Point[][] {
  const heights = createHeights(profileM, terrain, random);
  const summitPosition = maxIndex(heights) / (heights.length - 1);
  const centers = [summitPosition + random(0.025, 0.05), 0.5, random(0.2, 0.4), random(0.6, 0.85)];
  const positions = Array.from(
    { length: OUTLINE_POINT_COUNT },
    (_, index) => index / (OUTLINE_POINT_COUNT - 1),
  );

  return LAYERS.map((layer, layerIndex) => {
    const samples = positions.map((position) =>
      sampleValues(heights, centers[layerIndex] + (position - 0.5) * layer.profileShare),
    );
    const values = normalizeValues(
      terrain.roughness > 0 ? samples : smoothValues(smoothValues(samples)),
    );
    const variation = sum(pairs(values), ([from, to]) => Math.abs(to - from));
    const height =
      Math.min(layer.height, (layer.maxMeanSlope * SCENE_WIDTH) / variation) * terrain.relief;
    const noise = createRandomValues(random, 41);
    const noiseHeight = terrain.roughness * (1 - layerIndex * 0.22);

    return positions.map((position, index): Point => {
      const offset = (sampleValues(noise, position) - 0.5 + random(-0.2, 0.2)) * noiseHeight;
      return [position * SCENE_WIDTH, layer.baseY - values[index] * height + offset];
    });
  });
}

/** Moves each point towards `baseY`. `getScale` maps x to the share of its height that remains. */
export function scaleRidge(
  ridge: Point[],
  baseY: number,
  getScale: (x: number) => number,
): Point[] {
  return ridge.map(([x, y]) => [x, interpolateNumber(baseY, y, getScale(x))]);
}

export function getSummit(ridge: Point[]): Point {
  return ridge[maxIndex(ridge, ([, y]) => -y)];
}
