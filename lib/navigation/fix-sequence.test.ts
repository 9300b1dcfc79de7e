import { range } from 'd3-array';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  buildFix,
  buildFixes,
  buildSequence,
  replayFixes,
} from '@/__tests__/support/navigation-factories';
import { getTrackPoints } from '@/lib/activity/live-track';
import { insertFixes } from '@/lib/navigation/fix-sequence';

const FIXES = buildFixes(60);
const BATCHES = range(10).map((index) => FIXES.slice(index * 6, index * 6 + 6));
const EXPECTED_POINTS = getTrackPoints(replayFixes(FIXES).state.track);

/** Each batch arrives at the time of the newest fix delivered so far. */
function recordBatches(batches) {
  let sequence = buildSequence();
  let nowMs = 0;
  for (const batch of batches) {
    nowMs = Math.max(nowMs, ...batch.map(({ t }) => t));
    sequence = insertFixes(sequence, batch, null, nowMs);
  }
  return getTrackPoints(sequence.state.track);
}

describe('insertFixes', () => {
  it('gives the same track when each batch arrives twice', () => {
    expect(recordBatches(BATCHES.flatMap((batch) => [batch, batch]))).toEqual(EXPECTED_POINTS);
  });

  it('gives the same track when the fixes of a batch are reversed', () => {
    expect(recordBatches(BATCHES.map((batch) => [...batch].reverse()))).toEqual(EXPECTED_POINTS);
  });

  it('gives the same track for any order of repeated batches', () => {
    const deliveries = fc.shuffledSubarray([...BATCHES, ...BATCHES], { minLength: 20 });

    fc.assert(
      fc.property(deliveries, (batches) => {
        expect(recordBatches(batches)).toEqual(EXPECTED_POINTS);
      }),
      { seed: 1 },
    );
  });

  it('ignores a repeated batch that is older than its history', () => {
    const fixes = buildFixes(300);

    expect(recordBatches([fixes, fixes.slice(0, 6)])).toEqual(recordBatches([fixes]));
  });

  it('keeps recording in a new segment after the device clock is set back', () => {
    const laterFix = buildFix({ routeKm: 0.36, elapsedSec: -3600 });

    const { track } = replayFixes([...FIXES, laterFix]).state;

    expect(getTrackPoints(track).at(-1)).toEqual({ ...laterFix, segmentIndex: 1 });
  });
});
