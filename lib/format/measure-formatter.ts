import type { TFunction } from 'i18next';

import { BYTES_PER_MB, type UnitSystem } from '@/lib/format/units';

const BYTES_PER_GB = 1_000_000_000;

/** A number and its unit, for layouts that style them differently. */
export interface Measure {
  value: string;
  unit: string;
}

export const UNKNOWN_MEASURE: Measure = { value: '–', unit: '' };

interface ElevationOptions {
  /** Rounds to 10, or to 100 from 2,000 up, and adds "≈". */
  isApproximate?: boolean;
}

export interface MeasureFormatter {
  formatNumber(value: number, fractionDigits?: number): string;
  /** "16.4 km", "20 km", "118 km": at most one decimal, and none from 100 up. */
  formatDistance(km: number): string;
  /** "150 m" below one kilometre, otherwise as formatDistance. */
  formatShortDistance(metres: number): string;
  /** "1,120 m" */
  formatElevation(metres: number, options?: ElevationOptions): string;
  /** "2.8 km/h" */
  formatSpeed(kmPerHour: number): string;
  /** "20 °C" */
  formatTemperature(celsius: number): string;
  /** "45 min", "6 h", "6 h 15" */
  formatDuration(seconds: number): string;
  /** "48 MB", "1.2 GB" */
  formatFileSize(bytes: number): string;
  getDistanceMeasure(km: number): Measure;
  getElevationMeasure(metres: number, options?: ElevationOptions): Measure;
  getSpeedMeasure(kmPerHour: number): Measure;
  getTemperatureMeasure(celsius: number): Measure;
  /** "5:58" and "h" */
  getDurationMeasure(seconds: number): Measure;
}

// On Hermes each Intl.NumberFormat allocates a platform formatter, so instances are reused.
const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(language: string, fractionDigits: number): Intl.NumberFormat {
  const key = `${language}/${fractionDigits}`;
  const numberFormat =
    numberFormats.get(key) ??
    new Intl.NumberFormat(language, { maximumFractionDigits: fractionDigits });
  numberFormats.set(key, numberFormat);
  return numberFormat;
}

/** Joins with a no-break space, so that the unit never wraps away from its value. */
function joinMeasure({ value, unit }: Measure): string {
  return `${value}\u00a0${unit}`;
}

function splitDuration(seconds: number): { hours: number; minutes: number } {
  const totalMinutes = Math.round(seconds / 60);
  return { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
}

function padMinutes(minutes: number): string {
  return String(minutes).padStart(2, '0');
}

export function createMeasureFormatter(t: TFunction, units: UnitSystem): MeasureFormatter {
  const language = t('format.language');

  function formatNumber(value: number, fractionDigits = 0): string {
    // `|| 0` replaces negative zero, which would print as "-0".
    const roundedValue = Number(value.toFixed(fractionDigits)) || 0;
    return getNumberFormat(language, fractionDigits).format(roundedValue);
  }

  function getDistanceMeasure(km: number): Measure {
    const distance = units.convertFromKm(km);
    return { value: formatNumber(distance, distance < 100 ? 1 : 0), unit: units.distanceUnit };
  }

  function getElevationMeasure(metres: number, options?: ElevationOptions): Measure {
    const elevation = units.convertFromM(metres);
    const unit = units.elevationUnit;
    if (!options?.isApproximate) return { value: formatNumber(elevation), unit };
    const step = elevation < 2000 ? 10 : 100;
    return { value: `≈${formatNumber(Math.round(elevation / step) * step)}`, unit };
  }

  function getSpeedMeasure(kmPerHour: number): Measure {
    return { value: formatNumber(units.convertFromKm(kmPerHour), 1), unit: units.speedUnit };
  }

  function getTemperatureMeasure(celsius: number): Measure {
    return { value: formatNumber(units.convertFromCelsius(celsius)), unit: units.temperatureUnit };
  }

  return {
    formatNumber,
    getDistanceMeasure,
    getElevationMeasure,
    getSpeedMeasure,
    getTemperatureMeasure,
    formatDistance: (km) => joinMeasure(getDistanceMeasure(km)),
    formatElevation: (metres, options) => joinMeasure(getElevationMeasure(metres, options)),
    formatSpeed: (kmPerHour) => joinMeasure(getSpeedMeasure(kmPerHour)),
    formatTemperature: (celsius) => joinMeasure(getTemperatureMeasure(celsius)),

    formatShortDistance(metres) {
      if (Math.round(metres / 10) >= 100) return joinMeasure(getDistanceMeasure(metres / 1000));
      const roundedLength = Math.round(units.convertFromM(metres) / 10) * 10;
      return joinMeasure({ value: formatNumber(roundedLength), unit: units.elevationUnit });
    },

    formatDuration(seconds) {
      const { hours, minutes } = splitDuration(seconds);
      if (hours === 0) return `${minutes}\u00a0min`;
      return minutes === 0 ? `${hours}\u00a0h` : `${hours}\u00a0h\u00a0${padMinutes(minutes)}`;
    },

    getDurationMeasure(seconds) {
      const { hours, minutes } = splitDuration(seconds);
      return { value: `${hours}:${padMinutes(minutes)}`, unit: 'h' };
    },

    formatFileSize(bytes) {
      if (bytes >= BYTES_PER_GB) {
        return joinMeasure({
          value: formatNumber(bytes / BYTES_PER_GB, 1),
          unit: t('format.gigabytes'),
        });
      }
      const sizeMb = bytes / BYTES_PER_MB;
      return joinMeasure({
        value: formatNumber(sizeMb, sizeMb < 10 ? 1 : 0),
        unit: t('format.megabytes'),
      });
    },
  };
}
