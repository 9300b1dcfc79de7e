import { useEffect, useState } from 'react';

import type { TrackPoint } from '@/lib/api/generated/types.gen';

import { useStores } from './stores-context';
import { useTrackRevision } from './use-records';

/** Returns the points on this device, which are none if the read fails; null while loading. */
export function useActivityTrack(activityId: string): TrackPoint[] | null {
  const { tracks } = useStores();
  const revision = useTrackRevision(activityId);
  const [track, setTrack] = useState<{ activityId: string; points: TrackPoint[] }>();

  useEffect(() => {
    let isCurrent = true;
    void tracks
      .readPoints(activityId)
      .catch(() => [])
      .then((points) => isCurrent && setTrack({ activityId, points }));
    return () => {
      isCurrent = false;
    };
  }, [activityId, revision, tracks]);

  return track?.activityId === activityId ? track.points : null;
}
