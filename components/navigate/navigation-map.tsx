import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapSheetScreen, type MapSheetHandle } from '@/components/map/map-sheet-screen';
import type { MapLine } from '@/components/map/map-types';
import { buildScrubMarkers } from '@/components/map/route-overlays';
import { useLayoutSize } from '@/components/map/use-layout-size';
import { DayDetails } from '@/components/navigate/day-details';
import { DayOverview } from '@/components/navigate/day-overview';
import { FreeOverview } from '@/components/navigate/free-overview';
import { NavigationBanner } from '@/components/navigate/navigation-banner';
import { RecordingControls } from '@/components/navigate/recording-controls';
import { selectNotice, useGuidedPlan } from '@/components/navigate/use-guided-plan';
import { useLiveState } from '@/components/navigate/use-live-state';
import { useMapOverlays } from '@/components/navigate/use-map-overlays';
import type { RecordingActions } from '@/components/navigate/use-recording-actions';
import { IconButton } from '@/components/ui/icon-button';
import { spacing } from '@/constants/theme';
import type { Bbox, LatLon } from '@/lib/geo/geo-point';
import type { MapCamera } from '@/lib/map/camera-state';
import type { NavigationNotice } from '@/lib/navigation/navigation-notice';
import type { LoadedPlan } from '@/lib/plan/loaded-plan';
import { useStores } from '@/stores/stores-context';

/** The sheet's handle and footer, which the middle height shows together with the overview. */
const SHEET_CHROME_HEIGHT = 106;
const ESTIMATED_OVERVIEW_SIZE = { width: 0, height: 224 };
const WORLD_BBOX: Bbox = [-130, -45, 150, 70];

interface NavigationMapProps {
  loadedPlan: LoadedPlan | null;
  stageIndex: number;
  actions: RecordingActions;
  /** Set when the plan's route failed to load. */
  onRetryRoute?: () => void;
  onChangeDay: () => void;
  onAccessMissing: () => void;
}

/** The hiker's choice lasts until a recording starts or stops. */
interface CameraChoice {
  recordingId: string | undefined;
  isFollowing: boolean;
  isMoved: boolean;
}

function buildGuideLines(notice: NavigationNotice | null, position: LatLon | null): MapLine[] {
  const course = notice !== null && 'course' in notice ? notice.course : null;
  if (position === null || course === null) return [];
  return [{ id: 'guide', points: [position, course.destination], style: 'guide' }];
}

export function NavigationMap({
  loadedPlan,
  stageIndex,
  actions,
  onRetryRoute,
  onChangeDay,
  onAccessMissing,
}: NavigationMapProps): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const liveState = useLiveState();
  const { recording, position } = liveState;
  const track = recording?.sequence.state.track;
  const guidedPlan = useGuidedPlan(loadedPlan, stageIndex, liveState);
  const overlays = useMapOverlays(guidedPlan, track);
  const notice = selectNotice(guidedPlan, liveState);

  const screenRef = useRef<MapSheetHandle>(null);
  const [overviewSize, handleOverviewLayout] = useLayoutSize(ESTIMATED_OVERVIEW_SIZE);
  const [scrubKm, setScrubKm] = useState<number | null>(null);
  const [lastChoice, setLastChoice] = useState<CameraChoice | null>(null);
  const recordingId = recording?.id;
  const choice =
    lastChoice && lastChoice.recordingId === recordingId
      ? lastChoice
      : { recordingId, isFollowing: recording !== null, isMoved: false };
  const [initialBbox] = useState(overlays.bbox ?? WORLD_BBOX);
  const center = position ?? track?.lastNode?.point;
  const camera: MapCamera =
    center && (choice.isFollowing || overlays.bbox === null)
      ? { kind: 'follow', center: { lat: center.lat, lon: center.lon } }
      : { kind: 'fit', bbox: overlays.bbox ?? initialBbox };

  const isOffRoute = notice?.kind === 'offRoute';
  useEffect(() => {
    // An expanded sheet would hide the guide line to the path.
    if (isOffRoute) screenRef.current?.snapTo('middle');
  }, [isOffRoute]);

  function moveCamera(isFollowing: boolean): void {
    setLastChoice({ recordingId, isFollowing, isMoved: false });
    screenRef.current?.recenter();
  }

  async function followPosition(): Promise<void> {
    if (await stores.recording.getState().requestLocationAccess()) moveCamera(true);
    else onAccessMissing();
  }

  const scrubMarkers = loadedPlan ? buildScrubMarkers(loadedPlan.planRoute.line, scrubKm) : [];
  const isCentered = camera.kind === 'follow' && !choice.isMoved;
  const handleChangeDay = recording ? undefined : onChangeDay;

  return (
    <MapSheetScreen
      ref={screenRef}
      isInTabs
      middleHeight={Math.round(overviewSize.height) + SHEET_CHROME_HEIGHT}
      map={{
        routeId: loadedPlan?.route.id,
        lines: [...overlays.lines, ...buildGuideLines(notice, position)],
        markers: [...overlays.markers, ...scrubMarkers],
        position: position ?? undefined,
        camera,
        onUserMove: () => setLastChoice({ ...choice, isMoved: true }),
      }}
      banner={<NavigationBanner notice={notice} planRoute={loadedPlan?.planRoute} />}
      mapButtons={
        <>
          {overlays.bbox && (
            <IconButton
              variant="glass"
              icon="fit-to-screen-outline"
              label={t(loadedPlan ? 'navigation.showDay' : 'navigation.showTrack')}
              onPress={() => moveCamera(false)}
            />
          )}
          <IconButton
            variant="glass"
            icon={isCentered ? 'crosshairs-gps' : 'crosshairs'}
            label={t('navigation.followPosition')}
            onPress={followPosition}
          />
        </>
      }
      footer={
        <RecordingControls
          status={recording?.status}
          isDayFinished={guidedPlan?.guidance.isDayFinished ?? false}
          actions={actions}
        />
      }
    >
      <View style={styles.overview} onLayout={handleOverviewLayout}>
        {guidedPlan ? (
          <DayOverview
            {...guidedPlan}
            isStarted={recording !== null}
            onChangeDay={handleChangeDay}
            onScrub={setScrubKm}
          />
        ) : (
          <FreeOverview
            recording={recording}
            onChangeDay={handleChangeDay}
            onRetryRoute={onRetryRoute}
          />
        )}
      </View>
      {guidedPlan && <DayDetails {...guidedPlan} track={track} />}
    </MapSheetScreen>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.sm },
});
