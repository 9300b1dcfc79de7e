import { scaleLinear } from 'd3-scale';
import { PNG } from 'pngjs';

import { getTerrainAltitudeM, LAKE_LEVEL_M, WORLD_SIZE_KM } from '@/dev/tiles/terrain';
import { clamp, interpolateNumber } from '@/lib/math';

const TILE_SIZE_PX = 256;
/** One extra pixel on each side makes slopes, and so shading, seamless across tiles. */
const GRID_SIZE_PX = TILE_SIZE_PX + 2;
const MIN_WAVELENGTH_PX = 10;
const TINT_STEP_M = 25;
const LAKE_COLOR = [160, 198, 222];
const CONTOUR_COLOR = [140, 120, 84];

const tintScale = scaleLinear(
  [LAKE_LEVEL_M, 1500, 2000, 2350, 2700],
  [
    [176, 206, 150],
    [194, 217, 165],
    [214, 222, 184],
    [224, 218, 200],
    [244, 241, 235],
  ],
).clamp(true);
const TINTS = Array.from({ length: 160 }, (_, index) => [...tintScale(index * TINT_STEP_M)]);

function getContourIntervalM(zoom: number): number {
  if (zoom >= 14) return 20;
  if (zoom >= 12) return 50;
  return zoom >= 11 ? 100 : 200;
}

/** Few distinct values keep the PNG small. */
function quantizeValue(value: number, stepCount: number): number {
  return Math.round(value * stepCount) / stepCount;
}

function getContourOpacity(altitudeM: number, risePerPixelM: number, intervalM: number): number {
  const contourIndex = Math.round(altitudeM / intervalM);
  const distancePx = Math.abs(altitudeM - contourIndex * intervalM) / risePerPixelM;
  const maxOpacity = contourIndex % 5 === 0 ? 0.5 : 0.24;
  return quantizeValue(clamp(1 - distancePx, 0, 1), 4) * maxOpacity;
}

function sampleAltitudes(x: number, y: number, pixelSizeKm: number): Float32Array {
  return new Float32Array(GRID_SIZE_PX ** 2).map((_, index) => {
    const xKm = (x * TILE_SIZE_PX + (index % GRID_SIZE_PX) - 0.5) * pixelSizeKm;
    const yKm = (y * TILE_SIZE_PX + Math.floor(index / GRID_SIZE_PX) - 0.5) * pixelSizeKm;
    return getTerrainAltitudeM(xKm, yKm, MIN_WAVELENGTH_PX * pixelSizeKm);
  });
}

/** Renders generated terrain with altitude tints, hillshade, contours and lakes. */
export function renderTile(zoom: number, x: number, y: number): Buffer {
  const pixelSizeKm = WORLD_SIZE_KM / 2 ** zoom / TILE_SIZE_PX;
  const altitudesM = sampleAltitudes(x, y, pixelSizeKm);
  const intervalM = getContourIntervalM(zoom);
  const image = new PNG({ width: TILE_SIZE_PX, height: TILE_SIZE_PX });
  image.data.fill(255);

  for (let pixelIndex = 0; pixelIndex < TILE_SIZE_PX ** 2; pixelIndex++) {
    const row = Math.floor(pixelIndex / TILE_SIZE_PX);
    const index = (row + 1) * GRID_SIZE_PX + (pixelIndex % TILE_SIZE_PX) + 1;
    const altitudeM = altitudesM[index];
    const eastRiseM = (altitudesM[index + 1] - altitudesM[index - 1]) / 2;
    const southRiseM = (altitudesM[index + GRID_SIZE_PX] - altitudesM[index - GRID_SIZE_PX]) / 2;
    const riseM = Math.sqrt(eastRiseM ** 2 + southRiseM ** 2) + 1e-6;

    // The light comes from the north-west.
    const slopeTowardsLight = (eastRiseM + southRiseM) / (pixelSizeKm * 1000);
    const shade = quantizeValue(0.97 + clamp(slopeTowardsLight * 0.24, -0.16, 0.07), 80);
    const contourOpacity = getContourOpacity(altitudeM, riseM, intervalM);
    const lakeOpacity = clamp((LAKE_LEVEL_M - altitudeM) / riseM + 0.5, 0, 1);
    const tint = TINTS[Math.round(altitudeM / TINT_STEP_M)];

    for (let channel = 0; channel < 3; channel++) {
      const land = interpolateNumber(tint[channel] * shade, CONTOUR_COLOR[channel], contourOpacity);
      image.data[pixelIndex * 4 + channel] = interpolateNumber(
        land,
        LAKE_COLOR[channel],
        lakeOpacity,
      );
    }
  }
  return PNG.sync.write(image, {
    colorType: 2,
    filterType: 0,
    deflateLevel: 4,
    deflateStrategy: 0,
  });
}
