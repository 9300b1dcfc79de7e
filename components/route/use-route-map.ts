import { useState } from 'react';

import {
  buildMapContent,
  type MapContent,
  type MapFocus,
} from '@/components/route/route-map-content';
import type { Poi } from '@/lib/api/generated/types.gen';
import type { LoadedRoute } from '@/lib/catalog/loaded-route';
import { buildRouteDays } from '@/lib/catalog/route-days';
import type { ItineraryDay } from '@/lib/plan/itinerary';
import { usePreferences } from '@/stores/use-preferences';

interface RouteMapState extends MapContent {
  days: ItineraryDay[];
  focus: MapFocus | null;
  setFocus: (focus: MapFocus | null) => void;
}

/** Apart from the screen, so that React Compiler does not rebuild it while a finger scrubs. */
export function useRouteMap(route: LoadedRoute, onPoiPress: (poi: Poi) => void): RouteMapState {
  const { fitness } = usePreferences();
  const [focus, setFocus] = useState<MapFocus | null>(null);
  const days = buildRouteDays(route, fitness);
  return { days, focus, setFocus, ...buildMapContent(route, days, focus, onPoiPress) };
}
