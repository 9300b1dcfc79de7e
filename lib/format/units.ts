import type { Units } from '@/lib/api/generated/types.gen';

export const BYTES_PER_MB = 1_000_000;
export const SECONDS_PER_HOUR = 3600;

const KM_PER_MILE = 1.609344;
const METRES_PER_FOOT = 0.3048;

/** Converts stored metric values to and from the hiker's units. */
export interface UnitSystem {
  distanceUnit: string;
  elevationUnit: string;
  speedUnit: string;
  temperatureUnit: string;
  /** Also converts km/h to the speed unit. */
  convertFromKm(km: number): number;
  convertToKm(distance: number): number;
  convertFromM(metres: number): number;
  convertToM(length: number): number;
  convertFromCelsius(celsius: number): number;
}

export const UNIT_SYSTEMS: Record<Units, UnitSystem> = {
  metric: {
    distanceUnit: 'km',
    elevationUnit: 'm',
    speedUnit: 'km/h',
    temperatureUnit: '°C',
    convertFromKm: (km) => km,
    convertToKm: (km) => km,
    convertFromM: (metres) => metres,
    convertToM: (metres) => metres,
    convertFromCelsius: (celsius) => celsius,
  },
  imperial: {
    distanceUnit: 'mi',
    elevationUnit: 'ft',
    speedUnit: 'mph',
    temperatureUnit: '°F',
    convertFromKm: (km) => km / KM_PER_MILE,
    convertToKm: (miles) => miles * KM_PER_MILE,
    convertFromM: (metres) => metres / METRES_PER_FOOT,
    convertToM: (feet) => feet * METRES_PER_FOOT,
    convertFromCelsius: (celsius) => celsius * 1.8 + 32,
  },
};
