import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';

import {
  routeRequest,
  type BackendRequest,
  type BackendResponse,
  type BackendState,
} from '@/dev/backend/route-request';
import { createUserAccounts } from '@/dev/backend/user-accounts';
import { SAMPLE_TILE_ATTRIBUTION } from '@/dev/tiles/sample-tiles';
import type { RouteDetail, SyncRecord, TileMetadata } from '@/lib/api/generated/types.gen';
import type { BackendConnection } from '@/services/backend';

/** Throw to simulate a network failure: before `respond` for a lost request, after it for a lost response. */
export type RequestInterceptor = (
  request: BackendRequest,
  respond: () => BackendResponse,
) => BackendResponse | Promise<BackendResponse>;

/** The API of the real server, held in memory. One contract suite checks both. */
export interface InMemoryBackend extends BackendConnection {
  /** Every request so far, such as `GET /sync`, change-notice connections included. */
  requestLog: string[];
  /** Mutable: the response of `GET /tiles/metadata`. */
  tileMetadata: TileMetadata;
  setInterceptor(interceptor: RequestInterceptor | null): void;
  createUser(credentials: { email: string; password: string }): void;
  /** Tombstones included. */
  listRecords(email: string): SyncRecord[];
  /** Returns a function that restores the account's current records, as an operator would. */
  createBackup(email: string): () => void;
  /** The code that the real server would have mailed. */
  getResetCode(email: string): string | null;
  revokeTokens(): void;
  /** Adds or replaces a catalogue route. Its `updatedAt` must be later than every other route's. */
  publishRoute(detail: RouteDetail): void;
}

interface InMemoryBackendOptions {
  routeDetails?: RouteDetail[];
  /** Records or routes per response. */
  pageSize?: number;
  /** Per account. Unlimited by default. */
  storageLimitBytes?: number;
}

function parseRequest({
  method,
  url,
  params,
  data,
  headers,
}: InternalAxiosRequestConfig): BackendRequest {
  return {
    method: String(method).toUpperCase(),
    path: String(url),
    query: params ?? {},
    body: data ? JSON.parse(data) : {},
    token: String(headers.Authorization ?? '').replace('Bearer ', ''),
  };
}

function encodeResponse(
  { status, body, headers, contentType = 'application/json' }: BackendResponse,
  config: InternalAxiosRequestConfig,
): AxiosResponse {
  const isEncoded = typeof body === 'string' || body instanceof Uint8Array;
  const content = isEncoded ? body : JSON.stringify(body);
  const needsBytes = config.responseType === 'arraybuffer' && typeof content === 'string';
  const data = needsBytes ? new TextEncoder().encode(content) : content;
  return {
    status,
    statusText: '',
    data,
    headers: { ...headers, 'content-type': contentType },
    config,
  };
}

function rejectOnAbort({ signal }: InternalAxiosRequestConfig): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal?.addEventListener?.('abort', () => reject(new Error('The request was aborted')));
  });
}

export function createInMemoryBackend({
  routeDetails = [],
  pageSize = 500,
  storageLimitBytes,
}: InMemoryBackendOptions = {}): InMemoryBackend {
  const accounts = createUserAccounts(storageLimitBytes);
  const state: BackendState = {
    accounts,
    pageSize,
    routeDetails: new Map(routeDetails.map((detail) => [detail.id, detail])),
    subscriptions: new Set(),
    tileMetadata: {
      isAvailable: true,
      attribution: SAMPLE_TILE_ATTRIBUTION,
      minZoom: 0,
      maxZoom: 15,
      averageTileBytes: 20_000,
    },
  };
  const requestLog: string[] = [];
  let interceptor: RequestInterceptor | null = null;

  return {
    baseUrl: '',
    requestLog,
    tileMetadata: state.tileMetadata,

    async adapter(config) {
      const request = parseRequest(config);
      requestLog.push(`${request.method} ${request.path}`);
      const respond = (): BackendResponse => routeRequest(state, request);
      const response = interceptor ? interceptor(request, respond) : respond();
      return encodeResponse(await Promise.race([response, rejectOnAbort(config)]), config);
    },

    subscribeToChanges(token, listener) {
      requestLog.push('GET /socket.io');
      const subscription = { token, listener };
      state.subscriptions.add(subscription);
      if (accounts.findSession(token)) listener('connected');
      return () => void state.subscriptions.delete(subscription);
    },

    setInterceptor(nextInterceptor) {
      interceptor = nextInterceptor;
    },
    createUser: (credentials) => void accounts.register(credentials),
    listRecords: (email) => accounts.findUser(email)?.records.listRecords() ?? [],
    getResetCode: (email) => accounts.findUser(email)?.resetCode ?? null,
    revokeTokens: () => accounts.revokeSessions(() => true),

    createBackup(email) {
      const user = accounts.findUser(email);
      if (!user) throw new Error(`email must belong to an account, got "${email}"`);
      return user.records.createBackup();
    },

    publishRoute(detail) {
      state.routeDetails.set(detail.id, detail);
      for (const { listener } of state.subscriptions) listener('catalogChanged');
    },
  };
}
