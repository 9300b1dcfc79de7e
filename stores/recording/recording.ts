import { z } from 'zod';

import type { LiveTrack } from '@/lib/activity/live-track';
import { createFixSequence, type FixSequence } from '@/lib/navigation/fix-sequence';
import { createRecorderState, type NavigationTarget } from '@/lib/navigation/recorder';

export const storedRecordingSchema = z.object({
  /** Also the id of the track and of the activity that the recording becomes. */
  id: z.uuid(),
  /** Null for a guest. */
  ownerId: z.string().nullable(),
  /**
   * `interrupted` is a pause that the hiker did not ask for. `stopped` lasts from Stop until the
   * activity is stored.
   */
  status: z.enum(['recording', 'paused', 'interrupted', 'stopped']),
  name: z.string(),
  planDay: z.object({ planId: z.string(), stageIndex: z.int().nonnegative() }).nullable(),
  /** The plan's day number at Start; 1 without a plan. */
  firstDayNumber: z.int().positive(),
  hasAlerts: z.boolean(),
  progress: z.object({ routeKm: z.number(), furthestKm: z.number().nullable() }),
});

export type StoredRecording = z.infer<typeof storedRecordingSchema>;
export type PlanDay = NonNullable<StoredRecording['planDay']>;

/** An activity that is not finished yet. */
export interface Recording extends Omit<StoredRecording, 'progress'> {
  /** The version of the plan that `planDay` and the progress refer to. */
  target: NavigationTarget | null;
  sequence: FixSequence;
  /** The version of the track that is on disk. */
  savedTrack: LiveTrack;
  hasSaveError: boolean;
  /** Device time of the last batch of fixes, or of Start or Resume before the first. */
  lastSignalAtMs: number;
}

export function createRecording(
  { progress, ...storedFields }: StoredRecording,
  savedTrack: LiveTrack,
): Recording {
  return {
    ...storedFields,
    target: null,
    sequence: createFixSequence(createRecorderState(savedTrack, progress)),
    savedTrack,
    hasSaveError: false,
    lastSignalAtMs: Date.now(),
  };
}

/** A guest's recording belongs to whoever signs in, as a guest's records do. */
export function belongsToOwner(
  recording: Pick<Recording, 'ownerId'>,
  ownerId: string | null,
): boolean {
  return recording.ownerId === null || recording.ownerId === ownerId;
}
