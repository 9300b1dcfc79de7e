import { describe, expect, it } from 'vitest';

import { buildFix, buildFixes } from '@/__tests__/support/navigation-factories';
import { filterFix, INITIAL_FILTER_STATE } from '@/lib/navigation/fix-filter';

const HOUR_MS = 3_600_000;

function getAcceptedFixes(fixes, getNowMs = (fix) => fix.t) {
  let state = INITIAL_FILTER_STATE;
  return fixes.flatMap((fix) => {
    const result = filterFix(state, fix, getNowMs(fix));
    state = result.state;
    return result.acceptedFixes;
  });
}

describe('filterFix', () => {
  it('accepts a live first fix at once', () => {
    expect(getAcceptedFixes([buildFix()])).toEqual([buildFix()]);
  });

  it('discards a fix with accM over 50', () => {
    expect(getAcceptedFixes([buildFix({ accM: 51 })])).toEqual([]);
  });

  it('discards a first fix that is 2 hours old and 8 km away', () => {
    const liveFixes = buildFixes(3);
    const cachedFix = buildFix({ routeKm: 8, elapsedSec: -7200 });

    expect(getAcceptedFixes([cachedFix, ...liveFixes], () => liveFixes[0].t)).toEqual(liveFixes);
  });

  it.each([-3, 3])('keeps every live fix when the device clock is off by %d hours', (hours) => {
    const fixes = buildFixes(3);

    expect(getAcceptedFixes(fixes, (fix) => fix.t + hours * HOUR_MS)).toEqual(fixes);
  });

  it('discards a lone jump', () => {
    const fixes = buildFixes(3, (index) => ({ offsetM: index === 1 ? 400 : 0 }));

    expect(getAcceptedFixes(fixes)).toEqual([fixes[0], fixes[2]]);
  });

  it('keeps every fix of a bus ride', () => {
    const fixes = buildFixes(5, (index) => ({ routeKm: Math.min(index, 3) * 0.1 }));

    expect(getAcceptedFixes(fixes)).toEqual(fixes);
  });
});
