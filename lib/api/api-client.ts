import type { AxiosResponse } from 'axios';
import { z } from 'zod';

import { hasErrorCode } from '@/lib/api/api-errors';
import type {
  DeleteAccountRequest,
  LoginRequest,
  PullResponse,
  PushRequest,
  PushResponse,
  RegisterRequest,
  ResetCodeRequest,
  ResetPasswordRequest,
  RouteDetail,
  RoutePage,
  TileMetadata,
  TokenResponse,
} from '@/lib/api/generated/types.gen';
import {
  zPullResponse,
  zPushResponse,
  zPushResult,
  zRouteDetail,
  zRoutePage,
  zTileMetadata,
  zTokenResponse,
} from '@/lib/api/generated/zod.gen';
import { createHttpClient, type HttpClientOptions, type HttpRequest } from '@/lib/api/http-client';

/** Each call rejects with `ApiError`, `UnreachableError` or `SignedOutError`. */
export interface ApiClient {
  register(body: RegisterRequest): Promise<TokenResponse>;
  logIn(body: LoginRequest): Promise<TokenResponse>;
  logOut(): Promise<void>;
  renewToken(): Promise<TokenResponse>;
  requestResetCode(body: ResetCodeRequest): Promise<void>;
  resetPassword(body: ResetPasswordRequest): Promise<TokenResponse>;
  deleteAccount(body: DeleteAccountRequest): Promise<void>;
  pushRecords(body: PushRequest, signal?: AbortSignal): Promise<PushResponse>;
  pullRecords(since: string | null, signal?: AbortSignal): Promise<PullResponse>;
  getRoutes(updatedSince: string | null): Promise<RoutePage>;
  getRouteDetail(routeId: string): Promise<RouteDetail>;
  getTileMetadata(signal?: AbortSignal): Promise<TileMetadata>;
  /** Resolves to null if the tile source has no such tile. */
  getTile(zoom: number, x: number, y: number, signal?: AbortSignal): Promise<Uint8Array | null>;
}

type RequestConfig = Omit<HttpRequest<unknown>, 'parseResponse'>;

function parseEmptyResponse({ status }: AxiosResponse): void {
  if (status !== 204) throw new Error(`status must be 204, got ${status}`);
}

function parseImageResponse({ headers, data }: AxiosResponse): Uint8Array {
  const contentType = String(headers['content-type']);
  if (!contentType.startsWith('image/')) {
    throw new Error(`Content-Type must be an image type, got "${contentType}"`);
  }
  return new Uint8Array(data);
}

export function createApiClient(options: HttpClientOptions): ApiClient {
  const sendRequest = createHttpClient(options);

  function requestJson<T>(schema: z.ZodType<T>, config: RequestConfig): Promise<T> {
    return sendRequest({ ...config, parseResponse: ({ data }) => schema.parse(data) });
  }

  function requestNoContent(config: RequestConfig): Promise<void> {
    return sendRequest({ ...config, parseResponse: parseEmptyResponse });
  }

  function requestToken(url: string, data: unknown): Promise<TokenResponse> {
    return requestJson(zTokenResponse, { method: 'POST', url, data, isPublic: true });
  }

  return {
    register: (data) => requestToken('/auth/register', data),
    logIn: (data) => requestToken('/auth/login', data),
    resetPassword: (data) => requestToken('/auth/reset-password', data),
    renewToken: () => requestJson(zTokenResponse, { method: 'POST', url: '/auth/renew' }),
    logOut: () => requestNoContent({ method: 'POST', url: '/auth/logout' }),
    requestResetCode: (data) =>
      requestNoContent({ method: 'POST', url: '/auth/reset-code', data, isPublic: true }),
    deleteAccount: (data) => requestNoContent({ method: 'DELETE', url: '/account', data }),

    pushRecords(data, signal) {
      const schema = zPushResponse.extend({
        results: z.array(zPushResult).length(data.records.length),
      });
      return requestJson(schema, { method: 'POST', url: '/sync', data, signal });
    },
    pullRecords: (since, signal) =>
      requestJson(zPullResponse, { url: '/sync', params: { since }, signal }),

    getRoutes: (updatedSince) =>
      requestJson(zRoutePage, { url: '/routes', params: { updatedSince } }),
    getRouteDetail: (routeId) =>
      requestJson(zRouteDetail, { url: `/routes/${encodeURIComponent(routeId)}` }),

    getTileMetadata: (signal) => requestJson(zTileMetadata, { url: '/tiles/metadata', signal }),
    async getTile(zoom, x, y, signal) {
      try {
        return await sendRequest({
          url: `/tiles/${zoom}/${x}/${y}`,
          responseType: 'arraybuffer',
          signal,
          parseResponse: parseImageResponse,
        });
      } catch (error) {
        if (hasErrorCode(error, 'notFound')) return null;
        throw error;
      }
    },
  };
}
