import type { Poi, PoiType } from '@/lib/api/generated/types.gen';
import { zPoiType } from '@/lib/api/generated/zod.gen';
import { isOvernightPoi } from '@/lib/plan/plan-pois';
import type { StagePoi } from '@/lib/plan/stage-pois';

/** The types meant for sleeping share one filter, because the hiker chooses among them all. */
export type PoiFilter = 'overnight' | PoiType;

const POI_FILTERS: PoiFilter[] = ['overnight', ...zPoiType.options];

function getPoiFilter(poi: Poi): PoiFilter {
  return isOvernightPoi(poi) ? 'overnight' : poi.type;
}

/** Lists the filters that match at least one of `stagePois`. */
export function listPoiFilters(stagePois: readonly StagePoi[]): PoiFilter[] {
  return POI_FILTERS.filter((filter) => stagePois.some(({ poi }) => getPoiFilter(poi) === filter));
}

/** Returns the POIs that match `filter`, nearest to `originKm` along the route first. */
export function selectStagePois(
  stagePois: readonly StagePoi[],
  filter: PoiFilter,
  originKm: number,
): StagePoi[] {
  return stagePois
    .filter(
      ({ poi, isSelected }) =>
        getPoiFilter(poi) === filter || (isSelected && filter === 'overnight'),
    )
    .sort(
      (first, second) =>
        Math.abs(first.poi.routeKm - originKm) - Math.abs(second.poi.routeKm - originKm) ||
        first.detourM - second.detourM,
    );
}
