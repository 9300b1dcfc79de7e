import { z } from 'zod';

import { HttpError, parseBody } from '@/dev/backend/http-error';
import type { DeviceSession, UserAccounts } from '@/dev/backend/user-accounts';
import type {
  PushResponse,
  RouteDetail,
  RoutePage,
  TileMetadata,
} from '@/lib/api/generated/types.gen';
import { zPushRequest, zRoute } from '@/lib/api/generated/zod.gen';
import type { ChangeNotice } from '@/services/backend';

/** A 1 × 1 PNG. */
const TILE_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGM4f3cLAATfAmEjguRjAAAAAElFTkSuQmCC';
const NO_CONTENT: BackendResponse = { status: 204, body: '' };
/** Records are validated one by one, so that an invalid one fails alone. */
const pushEnvelopeSchema = zPushRequest.extend({ records: z.array(z.unknown()).max(500) });

export interface BackendRequest {
  method: string;
  path: string;
  query: Record<string, string | null | undefined>;
  body: Record<string, unknown>;
  token: string;
}

export interface BackendResponse {
  status: number;
  /** A string or bytes are sent as they are, and anything else as JSON. */
  body: unknown;
  contentType?: string;
  headers?: Record<string, string>;
}

export interface BackendState {
  accounts: UserAccounts;
  pageSize: number;
  routeDetails: Map<string, RouteDetail>;
  subscriptions: Set<{ token: string; listener(notice: ChangeNotice): void }>;
  tileMetadata: TileMetadata;
}

function getRoutePage(state: BackendState, updatedSince: string | null): RoutePage {
  const sinceMs = updatedSince === null ? -Infinity : Date.parse(updatedSince);
  const changedRoutes = [...state.routeDetails.values()]
    .filter(({ updatedAt }) => Date.parse(updatedAt) > sinceMs)
    .sort((first, second) => Date.parse(first.updatedAt) - Date.parse(second.updatedAt));
  // A page never ends between two routes of the same time, or the cursor would skip the second.
  const nextUpdatedSince = changedRoutes.slice(0, state.pageSize).at(-1)?.updatedAt ?? updatedSince;
  const routes = changedRoutes
    .filter(({ updatedAt }, index) => index < state.pageSize || updatedAt === nextUpdatedSince)
    .map((detail) => zRoute.parse(detail));
  return { routes, hasMore: routes.length < changedRoutes.length, nextUpdatedSince };
}

function pushRecords(state: BackendState, session: DeviceSession, body: unknown): PushResponse {
  const { records, since } = parseBody(pushEnvelopeSchema, body);
  const userRecords = session.user.records;
  const initialRevision = userRecords.getRevision();
  const response = userRecords.push(records, since);
  if (userRecords.getRevision() === initialRevision) return response;

  for (const { token, listener } of state.subscriptions) {
    const subscriber = state.accounts.findSession(token);
    if (subscriber !== session && subscriber?.user === session.user) listener('recordsChanged');
  }
  return response;
}

function getResource(state: BackendState, path: string): BackendResponse {
  const detail = state.routeDetails.get(path.replace('/routes/', ''));
  if (detail) return { status: 200, body: detail };
  if (!/^\/tiles\/\d+\/\d+\/\d+$/.test(path)) throw new HttpError(404, 'notFound');
  if (!state.tileMetadata.isAvailable) throw new HttpError(503, 'tilesNotConfigured');
  const body = Uint8Array.from(atob(TILE_BASE64), (character) => character.charCodeAt(0));
  return { status: 200, body, contentType: 'image/png' };
}

function routeAuthenticatedRequest(
  state: BackendState,
  { method, path, query, body, token }: BackendRequest,
): BackendResponse {
  const { accounts } = state;
  const session = accounts.findSession(token);
  if (!session) throw new HttpError(401, 'unauthorized');

  switch (`${method} ${path}`) {
    case 'POST /auth/renew':
      return { status: 200, body: accounts.issueToken(session) };
    case 'POST /auth/logout':
      accounts.revokeSessions((candidate) => candidate === session);
      return NO_CONTENT;
    case 'DELETE /account':
      accounts.deleteUser(session.user, body);
      return NO_CONTENT;
    case 'POST /sync':
      return { status: 200, body: pushRecords(state, session, body) };
    case 'GET /sync':
      return { status: 200, body: session.user.records.pull(query.since ?? null, state.pageSize) };
    case 'GET /routes':
      return { status: 200, body: getRoutePage(state, query.updatedSince ?? null) };
    case 'GET /tiles/metadata':
      return { status: 200, body: state.tileMetadata };
    default:
      return getResource(state, path);
  }
}

export function routeRequest(state: BackendState, request: BackendRequest): BackendResponse {
  const { accounts } = state;
  try {
    switch (`${request.method} ${request.path}`) {
      case 'POST /auth/register':
        return { status: 201, body: accounts.register(request.body) };
      case 'POST /auth/login':
        return { status: 200, body: accounts.logIn(request.body) };
      case 'POST /auth/reset-code':
        accounts.requestResetCode(request.body);
        return NO_CONTENT;
      case 'POST /auth/reset-password':
        return { status: 200, body: accounts.resetPassword(request.body) };
      default:
        return routeAuthenticatedRequest(state, request);
    }
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    return { status: error.status, body: error.body };
  }
}
