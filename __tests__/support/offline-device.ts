import { createDevice, type Device } from '@/__tests__/support/device';
import { HttpError } from '@/dev/backend/http-error';
import type { RequestInterceptor } from '@/dev/backend/in-memory-backend';
import { TEST_LOGIN } from '@/dev/test-login';
import type { RouteDetail } from '@/lib/api/generated/types.gen';

const TILE_PATH_PATTERN = /\/tiles\/\d/;

/** A premium, signed-in device, which is what a map download needs. */
export async function createDownloadDevice(routeDetails: RouteDetail[]) {
  const device = await createDevice({ routeDetails, isPremium: true });
  await device.stores.account.getState().createAccount(TEST_LOGIN);
  return device;
}

export async function downloadMap({ stores }: Device, routeId: string) {
  await stores.offlineAreas
    .getState()
    .downloadMap(await stores.routes.getState().loadRoute(routeId));
}

/** Applies `interceptor` to every tile request after the first `skipCount`. */
export function interceptTiles(
  { services }: Device,
  skipCount: number,
  interceptor: RequestInterceptor,
) {
  let requestCount = 0;
  services.backend.setInterceptor((request, respond) => {
    const isIntercepted = TILE_PATH_PATTERN.test(request.path) && ++requestCount > skipCount;
    return isIntercepted ? interceptor(request, respond) : respond();
  });
}

/** A 429 that asks for a wait of 10 minutes. */
export function respondRateLimited() {
  const { status, body } = new HttpError(429, 'rateLimited');
  return { status, body, headers: { 'retry-after': '600' } };
}

export function countTileRequests({ services }: Device) {
  return services.backend.requestLog.filter((entry) => TILE_PATH_PATTERN.test(entry)).length;
}

export function listTilePaths({ services }: Device) {
  return [...services.disk.files.keys()].filter((path) => path.startsWith('tiles/'));
}
