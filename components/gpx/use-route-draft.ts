import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { GpxFile } from '@/components/gpx/use-gpx-file';
import type { Poi, PoiType } from '@/lib/api/generated/types.gen';
import type { RouteCandidate } from '@/lib/custom-route/route-candidates';
import { type CustomRouteDraft, suggestRouteName } from '@/lib/custom-route/route-draft';
import { getLocationKey } from '@/lib/custom-route/route-fields';
import { getStageEndsFromDailyLimit, getStageEndsFromTracks } from '@/lib/custom-route/stage-ends';
import { createWaypointPois, type WaypointPois } from '@/lib/custom-route/waypoint-pois';
import { DEFAULT_MAX_DAILY_KM } from '@/lib/plan/plan-limits';
import { useServices } from '@/stores/stores-context';

export interface StageOptions {
  source: 'tracks' | 'dailyLimit';
  maxDailyKm: number;
}

interface Selection extends WaypointPois {
  candidate: RouteCandidate;
}

export interface RouteDraftEditor extends Selection {
  draft: CustomRouteDraft;
  /** False when the candidate is one track, which gives no stages. */
  hasTrackStages: boolean;
  stageOptions: StageOptions;
  setStageOptions(options: StageOptions): void;
  setName(name: string): void;
  selectCandidate(candidate: RouteCandidate): void;
  setPoiType(poi: Poi, type: PoiType): void;
}

export function useRouteDraft({ document, candidates, fileName }: GpxFile): RouteDraftEditor {
  const { t } = useTranslation();
  const { createId } = useServices();
  const [routeId] = useState(createId);

  function createSelection(candidate: RouteCandidate): Selection {
    const options = { routeId, defaultName: t('gpx.pois.defaultName'), createId };
    return { candidate, ...createWaypointPois(document.waypoints, candidate.line, options) };
  }

  const [selection, setSelection] = useState(() => createSelection(candidates[0]));
  const [enteredName, setName] = useState<string | null>(null);
  // By location key, because each candidate has its own POIs.
  const [chosenTypes, setChosenTypes] = useState<Partial<Record<string, PoiType>>>({});
  const [stageOptions, setStageOptions] = useState<StageOptions>({
    source: 'tracks',
    maxDailyKm: DEFAULT_MAX_DAILY_KM,
  });

  const { candidate } = selection;
  const { line } = candidate;
  const pois = selection.pois.map((poi) => ({
    ...poi,
    type: chosenTypes[getLocationKey(poi)] ?? poi.type,
  }));
  const name =
    enteredName ??
    suggestRouteName(document.name, candidate, fileName) ??
    t('gpx.import.defaultName');
  const trackStageEndKms = getStageEndsFromTracks(candidate.trackEndKms);
  const hasTrackStages = trackStageEndKms.length > 1;
  const stageEndKms =
    hasTrackStages && stageOptions.source === 'tracks'
      ? trackStageEndKms
      : getStageEndsFromDailyLimit(line.distanceKm, stageOptions.maxDailyKm, pois);

  return {
    ...selection,
    pois,
    draft: { id: routeId, name, line, pois, stageEndKms },
    hasTrackStages,
    stageOptions,
    setStageOptions,
    setName,
    selectCandidate(nextCandidate) {
      if (nextCandidate !== candidate) setSelection(createSelection(nextCandidate));
    },
    setPoiType: (poi, type) => setChosenTypes({ ...chosenTypes, [getLocationKey(poi)]: type }),
  };
}
