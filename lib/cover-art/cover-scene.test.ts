import { describe, expect, it } from 'vitest';

import bundledRoutes from '@/assets/catalog/routes.gen.json';
import { LANDSCAPES } from '@/lib/catalog/route-traits';
import { buildCoverScene } from '@/lib/cover-art/cover-scene';

const PROFILE_M = [1000, 2400, 1300, 2100, 900];

describe('buildCoverScene', () => {
  it('is deterministic', () => {
    expect(buildCoverScene(PROFILE_M, 'forest', 'a')).toEqual(
      buildCoverScene(PROFILE_M, 'forest', 'a'),
    );
  });

  it('varies with the seed', () => {
    expect(buildCoverScene(PROFILE_M, 'forest', 'a')).not.toEqual(
      buildCoverScene(PROFILE_M, 'forest', 'b'),
    );
  });

  it('varies with the profile', () => {
    expect(buildCoverScene(PROFILE_M, 'forest', 'a')).not.toEqual(
      buildCoverScene([0, 500], 'forest', 'a'),
    );
  });

  it('selects a different palette for each bundled route', () => {
    const skyColors = bundledRoutes.map(({ profileM, landscapes, id }) => {
      const [sky] = buildCoverScene(profileM, landscapes[0], id);
      return sky.color;
    });

    expect(skyColors).toEqual([...new Set(skyColors)]);
  });

  it.each(LANDSCAPES)('draws %s with finite coordinates from degenerate profiles', (landscape) => {
    const scenes = [[], [500], [0, 0, 0], [-400, 8848]].map((profileM) =>
      buildCoverScene(profileM, landscape, ''),
    );

    expect(JSON.stringify(scenes)).not.toMatch(/NaN|Infinity|undefined/);
  });
});
