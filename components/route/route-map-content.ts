import type { RouteMapProps } from '@/components/map/route-map';
import {
  buildEndpointMarkers,
  buildNightMarkers,
  buildPoiMarkers,
  buildRouteMapLine,
  buildStageLines,
} from '@/components/map/route-overlays';
import type { Poi } from '@/lib/api/generated/types.gen';
import type { LoadedRoute } from '@/lib/catalog/loaded-route';
import { getRangeBbox } from '@/lib/geo/line-queries';
import { getNightKms, type ItineraryDay } from '@/lib/plan/itinerary';
import { findPoisInRange } from '@/lib/plan/plan-pois';

const POI_ZOOM = 13;

export type MapFocus = { kind: 'day'; day: ItineraryDay } | { kind: 'poi'; poi: Poi };

export type MapContent = Required<Pick<RouteMapProps, 'lines' | 'markers' | 'camera'>>;

/** The whole route shows only its nights. A focus is close enough to show every POI as well. */
export function buildMapContent(
  route: LoadedRoute,
  days: ItineraryDay[],
  focus: MapFocus | null,
  onPoiPress: (poi: Poi) => void,
): MapContent {
  const nightMarkers = buildNightMarkers(route.line, getNightKms(days)).map((marker, index) => {
    const { overnightPoi } = days[index];
    return overnightPoi ? { ...marker, onPress: () => onPoiPress(overnightPoi) } : marker;
  });
  const markers = [...buildEndpointMarkers(route.line.points), ...nightMarkers];

  if (focus === null) {
    return {
      lines: [buildRouteMapLine(route)],
      markers,
      camera: { kind: 'fit', bbox: route.line.bbox },
    };
  }

  if (focus.kind === 'day') {
    const { stage } = focus.day;
    return {
      lines: buildStageLines(route, stage),
      markers: [...markers, ...buildPoiMarkers(findPoisInRange(route, stage), onPoiPress)],
      camera: { kind: 'fit', bbox: getRangeBbox(route.line, stage) },
    };
  }

  const { id, lat, lon } = focus.poi;
  const [focusMarker] = buildPoiMarkers([focus.poi], onPoiPress);
  const otherPois = route.pois.filter((poi) => poi.id !== id);
  return {
    lines: [buildRouteMapLine(route)],
    markers: [
      { ...focusMarker, size: 'large', tone: 'primary' },
      ...markers,
      ...buildPoiMarkers(otherPois, onPoiPress),
    ],
    camera: { kind: 'center', center: { lat, lon }, zoom: POI_ZOOM },
  };
}
