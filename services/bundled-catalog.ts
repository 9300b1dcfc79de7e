import type { Route, RouteDetail } from '@/lib/api/generated/types.gen';

/** The catalogue shipped inside the app, so that a guest needs no backend. */
export interface BundledCatalog {
  getRoutes(): Route[];
  getRouteDetail(routeId: string): RouteDetail | undefined;
}

/**
 * `loadFile` is a `require.context` over the output of `flask catalog export`. It evaluates a file
 * on first use, so start-up reads no geometry.
 */
export function createBundledCatalog(loadFile: <T>(path: string) => T): BundledCatalog {
  return {
    getRoutes: () => loadFile<Route[]>('./routes.gen.json'),
    getRouteDetail: (routeId) =>
      loadFile<Record<string, RouteDetail>>('./route-details.gen.json')[routeId],
  };
}
