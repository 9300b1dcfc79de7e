import { countSharedPoints, createLiveTrack, getTrackPoints } from '@/lib/activity/live-track';
import type { TrackFiles } from '@/stores/persistence/track-files';
import type { VersionedStorage } from '@/stores/persistence/versioned-storage';
import {
  belongsToOwner,
  createRecording,
  storedRecordingSchema,
  type Recording,
  type StoredRecording,
} from '@/stores/recording/recording';

const KEY_PREFIX = 'recording/';

export interface RecordingStorage {
  /** Appends the new points, then stores the rest. Returns `recording` with the outcome. */
  saveRecording(recording: Recording): Promise<Recording>;
  loadRecordings(ownerId: string | null): Promise<Recording[]>;
  /** Keeps the track, which the activity now owns. */
  releaseRecording(recordingId: string): Promise<void>;
  eraseRecording(recordingId: string): Promise<void>;
  eraseRecordings(ownerId: string): Promise<void>;
  transferRecordings(fromOwnerId: string | null, toOwnerId: string | null): Promise<void>;
}

export function createRecordingStorage(
  storage: VersionedStorage,
  tracks: TrackFiles,
): RecordingStorage {
  async function readStoredRecordings(): Promise<StoredRecording[]> {
    return [...(await storage.readAll(KEY_PREFIX, storedRecordingSchema)).values()];
  }

  async function releaseRecording(recordingId: string): Promise<void> {
    await storage.remove(KEY_PREFIX + recordingId);
  }

  async function eraseRecording(recordingId: string): Promise<void> {
    await tracks.deleteTrack(recordingId);
    await releaseRecording(recordingId);
  }

  return {
    releaseRecording,
    eraseRecording,

    async saveRecording(recording) {
      const { track, progress } = recording.sequence.state;
      // A late batch can change points that are already on disk; those are written again.
      const startIndex = countSharedPoints(recording.savedTrack, track);
      try {
        await tracks.appendPoints(recording.id, startIndex, getTrackPoints(track, startIndex));
      } catch {
        return { ...recording, hasSaveError: true };
      }
      const storedRecording = storedRecordingSchema.parse({ ...recording, progress });
      const isStored = await storage.write(KEY_PREFIX + recording.id, storedRecording);
      return { ...recording, savedTrack: track, hasSaveError: !isStored };
    },

    async loadRecordings(ownerId) {
      const recordings: Recording[] = [];
      for (const stored of await readStoredRecordings()) {
        if (!belongsToOwner(stored, ownerId)) continue;
        // An unreadable track must not keep the app from starting. The next launch retries it.
        const points = await tracks.readPoints(stored.id).catch(() => null);
        if (points)
          recordings.push(createRecording({ ...stored, ownerId }, createLiveTrack(points)));
      }
      return recordings;
    },

    async eraseRecordings(ownerId) {
      for (const stored of await readStoredRecordings()) {
        if (stored.ownerId === ownerId) await eraseRecording(stored.id);
      }
    },

    async transferRecordings(fromOwnerId, toOwnerId) {
      for (const stored of await readStoredRecordings()) {
        if (stored.ownerId !== fromOwnerId) continue;
        await storage.write(KEY_PREFIX + stored.id, { ...stored, ownerId: toOwnerId });
      }
    },
  };
}
