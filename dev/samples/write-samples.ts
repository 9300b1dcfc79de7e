import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildSamplePath } from '@/dev/samples/sample-path';
import { SAMPLE_TREKS, type SampleTrek } from '@/dev/samples/sample-treks';
import type { PoiType } from '@/lib/api/generated/types.gen';
import type { GeoPoint } from '@/lib/geo/geo-point';

const SHARED_FACTS = `revised_on = 2027-01-08
is_sample = true
region = "Sample Alps"
country_code = "CH"
remoteness = 2
popularity = 10
transport_access = true

[weather]
high_c = [-2, -1, 2, 6, 11, 15, 18, 18, 13, 9, 3, -1]
low_c = [-10, -10, -7, -3, 1, 5, 7, 7, 4, 0, -5, -9]
rain_days = [10, 9, 10, 11, 14, 14, 12, 12, 10, 9, 10, 10]
`;

const BOOKING_NOTES: Partial<Record<PoiType, string>> = {
  hut: 'Half board. Book a few days ahead.',
  lodging: 'Private rooms and a dormitory.',
  transport: 'Hourly service from the valley.',
};
const OPEN_MONTHS: Partial<Record<PoiType, string>> = { hut: 'Jun-Sep', lodging: 'all year' };

function buildRouteToml({ facts }: SampleTrek): string {
  const lines = Object.entries(facts).map(([key, value]) => `${key} = ${JSON.stringify(value)}`);
  return [...lines, SHARED_FACTS].join('\n');
}

function buildPointsCsv({ points }: SampleTrek, path: GeoPoint[]): string {
  const rows = points.map(([fraction, type, name, role]) => {
    const { lat, lon, altM } = path[Math.round(fraction * (path.length - 1))];
    return [
      name,
      type,
      lat,
      lon,
      altM,
      role && 'yes',
      OPEN_MONTHS[type],
      BOOKING_NOTES[type],
    ].join();
  });
  return ['name,type,lat,lon,alt_m,stage_end,open_months,booking_note', ...rows].join('\n');
}

function buildTrackGeoJson({ isOutAndBack }: SampleTrek, path: GeoPoint[]): string {
  const track = isOutAndBack ? [...path, ...path.slice(0, -1).reverse()] : path;
  const coordinates = track.map(({ lon, lat, altM }) => [lon, lat, altM]);
  return JSON.stringify({ type: 'LineString', coordinates });
}

/** Writes one route directory per sample trek, for `flask catalog import`. */
export function writeSampleTreks(outputDirectory: string): void {
  for (const trek of SAMPLE_TREKS) {
    const routeDirectory = join(outputDirectory, trek.facts.slug);
    const path = buildSamplePath(trek);
    mkdirSync(routeDirectory, { recursive: true });
    writeFileSync(join(routeDirectory, 'route.toml'), buildRouteToml(trek));
    writeFileSync(join(routeDirectory, 'points.csv'), buildPointsCsv(trek, path));
    writeFileSync(join(routeDirectory, 'track.geojson'), buildTrackGeoJson(trek, path));
  }
}
