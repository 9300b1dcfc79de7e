import { describe, expect, it } from 'vitest';

import { buildFixes } from '@/__tests__/support/navigation-factories';
import { createFakeDisk, createFakeFileStore } from '@/dev/fake-disk';
import { createTrackFiles } from '@/stores/persistence/track-files';

const FIRST_CHUNK_PATH = 'tracks/hike/0.v1.jsonl';

function createTracks() {
  const disk = createFakeDisk();
  return { files: disk.files, tracks: createTrackFiles(createFakeFileStore(disk)) };
}

function buildPoints(count) {
  return buildFixes(count).map((fix) => ({ ...fix, segmentIndex: 0 }));
}

describe('track files', () => {
  it('reads back a track of more than ten chunks in order', async () => {
    const { tracks } = createTracks();
    const points = buildPoints(11_001);

    await tracks.writePoints('hike', points);

    expect(await tracks.readPoints('hike')).toEqual(points);
  });

  it('splits an append at the chunk boundary', async () => {
    const { tracks } = createTracks();
    const points = buildPoints(1002);
    await tracks.appendPoints('hike', 0, points.slice(0, 998));

    await tracks.appendPoints('hike', 998, points.slice(998));

    expect(await tracks.readChunk('hike', 1)).toEqual(points.slice(1000));
  });

  it('stores a repeated append once', async () => {
    const { tracks } = createTracks();
    const points = buildPoints(4);
    await tracks.appendPoints('hike', 0, points);

    await tracks.appendPoints('hike', 2, points.slice(2));

    expect(await tracks.readPoints('hike')).toEqual(points);
  });

  it('skips a truncated row and keeps what is appended after it', async () => {
    const { files, tracks } = createTracks();
    const points = buildPoints(4);
    await tracks.appendPoints('hike', 0, points.slice(0, 3));
    files.set(FIRST_CHUNK_PATH, files.get(FIRST_CHUNK_PATH).slice(0, -9));

    await tracks.appendPoints('hike', 2, [points[3]]);

    expect(await tracks.readPoints('hike')).toEqual([points[0], points[1], points[3]]);
  });

  it('replaces a longer track', async () => {
    const { tracks } = createTracks();
    await tracks.writePoints('hike', buildPoints(1500));

    await tracks.writePoints('hike', buildPoints(2));

    expect(await tracks.readPoints('hike')).toHaveLength(2);
  });

  it('returns no points for a deleted track', async () => {
    const { tracks } = createTracks();
    await tracks.writeChunk('hike', 0, buildPoints(2));

    await tracks.deleteTrack('hike');

    expect(await tracks.readPoints('hike')).toEqual([]);
  });

  it.each(['', '..', 'a/b'])('rejects the trackId "%s"', async (trackId) => {
    await expect(createTracks().tracks.deleteTrack(trackId)).rejects.toThrow('trackId must match');
  });
});
