import { createNoise2D } from 'simplex-noise';

import type { LatLon } from '@/lib/geo/geo-point';
import { convertToWorld } from '@/lib/map/viewport';
import { createSeededRandom } from '@/lib/seeded-random';

/** The width of the Web Mercator plane. */
export const WORLD_SIZE_KM = 40_075;
export const LAKE_LEVEL_M = 1110;

const MEAN_ALTITUDE_M = 1750;
const OCTAVES = [
  { wavelengthKm: 30, amplitudeM: 600 },
  { wavelengthKm: 13, amplitudeM: 400 },
  { wavelengthKm: 5.5, amplitudeM: 140 },
  { wavelengthKm: 2.3, amplitudeM: 46 },
  { wavelengthKm: 0.9, amplitudeM: 13 },
  { wavelengthKm: 0.35, amplitudeM: 4 },
];

const getNoise = createNoise2D(createSeededRandom(2027));

/** Coordinates are on the Web Mercator plane. Detail finer than `minWavelengthKm` is omitted. */
export function getTerrainAltitudeM(xKm: number, yKm: number, minWavelengthKm = 0): number {
  let altitudeM = MEAN_ALTITUDE_M;
  for (const { wavelengthKm, amplitudeM } of OCTAVES) {
    if (wavelengthKm < minWavelengthKm) break;
    altitudeM += amplitudeM * getNoise(xKm / wavelengthKm, yKm / wavelengthKm);
  }
  return altitudeM;
}

export function getTerrainAltitudeAt(location: LatLon): number {
  const { x, y } = convertToWorld(location);
  return getTerrainAltitudeM(x * WORLD_SIZE_KM, y * WORLD_SIZE_KM);
}
