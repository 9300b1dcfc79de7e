import { expect, test } from '@playwright/test';

import { buildId } from '@/__tests__/support/route-factories';
import { BACKENDS, createClient, registerUser } from '@/e2e/contract/backends';

for (const [name, backend] of BACKENDS) {
  test.describe(`catalogue and tiles on the ${name}`, () => {
    test('a route detail extends its summary', async () => {
      const { api } = await registerUser(backend);
      const [route] = (await api.getRoutes(null)).routes;

      expect(await api.getRouteDetail(route.id)).toMatchObject(route);
    });

    test('no route follows the last cursor', async () => {
      const { api } = await registerUser(backend);
      const { nextUpdatedSince } = await api.getRoutes(null);

      expect(await api.getRoutes(nextUpdatedSince)).toMatchObject({ routes: [], hasMore: false });
    });

    test('an unknown route is not found', async () => {
      const { api } = await registerUser(backend);

      await expect(api.getRouteDetail(buildId(404))).rejects.toMatchObject({
        status: 404,
        code: 'notFound',
      });
    });

    test('a tile is a PNG', async () => {
      const { api } = await registerUser(backend);

      const tile = await api.getTile(8, 132, 91);

      expect(new TextDecoder().decode(tile?.slice(1, 4))).toBe('PNG');
    });

    test('a tile needs a valid token', async () => {
      await expect(createClient(backend).getTile(8, 132, 91)).rejects.toMatchObject({
        status: 401,
        code: 'unauthorized',
      });
    });
  });
}
