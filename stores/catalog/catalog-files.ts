import { z } from 'zod';

import type { Route, RouteDetail } from '@/lib/api/generated/types.gen';
import { zRoute, zRouteDetail } from '@/lib/api/generated/zod.gen';
import type { FileStore } from '@/services/file-store';
import { parseVersioned, serializeVersioned } from '@/stores/persistence/versioned-storage';

const ROUTES_PATH = 'catalog/routes.json';
const TEMPORARY_SUFFIX = '.tmp';

/** The routes and their cursor share a file, so neither can be ahead of the other. */
export interface DownloadedRoutes {
  updatedSince: string | null;
  routes: Route[];
}

/** Altitudes are most of a route's values, and running a schema on each one slows the launch. */
const profileSchema = z.custom<number[]>(
  (value) => Array.isArray(value) && value.every(Number.isFinite),
);

const downloadedRoutesSchema = z.object({
  updatedSince: z.string().nullable(),
  routes: z.array(zRoute.extend({ profileM: profileSchema })),
});

/** A cache: an unreadable file reads as null and is downloaded again. */
export interface CatalogFiles {
  readRoutes(): Promise<DownloadedRoutes | null>;
  writeRoutes(routes: DownloadedRoutes): Promise<void>;
  readDetail(routeId: string): Promise<RouteDetail | null>;
  writeDetail(detail: RouteDetail): Promise<void>;
}

function getDetailPath(routeId: string): string {
  return `catalog/details/${routeId}.json`;
}

export function createCatalogFiles(fileStore: FileStore): CatalogFiles {
  /** A kill during `moveFile` leaves only the temporary file, which is then complete. */
  async function readFile<T>(path: string, schema: z.ZodType<T>): Promise<T | null> {
    const text =
      (await fileStore.readText(path)) ?? (await fileStore.readText(path + TEMPORARY_SUFFIX));
    return text === null ? null : parseVersioned(text, schema);
  }

  async function writeFile(path: string, value: unknown): Promise<void> {
    await fileStore.writeText(path + TEMPORARY_SUFFIX, serializeVersioned(value));
    await fileStore.moveFile(path + TEMPORARY_SUFFIX, path);
  }

  return {
    readRoutes: () => readFile(ROUTES_PATH, downloadedRoutesSchema),
    writeRoutes: (routes) => writeFile(ROUTES_PATH, routes),
    readDetail: (routeId) => readFile(getDetailPath(routeId), zRouteDetail),
    writeDetail: (detail) => writeFile(getDetailPath(detail.id), detail),
  };
}
