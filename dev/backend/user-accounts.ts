import { HttpError, parseBody } from '@/dev/backend/http-error';
import { createUserRecords, type UserRecords } from '@/dev/backend/user-records';
import type { TokenResponse } from '@/lib/api/generated/types.gen';
import {
  zDeleteAccountRequest,
  zLoginRequest,
  zRegisterRequest,
  zResetCodeRequest,
  zResetPasswordRequest,
} from '@/lib/api/generated/zod.gen';

const TOKEN_LIFETIME_MS = 90 * 24 * 60 * 60 * 1000;

export interface User {
  id: string;
  email: string;
  password: string;
  resetCode: string | null;
  records: UserRecords;
}

/** One device's sign-in. Renewed tokens share it. */
export interface DeviceSession {
  user: User;
}

type RequestBody = Record<string, unknown>;

export interface UserAccounts {
  findUser(email: string): User | undefined;
  findSession(token: string): DeviceSession | undefined;
  register(body: RequestBody): TokenResponse;
  logIn(body: RequestBody): TokenResponse;
  requestResetCode(body: RequestBody): void;
  resetPassword(body: RequestBody): TokenResponse;
  issueToken(session: DeviceSession): TokenResponse;
  revokeSessions(predicate: (session: DeviceSession) => boolean): void;
  deleteUser(user: User, body: RequestBody): void;
}

function normalizeEmail(body: RequestBody): RequestBody {
  return { ...body, email: String(body.email).trim().toLowerCase() };
}

export function createUserAccounts(storageLimitBytes?: number): UserAccounts {
  const users = new Map<string, User>();
  const tokens = new Map<string, { session: DeviceSession; expiresAtMs: number }>();
  let lastResetCode = 40_000_000;

  function issueToken(session: DeviceSession): TokenResponse {
    const token = crypto.randomUUID();
    const expiresAtMs = Date.now() + TOKEN_LIFETIME_MS;
    tokens.set(token, { session, expiresAtMs });
    const { id: userId, email } = session.user;
    return { token, userId, email, expiresAt: new Date(expiresAtMs).toISOString() };
  }

  function revokeSessions(predicate: (session: DeviceSession) => boolean): void {
    for (const [token, { session }] of tokens) {
      if (predicate(session)) tokens.delete(token);
    }
  }

  return {
    issueToken,
    revokeSessions,
    findUser: (email) => users.get(email),

    findSession(token) {
      const entry = tokens.get(token);
      return entry && entry.expiresAtMs > Date.now() ? entry.session : undefined;
    },

    register(body) {
      const { email, password } = parseBody(zRegisterRequest, normalizeEmail(body));
      if (users.has(email)) throw new HttpError(409, 'emailTaken');
      const id = crypto.randomUUID();
      const user = {
        id,
        email,
        password,
        resetCode: null,
        records: createUserRecords(storageLimitBytes),
      };
      users.set(email, user);
      return issueToken({ user });
    },

    logIn(body) {
      const { email, password } = parseBody(zLoginRequest, normalizeEmail(body));
      const user = users.get(email);
      if (user?.password !== password) throw new HttpError(401, 'invalidCredentials');
      return issueToken({ user });
    },

    requestResetCode(body) {
      const user = users.get(parseBody(zResetCodeRequest, normalizeEmail(body)).email);
      lastResetCode++;
      if (user) user.resetCode = String(lastResetCode);
    },

    resetPassword(body) {
      const { email, code, password } = parseBody(zResetPasswordRequest, normalizeEmail(body));
      const user = users.get(email);
      if (user?.resetCode !== code) throw new HttpError(400, 'invalidResetCode');
      user.password = password;
      user.resetCode = null;
      revokeSessions((session) => session.user === user);
      return issueToken({ user });
    },

    deleteUser(user, body) {
      const { password } = parseBody(zDeleteAccountRequest, body);
      if (user.password !== password) throw new HttpError(403, 'wrongPassword');
      users.delete(user.email);
      revokeSessions((session) => session.user === user);
    },
  };
}
