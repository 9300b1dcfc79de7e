import type { GeoPoint } from '@/lib/geo/geo-point';
import { getCumulativeValue, locateKm, sliceLine } from '@/lib/geo/line-queries';
import { createRouteLine, type RouteLine } from '@/lib/geo/route-line';
import { KM_EPSILON } from '@/lib/plan/plan-limits';
import { isWholeRoute, orientKm, type PlanSection } from '@/lib/plan/plan-section';

/** The number arrays are cumulative, parallel to `points`, and start at 0. */
interface LinePart {
  points: GeoPoint[];
  distancesKm: number[];
  ascentsM: number[];
  descentsM: number[];
}

function getTotal(cumulativeValues: number[]): number {
  return cumulativeValues[cumulativeValues.length - 1];
}

function reverseCumulative(values: number[]): number[] {
  const total = getTotal(values);
  return values.map((value) => total - value).reverse();
}

function joinCumulative(first: number[], second: number[]): number[] {
  const offset = getTotal(first);
  return first.concat(second.map((value) => offset + value));
}

function slicePart(line: RouteLine, startKm: number, endKm: number): LinePart {
  const { points, cumulativeDistancesKm } = sliceLine(line, startKm, endKm);
  const start = locateKm(line, startKm);
  const end = locateKm(line, endKm);
  const innerStartIndex = start.segmentIndex + 1;

  function sliceCumulative(values: number[]): number[] {
    const startValue = getCumulativeValue(values, start);
    const innerValues = values.slice(innerStartIndex, innerStartIndex + points.length - 2);
    return [startValue]
      .concat(innerValues, getCumulativeValue(values, end))
      .map((value) => value - startValue);
  }

  return {
    points,
    distancesKm: cumulativeDistancesKm,
    ascentsM: sliceCumulative(line.cumulativeAscentsM),
    descentsM: sliceCumulative(line.cumulativeDescentsM),
  };
}

function reversePart(part: LinePart): LinePart {
  return {
    points: part.points.slice().reverse(),
    distancesKm: reverseCumulative(part.distancesKm),
    ascentsM: reverseCumulative(part.descentsM),
    descentsM: reverseCumulative(part.ascentsM),
  };
}

function joinParts(first: LinePart, second: LinePart): LinePart {
  return {
    points: first.points.concat(second.points),
    distancesKm: joinCumulative(first.distancesKm, second.distancesKm),
    ascentsM: joinCumulative(first.ascentsM, second.ascentsM),
    descentsM: joinCumulative(first.descentsM, second.descentsM),
  };
}

/**
 * Returns the line as walked. Ascent and descent come from the route's own cumulative values,
 * because the hysteresis gives other totals when it runs from another start or in reverse.
 */
export function buildSectionLine(line: RouteLine, section: PlanSection): RouteLine {
  const { direction, sectionStartKm, sectionDistanceKm } = section;
  if (direction === 'forward' && sectionStartKm === 0 && isWholeRoute(section)) return line;

  function sliceWalkedPart(startKm: number, endKm: number): LinePart {
    if (direction === 'forward') return slicePart(line, startKm, endKm);
    return reversePart(slicePart(line, orientKm(section, endKm), orientKm(section, startKm)));
  }

  const sectionEndKm = sectionStartKm + sectionDistanceKm;
  const wrappedKm = sectionEndKm - line.distanceKm;
  let part = sliceWalkedPart(sectionStartKm, sectionEndKm);
  if (wrappedKm > KM_EPSILON) part = joinParts(part, sliceWalkedPart(0, wrappedKm));

  return {
    ...createRouteLine(part.points, part.distancesKm),
    ascentM: getTotal(part.ascentsM),
    descentM: getTotal(part.descentsM),
    cumulativeAscentsM: part.ascentsM,
    cumulativeDescentsM: part.descentsM,
  };
}
