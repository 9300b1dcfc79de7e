import { describe, expect, it } from 'vitest';

import { splitAtAntimeridian } from '@/lib/map/split-at-antimeridian';

/** Splits a segment from latitude 0 to 4, and writes each part as "lat,lon lat,lon". */
function splitSegment(fromLon: number, toLon: number) {
  const parts = splitAtAntimeridian([
    { lat: 0, lon: fromLon },
    { lat: 4, lon: toLon },
  ]);
  return parts.map((part) => part.map(({ lat, lon }) => `${lat},${lon}`).join(' '));
}

describe('splitAtAntimeridian', () => {
  it('keeps a line across the prime meridian whole', () => {
    expect(splitSegment(-1, 1)).toEqual(['0,-1 4,1']);
  });

  it.each([183, -177])('splits an eastward line to longitude %d', (toLon) => {
    expect(splitSegment(179, toLon)).toEqual(['0,179 1,180', '1,-180 4,-177']);
  });

  it('splits a westward line', () => {
    expect(splitSegment(-179, 177)).toEqual(['0,-179 1,-180', '1,180 4,177']);
  });

  it('keeps a line along the antimeridian finite', () => {
    expect(splitSegment(180, -180)).toEqual(['0,180 0,180', '0,-180 4,-180']);
  });
});
