import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FakeLocation } from '@/dev/fake-location';
import {
  createSimulatedHiker,
  findPointOffLine,
  FIX_INTERVAL_SEC,
  type SimulatedHiker,
} from '@/dev/simulated-hiker';
import { getPointAtKm } from '@/lib/geo/line-queries';
import type { RouteLine } from '@/lib/geo/route-line';
import type { LocationFix } from '@/lib/navigation/location-fix';
import { matchPosition } from '@/lib/navigation/match-position';
import type { ItineraryDay } from '@/lib/plan/itinerary';
import type { Stores } from '@/stores/create-stores';
import type { Recording } from '@/stores/recording/recording';
import { createTargetLoader } from '@/stores/recording/target-loader';

const TICK_INTERVAL_SEC = 1;
const WEAK_ACCURACY_M = 85;

export type SignalQuality = 'good' | 'weak' | 'none';

interface SimulationState {
  /** Simulated seconds of walking per real second. At 0 the hiker stands still. */
  speedFactor: number;
  signal: SignalQuality;
  /** The hiker's distance from the path. Above 0, the hiker stands still. */
  offsetM: number;
  /** Emits fixes during every recording, until the returned function is called. */
  run(): () => void;
  setSpeed(speedFactor: number): Promise<void>;
  setOffset(offsetM: number): Promise<void>;
  /** Walks `distanceKm` at once, but no further than the end of the day. */
  skipAhead(distanceKm: number): Promise<void>;
}

export type HikeSimulation = StoreApi<SimulationState>;

interface Hike {
  hiker: SimulatedHiker;
  line: RouteLine;
  lineToleranceM: number;
  days: ItineraryDay[];
}

export function createHikeSimulation(stores: Stores, location: FakeLocation): HikeSimulation {
  const loadTarget = createTargetLoader(stores.records, stores.routes);
  /** Created anew after each Start and Resume. */
  let currentHike: Promise<Hike> | null = null;
  let unspentSec = 0;

  async function loadHike({ planDay, sequence }: Recording): Promise<Hike> {
    const { track, progress } = sequence.state;
    const target = await loadTarget(planDay);
    // Without a plan, the hiker follows the first route of the catalogue.
    const { line, lineToleranceM } =
      target?.planRoute ??
      (await stores.routes.getState().loadRoute(stores.catalog.getState().routes[0].id));
    const lastPoint = track.lastNode?.point;
    const freeKm = lastPoint ? matchPosition(line, lastPoint, 0).routeKm : 0;
    const startTimeMs = Math.max(Date.now(), (lastPoint?.t ?? 0) + FIX_INTERVAL_SEC * 1000);
    const hiker = createSimulatedHiker(line, target ? progress.routeKm : freeKm, startTimeMs);
    return { hiker, line, lineToleranceM, days: target?.days ?? [] };
  }

  return createStore<SimulationState>((set, get) => {
    async function emitFixes(generateFixes: (hike: Hike) => LocationFix[]): Promise<void> {
      const { recording } = stores.recording.getState();
      if (recording?.status !== 'recording' || get().signal === 'none') return;
      currentHike ??= loadHike(recording);
      const fixes = generateFixes(await currentHike);
      const isWeak = get().signal === 'weak';
      await location.emitFixes(
        isWeak ? fixes.map((fix) => ({ ...fix, accM: WEAK_ACCURACY_M })) : fixes,
      );
    }

    /** Walks to the chosen distance from the path, or stays there. */
    function keepOffset({ hiker, line, lineToleranceM }: Hike): LocationFix[] {
      const { offsetM } = get();
      const linePoint = getPointAtKm(line, hiker.getRouteKm());
      return hiker.walkTo(
        offsetM === 0 ? linePoint : findPointOffLine(line, linePoint, lineToleranceM + offsetM),
      );
    }

    function walkAhead(hike: Hike, distanceKm: number, maxFixCount: number): LocationFix[] {
      const { hiker, line, days } = hike;
      const day = days.find(({ stage }) => stage.endKm > hiker.getRouteKm());
      const dayEndKm = day?.stage.endKm ?? line.distanceKm;
      const fixes = hiker.followLine(
        Math.min(dayEndKm, hiker.getRouteKm() + distanceKm),
        maxFixCount,
      );
      if (hiker.getRouteKm() < dayEndKm) return fixes;

      set({ speedFactor: 0 });
      return fixes.concat(day?.overnightPoi ? hiker.walkTo(day.overnightPoi) : hiker.standStill());
    }

    function advanceClock(): void {
      const { speedFactor, offsetM } = get();
      const isWalking = speedFactor > 0 && offsetM === 0;
      unspentSec += TICK_INTERVAL_SEC * (isWalking ? speedFactor : 1);
      const fixCount = Math.floor(unspentSec / FIX_INTERVAL_SEC);
      unspentSec %= FIX_INTERVAL_SEC;

      if (currentHike === null) {
        // Two fixes, because one that is ahead of the device clock waits for confirmation.
        void emitFixes((hike) => [...keepOffset(hike), ...hike.hiker.standStill()]);
      } else if (fixCount > 0) {
        void emitFixes((hike) =>
          isWalking ? walkAhead(hike, Infinity, fixCount) : hike.hiker.standStill(),
        );
      }
    }

    return {
      speedFactor: 0,
      signal: 'good',
      offsetM: 0,

      run() {
        const interval = setInterval(advanceClock, TICK_INTERVAL_SEC * 1000);
        const unsubscribe = location.state.subscribe(({ isTracking }) => {
          if (!isTracking) currentHike = null;
        });
        return () => {
          clearInterval(interval);
          unsubscribe();
        };
      },

      async setSpeed(speedFactor) {
        set({ speedFactor });
        if (speedFactor > 0) await get().setOffset(0);
      },

      setOffset(offsetM) {
        set({ offsetM });
        return emitFixes(keepOffset);
      },

      skipAhead(distanceKm) {
        set({ offsetM: 0 });
        return emitFixes((hike) => [...keepOffset(hike), ...walkAhead(hike, distanceKm, Infinity)]);
      },
    };
  });
}
