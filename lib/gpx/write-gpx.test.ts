import { describe, expect, it } from 'vitest';

import { buildGpxText } from '@/__tests__/support/gpx-factories';
import { parseGpx } from '@/lib/gpx/parse-gpx';

describe('writeGpx', () => {
  it('round-trips positions, altitudes, times and segments', () => {
    const points = [
      { lat: -41.6361234, lon: 145.9491234, altM: 870.25, t: 1_817_791_200_500, segmentIndex: 0 },
      { lat: 0.0000001, lon: 0, altM: null, t: null, segmentIndex: 1 },
    ];

    const text = buildGpxText({ lines: [{ name: 'Walk', points }] });

    expect(parseGpx(text).lines).toEqual([{ name: 'Walk', points }]);
  });

  it.each(['</name><wpt lat="0" lon="0"/>', 'B&B &amp; ]]> "Zoë" 麥理浩徑 🏔'])(
    'keeps the name %s as text',
    (name) => {
      expect(parseGpx(buildGpxText({ name }))).toMatchObject({ name, waypoints: [] });
    },
  );

  it('removes characters that XML cannot represent', () => {
    expect(parseGpx(buildGpxText({ name: 'A\u0000\u000B\uD800B' })).name).toBe('AB');
  });
});
