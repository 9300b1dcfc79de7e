import type { TrackPoint } from '@/lib/api/generated/types.gen';
import { useStores } from '@/stores/stores-context';
import { useAsyncResult, type AsyncResult } from '@/stores/use-async-result';
import { useTrackRevision } from '@/stores/use-records';

/** Loads the points that are on this device, and again when sync adds more. */
export function useActivityTrack(activityId: string): AsyncResult<TrackPoint[]> {
  const { tracks } = useStores();
  const revision = useTrackRevision(activityId);
  return useAsyncResult(`${activityId}/${revision}`, () => tracks.readPoints(activityId));
}
