import { expect, it } from 'vitest';

import { createDevice } from '@/__tests__/support/device';
import { buildAntimeridianPoints } from '@/__tests__/support/geo-factories';
import { ROUTE_ID } from '@/__tests__/support/route-factories';
import { createRouteLine } from '@/lib/geo/route-line';

it('stores longitudes within ±180 for a line across the antimeridian', async () => {
  const { stores } = await createDevice();
  const line = createRouteLine(buildAntimeridianPoints());
  const draft = { id: ROUTE_ID, name: 'Taveuni', line, pois: [], stageEndKms: [line.distanceKm] };

  await stores.customRoutes.getState().addRoute(draft);

  const points = await stores.tracks.readPoints(ROUTE_ID);
  expect(points.map(({ lon }) => lon)).toEqual([179.98, 179.99, -179.99, -179.98]);
});
