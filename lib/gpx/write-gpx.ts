import { splitTrackSegments } from '@/lib/activity/track-segments';
import { wrapLongitude } from '@/lib/geo/longitude';
import type { GpxDocument, GpxLine, GpxPoint, GpxWaypoint } from '@/lib/gpx/gpx-types';

const COORDINATE_DECIMALS = 7;
const ALTITUDE_DECIMALS = 2;
// XML 1.0 cannot represent these code points, not even as character references.
const INVALID_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** Serializes `document` as GPX 1.1, with elements in the order that the schema requires. */
export function writeGpx(document: GpxDocument): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Hutline" xmlns="http://www.topografix.com/GPX/1/1">',
    `<metadata>${writeTextElement('name', document.name)}</metadata>`,
    ...document.waypoints.map(writeWaypoint),
    ...document.lines.map(writeTrack),
    '</gpx>\n',
  ].join('\n');
}

function writeWaypoint(waypoint: GpxWaypoint): string {
  const children = [
    writeAltitude(waypoint.altM),
    writeTextElement('name', waypoint.name),
    writeTextElement('desc', waypoint.description),
    writeTextElement('sym', waypoint.symbol),
    writeTextElement('type', waypoint.type),
  ];
  return `<wpt ${writeCoordinates(waypoint)}>${children.join('')}</wpt>`;
}

function writeTrack(line: GpxLine): string {
  const segments = splitTrackSegments(line.points).map(
    (points) => `<trkseg>\n${points.map(writeTrackPoint).join('\n')}\n</trkseg>`,
  );
  return [`<trk>${writeTextElement('name', line.name)}`, ...segments, '</trk>'].join('\n');
}

function writeTrackPoint(point: GpxPoint): string {
  const time = point.t === null ? '' : `<time>${new Date(point.t).toISOString()}</time>`;
  return `<trkpt ${writeCoordinates(point)}>${writeAltitude(point.altM)}${time}</trkpt>`;
}

function writeCoordinates({ lat, lon }: GpxPoint | GpxWaypoint): string {
  const lonText = wrapLongitude(lon).toFixed(COORDINATE_DECIMALS);
  return `lat="${lat.toFixed(COORDINATE_DECIMALS)}" lon="${lonText}"`;
}

function writeAltitude(altM: number | null): string {
  return altM === null ? '' : `<ele>${altM.toFixed(ALTITUDE_DECIMALS)}</ele>`;
}

function writeTextElement(tagName: string, text: string | null): string {
  return text ? `<${tagName}>${escapeXmlText(text)}</${tagName}>` : '';
}

function escapeXmlText(text: string): string {
  return text
    .replace(INVALID_XML_CHARACTERS, '')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}
