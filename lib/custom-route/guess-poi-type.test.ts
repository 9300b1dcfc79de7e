import { describe, expect, it } from 'vitest';

import { buildGpxWaypoint } from '@/__tests__/support/gpx-factories';
import { zPoiType } from '@/lib/api/generated/zod.gen';
import { guessPoiType } from '@/lib/custom-route/guess-poi-type';

describe('guessPoiType', () => {
  it.each([
    [{ name: 'Rifugio Alto' }, 'hut'],
    [{ name: 'Lärchenhütte' }, 'hut'],
    [{ name: 'GÎTE du Lac' }, 'lodging'],
    [{ name: 'Larch Hut tent platforms' }, 'camp'],
    [{ name: 'Emergency hut' }, 'shelter'],
    [{ name: 'Old Hut', description: 'Emergency use only' }, 'shelter'],
    [{ name: 'Bus stop Hotel Post' }, 'transport'],
    [{ name: '017', symbol: 'Drinking Water' }, 'water'],
    [{ name: 'Hotel Col', type: 'alpine_hut' }, 'hut'],
    [{ name: 'Larch Hut turnoff' }, 'viewpoint'],
    [{ name: 'No camping' }, 'viewpoint'],
    [{ name: 'Eau non potable' }, 'viewpoint'],
    [{ name: 'Waterfall' }, 'viewpoint'],
    [{ name: 'Chutes' }, 'viewpoint'],
    [{}, 'viewpoint'],
  ])('classifies %j as %s', (fields, expectedType) => {
    expect(guessPoiType(buildGpxWaypoint(null, [0, 0], fields))).toBe(expectedType);
  });

  it.each(zPoiType.options)('recognizes the exported type %s', (type) => {
    expect(guessPoiType(buildGpxWaypoint('Larch Hut', [0, 0], { type }))).toBe(type);
  });
});
