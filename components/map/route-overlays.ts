import type { MapLine, MapLineStyle, MapMarker } from '@/components/map/map-types';
import { POI_STYLES } from '@/components/ui/poi-style';
import { splitTrackSegments } from '@/lib/activity/track-segments';
import type { Poi, TrackPoint } from '@/lib/api/generated/types.gen';
import { getDistanceM, type LatLon } from '@/lib/geo/geo-point';
import { getPointAtKm, sliceLine, type KmRange } from '@/lib/geo/line-queries';
import type { RouteLine } from '@/lib/geo/route-line';
import { i18n } from '@/lib/i18n/i18n';

interface DrawableRoute {
  line: RouteLine;
  lineToleranceM: number;
}

const SAME_ENDPOINT_DISTANCE_M = 150;

const ENDPOINT_STYLES = {
  start: { icon: 'play', tone: 'success' },
  finish: { icon: 'flag-checkered', tone: 'text' },
  startAndFinish: { icon: 'flag', tone: 'primary' },
} as const;

/** Builds the line of a route, or of its part within `rangeKm`. An outline gets its own style. */
export function buildRouteMapLine(route: DrawableRoute, rangeKm?: KmRange): MapLine {
  const { line, lineToleranceM } = route;
  return {
    id: 'route',
    points: rangeKm ? sliceLine(line, rangeKm.startKm, rangeKm.endKm).points : line.points,
    style: lineToleranceM > 0 ? 'outline' : 'route',
  };
}

export function hasOutline(lines: readonly MapLine[]): boolean {
  return lines.some((line) => line.style === 'outline');
}

/** Builds one stage, highlighted over the rest of its route. */
export function buildStageLines(route: DrawableRoute, stage: KmRange): MapLine[] {
  return [
    { id: 'whole-route', points: route.line.points, style: 'muted' },
    buildRouteMapLine(route, stage),
  ];
}

/** Builds one line for each track segment, so that nothing is drawn across a pause. */
export function buildTrackLines(points: readonly TrackPoint[], style: MapLineStyle): MapLine[] {
  return splitTrackSegments(points).map((segment, index) => ({
    id: `track-${index}`,
    points: segment,
    style,
  }));
}

/** Builds a marker for each night. Pass `nightNumbers` when rest days leave gaps in 1, 2, 3. */
export function buildNightMarkers(
  line: RouteLine,
  nightKms: readonly number[],
  nightNumbers?: readonly number[],
): MapMarker[] {
  return nightKms.map((km, index) => {
    const number = nightNumbers?.[index] ?? index + 1;
    return {
      ...pickLatLon(getPointAtKm(line, km)),
      id: `night-${index}`,
      label: String(number),
      tone: 'info',
      accessibilityLabel: i18n.t('map.night', { number }),
    };
  });
}

export function buildEndpointMarker(
  kind: keyof typeof ENDPOINT_STYLES,
  location: LatLon,
): MapMarker {
  return {
    ...pickLatLon(location),
    ...ENDPOINT_STYLES[kind],
    id: kind,
    accessibilityLabel: i18n.t(`map.${kind}`),
  };
}

/** Builds start and finish markers, or one for a loop. List them before the night markers. */
export function buildEndpointMarkers(points: readonly LatLon[]): MapMarker[] {
  if (points.length === 0) return [];

  const start = points[0];
  const finish = points[points.length - 1];
  return getDistanceM(start, finish) <= SAME_ENDPOINT_DISTANCE_M
    ? [buildEndpointMarker('startAndFinish', start)]
    : [buildEndpointMarker('start', start), buildEndpointMarker('finish', finish)];
}

export function buildPoiMarkers(pois: readonly Poi[], onPress?: (poi: Poi) => void): MapMarker[] {
  return pois.map((poi) => ({
    ...pickLatLon(poi),
    ...POI_STYLES[poi.type],
    id: `poi-${poi.id}`,
    size: 'small',
    accessibilityLabel: poi.name,
    onPress: onPress && (() => onPress(poi)),
  }));
}

/** Builds the dot that follows a finger on the elevation profile; none when `km` is null. */
export function buildScrubMarkers(line: RouteLine, km: number | null): MapMarker[] {
  return km === null ? [] : [buildDotMarker(getPointAtKm(line, km))];
}

export function buildDotMarker(location: LatLon): MapMarker {
  return {
    ...pickLatLon(location),
    id: 'dot',
    tone: 'text',
    size: 'dot',
    accessibilityLabel: i18n.t('map.selectedPoint'),
  };
}

function pickLatLon({ lat, lon }: LatLon): LatLon {
  return { lat, lon };
}
