import { parse } from 'txml/txml';

import { GpxError } from '@/lib/gpx/gpx-error';
import type { GpxDocument, GpxLine, GpxPoint, GpxWaypoint } from '@/lib/gpx/gpx-types';
import type { XmlElement, XmlNode } from '@/lib/gpx/xml-elements';
import { findChildren, getChildText, isElementNamed } from '@/lib/gpx/xml-elements';

const ROOT_START_PATTERN = /<(?:[\w.-]+:)?gpx[\s>/]/;
const ROOT_END_PATTERN = /<\/(?:[\w.-]+:)?gpx\s*>|<(?:[\w.-]+:)?gpx(?:\s[^<>]*)?\/>/;
/** If one of these is not closed, txml reads the text again until memory runs out. */
const RAW_TEXT_START_PATTERN = /<(script|style)(?:\s|\s[^<>]*[^</>])?>/g;
const TIME_ZONE_PATTERN = /(?:Z|[+-]\d\d:?\d\d)$/i;

// Devices write values such as -32768 or 9999 when they have no altitude.
const MIN_ALTITUDE_M = -500;
const MAX_ALTITUDE_M = 9000;

/** Reads GPX 1.0 or 1.1. Lines without points are dropped. Throws `GpxError`. */
export function parseGpx(text: string): GpxDocument {
  const root = parseRootElement(text);
  const [metadata = root] = findChildren(root, 'metadata');
  const tracks = findChildren(root, 'trk').map(readTrack);
  const routes = findChildren(root, 'rte').map(readRoute);
  return {
    name: readName(metadata),
    lines: [...tracks, ...routes].filter((line) => line.points.length > 0),
    waypoints: findChildren(root, 'wpt').map(readWaypoint),
  };
}

function parseRootElement(text: string): XmlElement {
  if (!ROOT_START_PATTERN.test(text)) throw new GpxError('notGpx', 'text has no gpx element');
  // txml accepts unclosed elements, so half a file would read as a shorter track.
  if (!ROOT_END_PATTERN.test(text)) throw new GpxError('truncated', 'gpx element is not closed');
  const root = parseXml(text).find((node) => isElementNamed(node, 'gpx'));
  if (!root) throw new GpxError('notGpx', 'root element is not gpx');
  return root;
}

function parseXml(text: string): XmlNode[] {
  for (const { 1: tagName, index } of text.matchAll(RAW_TEXT_START_PATTERN)) {
    if (!text.includes(`</${tagName}>`, index)) {
      throw new GpxError('malformed', `${tagName} element at offset ${index} is not closed`);
    }
  }
  try {
    // The default selfClosingTags are HTML's and include `link`, which has children in GPX.
    return parse(text, { decodeEntities: true, keepWhitespace: true, selfClosingTags: [] });
  } catch (cause) {
    throw new GpxError('malformed', 'text is not well-formed XML', { cause });
  }
}

function readTrack(track: XmlElement): GpxLine {
  const points = findChildren(track, 'trkseg')
    .map((segment) => findChildren(segment, 'trkpt'))
    .filter((elements) => elements.length > 0)
    .flatMap((elements, segmentIndex) => elements.map((point) => readPoint(point, segmentIndex)));
  return { name: readName(track), points };
}

function readRoute(route: XmlElement): GpxLine {
  const points = findChildren(route, 'rtept')
    .flatMap((routePoint) => [routePoint, ...findGarminShapePoints(routePoint)])
    .map((point) => readPoint(point, 0));
  return { name: readName(route), points };
}

/** Garmin stores the path from one `rtept` to the next in an extension of the first. */
function findGarminShapePoints(routePoint: XmlElement): XmlElement[] {
  return findChildren(routePoint, 'extensions')
    .flatMap((extensions) => findChildren(extensions, 'RoutePointExtension'))
    .flatMap((extension) => findChildren(extension, 'rpt'));
}

function readWaypoint(element: XmlElement): GpxWaypoint {
  const { lat, lon, altM } = readPoint(element, 0);
  return {
    lat,
    lon,
    altM,
    name: readName(element),
    description: getChildText(element, 'desc') ?? getChildText(element, 'cmt'),
    symbol: getChildText(element, 'sym'),
    type: getChildText(element, 'type'),
  };
}

function readPoint(element: XmlElement, segmentIndex: number): GpxPoint {
  const lat = parseNumber(element.attributes.lat);
  const lon = parseNumber(element.attributes.lon);
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
    const attributes = JSON.stringify(element.attributes);
    const message = `lat must be within ±90 and lon within ±180, got ${attributes}`;
    throw new GpxError('invalidCoordinate', message);
  }
  return { lat, lon, altM: readAltitudeM(element), t: readTime(element), segmentIndex };
}

function readAltitudeM(point: XmlElement): number | null {
  const altM = parseNumber(getChildText(point, 'ele'));
  return altM >= MIN_ALTITUDE_M && altM <= MAX_ALTITUDE_M ? altM : null;
}

function readTime(point: XmlElement): number | null {
  const text = getChildText(point, 'time');
  if (text === null) return null;
  // GPX times are UTC, whereas Date.parse reads a time without an offset as local.
  const time = Date.parse(TIME_ZONE_PATTERN.test(text) ? text : `${text}Z`);
  return Number.isNaN(time) ? null : time;
}

function readName(element: XmlElement): string | null {
  return getChildText(element, 'name')?.replace(/\s+/g, ' ') ?? null;
}

/** Returns NaN for blank text. Exporters that format by locale write a decimal comma. */
function parseNumber(text: string | null | undefined): number {
  if (!text?.trim()) return NaN;
  return Number(text) || Number(text.replace(',', '.'));
}
