import { buildRouteDetail } from '@/__tests__/support/route-factories';
import { buildUniqueLogin } from '@/__tests__/support/sync-factories';
import { createInMemoryBackend } from '@/dev/backend/in-memory-backend';
import { API_URL } from '@/e2e/support/environment';
import { createApiClient } from '@/lib/api/api-client';
import type { BackendConnection } from '@/services/backend';
import { createHttpBackend } from '@/services/native/backend';

export const BACKENDS: [string, BackendConnection][] = [
  ['in-memory backend', createInMemoryBackend({ routeDetails: [buildRouteDetail()] })],
  ['real server', createHttpBackend(API_URL)],
];

/** Returns the app's own client, so every response is also checked against the OpenAPI schema. */
export function createClient({ baseUrl, adapter }: BackendConnection, token = 'invalid') {
  return createApiClient({
    baseUrl,
    adapter,
    getToken: async () => token,
    getLanguage: () => 'en',
  });
}

export async function registerUser(backend: BackendConnection) {
  const login = buildUniqueLogin();
  const { token, userId } = await createClient(backend).register(login);
  return { api: createClient(backend, token), login, token, userId };
}
