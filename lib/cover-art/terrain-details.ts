import { maxIndex } from 'd3-array';

import { createRandomValues, type Random } from '@/lib/cover-art/random';
import { getSummit, sampleValues } from '@/lib/cover-art/ridges';
import { createPolygonPath, type Point, SCENE_WIDTH, type Shape } from '@/lib/cover-art/shapes';

const PEAK_RADIUS_POINT_COUNT = 6;
const SHADOW_COLOR = '#241f45';

// The right half of each symmetric outline, from the top, for a height of 1.
// prettier-ignore
const CONIFER_HALF: Point[] = [[0, 1], [0.13, 0.66], [0.06, 0.67], [0.21, 0.34], [0.11, 0.36], [0.3, -0.02], [0.2, -0.3]];
const CONIFER: Point[] = [
  ...CONIFER_HALF,
  ...CONIFER_HALF.slice(1)
    .map(([x, y]): Point => [-x, y])
    .reverse(),
];

function findPeakIndexes(ridge: Point[]): number[] {
  return ridge.flatMap(([, y], index) => {
    const neighbours = ridge.slice(
      Math.max(0, index - PEAK_RADIUS_POINT_COUNT),
      index + PEAK_RADIUS_POINT_COUNT + 1,
    );
    return neighbours.every(([, neighbourY]) => neighbourY >= y) ? [index] : [];
  });
}

/** Shades the left face of each peak, away from the sun. */
export function createShadows(ridge: Point[], baseY: number, random: Random): Shape {
  const faces = findPeakIndexes(ridge).map((peakIndex, order, peakIndexes) => {
    const slope = ridge.slice(peakIndexes[order - 1] ?? 0, peakIndex + 1);
    const face = slope.slice(maxIndex(slope, ([, y]) => y));
    if (face.length < 3) return '';
    const [peakX, peakY] = ridge[peakIndex];
    const spur = [0.14, 0.26, 0.44, 0.62, 1].map((depth, index): Point => [
      peakX + (index % 2 === 0 ? -1 : 1) * random(1, 4 + 8 * depth),
      peakY + depth * (baseY - peakY),
    ]);
    return createPolygonPath([...face, ...spur, [face[0][0] - (baseY - face[0][1]) * 0.6, baseY]]);
  });
  return { path: faces.join(''), color: SHADOW_COLOR, opacity: 0.2, bottomOpacity: 0 };
}

/** Covers the top `depth` units of the ridge, down to an uneven snow line. */
export function createSnow(ridge: Point[], depth: number, random: Random): Shape {
  const snowLineY = getSummit(ridge)[1] + depth;
  const gullies = createRandomValues(random, 34);
  const lowerEdge = ridge.map(([x, y]): Point => {
    const thickness = Math.max(0, snowLineY - y);
    const coverage = 0.45 + 0.6 * sampleValues(gullies, x / SCENE_WIDTH) + random(-0.08, 0.08);
    return [x, y + thickness * coverage];
  });
  return {
    path: createPolygonPath([...ridge, ...lowerEdge.reverse()]),
    color: '#fdfbf7',
    opacity: 0.94,
  };
}

/** One tree on about `density` of the points, in groups. */
export function createConifersPath(
  points: Point[],
  height: number,
  density: number,
  random: Random,
): string {
  const phase = random(0, 2 * Math.PI);
  return points
    .filter(([x]) => random(0, 1) < density * (1 + Math.sin(x / 19 + phase)))
    .map(([x, y]) => {
      const size = height * random(0.6, 1.15);
      return createPolygonPath(CONIFER.map(([dx, dy]) => [x + dx * size, y - dy * size]));
    })
    .join('');
}
