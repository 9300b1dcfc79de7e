import type { TrackPoint } from '@/lib/api/generated/types.gen';
import type { FileStore } from '@/services/file-store';

export const TRACK_CHUNK_SIZE = 1000;

const TRACK_ID_PATTERN = /^[\w-]+$/;
/** `<chunkIndex>.v<schemaVersion>.jsonl` */
const CHUNK_FILE_SUFFIX = '.v1.jsonl';

/** One line of a chunk file. It supersedes the earlier rows with the same or a higher offset. */
type PointRow = [
  offset: number,
  lat: number,
  lon: number,
  segmentIndex: number,
  t: number | null,
  altM: number | null,
  accM: number | null,
];
const ROW_FIELD_COUNT = 7;
const REQUIRED_FIELD_COUNT = 4;

/** Tracks as append-only files of `TRACK_CHUNK_SIZE` points. A failed write rejects. */
export interface TrackFiles {
  /** `startIndex` is the index of `points[0]` in the track, which makes a retry idempotent. */
  appendPoints(trackId: string, startIndex: number, points: readonly TrackPoint[]): Promise<void>;
  /** Replaces the whole track. */
  writePoints(trackId: string, points: readonly TrackPoint[]): Promise<void>;
  /** Returns the points of every stored chunk in order, or `[]` for an unknown track. */
  readPoints(trackId: string): Promise<TrackPoint[]>;
  /** Returns `[]` for a chunk that is not stored. */
  readChunk(trackId: string, chunkIndex: number): Promise<TrackPoint[]>;
  writeChunk(trackId: string, chunkIndex: number, points: readonly TrackPoint[]): Promise<void>;
  deleteTrack(trackId: string): Promise<void>;
}

function getTrackDirectory(trackId: string): string {
  if (!TRACK_ID_PATTERN.test(trackId)) {
    throw new Error(`trackId must match ${TRACK_ID_PATTERN}, got "${trackId}"`);
  }
  return `tracks/${trackId}`;
}

function getChunkPath(trackId: string, chunkIndex: number): string {
  return `${getTrackDirectory(trackId)}/${chunkIndex}${CHUNK_FILE_SUFFIX}`;
}

/** Each row starts with a newline, so a row truncated by a crash cannot corrupt the next append. */
function serializeRows(points: readonly TrackPoint[], firstOffset: number): string {
  return points
    .map(({ lat, lon, segmentIndex, t, altM, accM }, index) => {
      const row: PointRow = [firstOffset + index, lat, lon, segmentIndex, t, altM, accM];
      return `\n${JSON.stringify(row)}`;
    })
    .join('');
}

function isPointRow(value: unknown): value is PointRow {
  return (
    Array.isArray(value) &&
    value.length === ROW_FIELD_COUNT &&
    value.every(
      (field, index) =>
        typeof field === 'number' || (field === null && index >= REQUIRED_FIELD_COUNT),
    )
  );
}

function parseRow(line: string): PointRow | null {
  try {
    const value: unknown = JSON.parse(line);
    return isPointRow(value) ? value : null;
  } catch {
    return null;
  }
}

function parseChunk(text: string): TrackPoint[] {
  const pointsByOffset: TrackPoint[] = [];
  let pointCount = 0;
  for (const line of text.trimStart().split('\n')) {
    const row = parseRow(line);
    if (row === null) continue;
    const [offset, lat, lon, segmentIndex, t, altM, accM] = row;
    pointsByOffset[offset] = { t, lat, lon, altM, accM, segmentIndex };
    pointCount = offset + 1;
  }
  return pointsByOffset.slice(0, pointCount).filter(Boolean);
}

export function createTrackFiles(fileStore: FileStore): TrackFiles {
  async function appendPoints(
    trackId: string,
    startIndex: number,
    points: readonly TrackPoint[],
  ): Promise<void> {
    let writtenCount = 0;
    while (writtenCount < points.length) {
      const pointIndex = startIndex + writtenCount;
      const offset = pointIndex % TRACK_CHUNK_SIZE;
      const batch = points.slice(writtenCount, writtenCount + TRACK_CHUNK_SIZE - offset);
      const path = getChunkPath(trackId, Math.floor(pointIndex / TRACK_CHUNK_SIZE));
      await fileStore.appendText(path, serializeRows(batch, offset));
      writtenCount += batch.length;
    }
  }

  async function readChunk(trackId: string, chunkIndex: number): Promise<TrackPoint[]> {
    const text = await fileStore.readText(getChunkPath(trackId, chunkIndex));
    return text === null ? [] : parseChunk(text);
  }

  async function readPoints(trackId: string): Promise<TrackPoint[]> {
    const { names } = await fileStore.listDirectory(getTrackDirectory(trackId));
    const chunkIndexes = names
      .filter((name) => name.endsWith(CHUNK_FILE_SUFFIX))
      .map((name) => Number.parseInt(name, 10))
      .sort((first, second) => first - second);
    const chunks = await Promise.all(chunkIndexes.map((index) => readChunk(trackId, index)));
    return chunks.flat();
  }

  async function deleteTrack(trackId: string): Promise<void> {
    await fileStore.deletePath(getTrackDirectory(trackId));
  }

  return {
    appendPoints,
    readChunk,
    readPoints,
    deleteTrack,
    writePoints: async (trackId, points) => {
      await deleteTrack(trackId);
      await appendPoints(trackId, 0, points);
    },
    writeChunk: async (trackId, chunkIndex, points) => {
      await fileStore.writeText(getChunkPath(trackId, chunkIndex), serializeRows(points, 0));
    },
  };
}
