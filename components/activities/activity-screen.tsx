import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityActions } from '@/components/activities/activity-actions';
import { ActivityDetails } from '@/components/activities/activity-details';
import { MapSheetScreen } from '@/components/map/map-sheet-screen';
import { MapSheetSkeleton } from '@/components/map/map-sheet-skeleton';
import {
  buildDotMarker,
  buildEndpointMarkers,
  buildTrackLines,
} from '@/components/map/route-overlays';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import type { TrackPoint } from '@/lib/api/generated/types.gen';
import { getBbox, type LatLon } from '@/lib/geo/geo-point';
import type { Activity } from '@/lib/records/record-types';
import { useActivityTrack } from '@/stores/use-activity-track';
import { useRecord } from '@/stores/use-records';

const SHEET_HEIGHT_FRACTION = 0.62;

function ActivityMap({
  activity,
  points,
}: {
  activity: Activity;
  points: TrackPoint[];
}): ReactElement {
  const [scrubLocation, setScrubLocation] = useState<LatLon | null>(null);
  const lines = buildTrackLines(points, 'route');
  const scrubMarkers = scrubLocation ? [buildDotMarker(scrubLocation)] : [];
  const markers = [...buildEndpointMarkers(points), ...scrubMarkers];
  return (
    <MapSheetScreen
      map={{ lines, markers, camera: { kind: 'fit', bbox: getBbox(points) } }}
      middleHeight={SHEET_HEIGHT_FRACTION}
    >
      <ActivityDetails activity={activity} points={points} onScrub={setScrubLocation} />
    </MapSheetScreen>
  );
}

export function ActivityScreen({ activityId }: { activityId: string }): ReactElement {
  const { t } = useTranslation();
  const activity = useRecord('activity', activityId);
  const track = useActivityTrack(activityId);

  if (!activity) {
    return (
      <Screen>
        <EmptyState
          landscape="forest"
          title={t('activities.missingTitle')}
          message={t('activities.missingMessage')}
        />
      </Screen>
    );
  }
  if (track.status === 'loading') return <MapSheetSkeleton middleHeight={SHEET_HEIGHT_FRACTION} />;
  if (track.status === 'error') {
    return (
      <Screen>
        <ErrorState message={t('activities.unreadableTrack')} onRetry={track.retry} />
        <ActivityActions activity={activity} />
      </Screen>
    );
  }
  if (track.value.length > 0) return <ActivityMap activity={activity} points={track.value} />;
  return (
    <Screen>
      <ActivityDetails activity={activity} points={track.value} />
    </Screen>
  );
}
