import { describe, expect, it } from 'vitest';

import { buildPoi, buildRouteDetail } from '@/__tests__/support/route-factories';
import { listTransportStops } from '@/lib/catalog/transport-stops';

function listStops(stopKms: number[], isLoop: boolean) {
  const pois = stopKms.map((routeKm) => buildPoi({ type: 'transport', routeKm }));
  const route = buildRouteDetail({ stageEndKms: [45], isLoop, pois });
  return listTransportStops(route).map(({ poi, terminus }) => [poi.routeKm, terminus]);
}

describe('listTransportStops', () => {
  it('lists the start and the finish before intermediate stops', () => {
    expect(listStops([0, 20, 45], false)).toEqual([
      [0, 'start'],
      [45, 'finish'],
      [20, null],
    ]);
  });

  it('treats a stop at the end of a loop as its start too', () => {
    expect(listStops([6, 44.5], true)).toEqual([
      [44.5, 'startAndFinish'],
      [6, null],
    ]);
  });
});
