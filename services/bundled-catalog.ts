import type { Route, RouteDetail } from '@/lib/api/generated/types.gen';

/** The catalogue shipped inside the app, so that a guest needs no backend. */
export interface BundledCatalog {
  getRoutes(): Route[];
  getRouteDetail(routeId: string): RouteDetail | undefined;
}
