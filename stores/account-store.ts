import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createApiClient, type ApiClient } from '@/lib/api/api-client';
import { hasErrorCode, SignedOutError, UnreachableError } from '@/lib/api/api-errors';
import type {
  LoginRequest,
  RegisterRequest,
  ResetPasswordRequest,
  TokenResponse,
} from '@/lib/api/generated/types.gen';
import { i18n } from '@/lib/i18n/i18n';
import type { DeviceServices } from '@/services/device-services';
import { createCredentialCache } from '@/stores/account/credential-cache';
import type { NetworkStore } from '@/stores/network-store';
import type { VersionedStorage } from '@/stores/persistence/versioned-storage';
import type { LocalDataChoice } from '@/stores/records/record-ownership';
import type { RecordStores } from '@/stores/records/record-stores';

const STORAGE_KEY = 'account';
const DAY_MS = 86_400_000;
/** A token lasts 90 days, so one in use is renewed weekly. */
const MIN_TOKEN_LIFETIME_MS = 83 * DAY_MS;
/** A 401 within this time of an unanswered deletion means that the deletion took effect. */
const DELETION_CONFIRMATION_WINDOW_MS = 10 * 60_000;

const storedAccountSchema = z.object({
  userId: z.string(),
  email: z.string(),
  /** `keep` and `erase` mark a removal in progress, which the next launch completes. */
  status: z.enum(['signedIn', 'signedOut', 'expired', 'keep', 'erase']),
});

type AccountStatus = z.infer<typeof storedAccountSchema>['status'];

export interface Session {
  userId: string;
  email: string;
}

interface AccountState {
  /** Null for a guest and after signing out. */
  session: Session | null;
  /** The signed-out account that still owns the data on screen. */
  lastAccount: (Session & { isExpired: boolean }) | null;
  api: ApiClient;
  load(): Promise<void>;
  getToken(): Promise<string>;
  renewTokenIfDue(): Promise<void>;
  signIn(request: LoginRequest): Promise<void>;
  createAccount(request: RegisterRequest): Promise<void>;
  /** Also signs in. */
  resetPassword(request: ResetPasswordRequest): Promise<void>;
  /** Works offline too, in which case the token stays valid on the server until it expires. */
  signOut(): Promise<void>;
  deleteAccount(password: string, localData: LocalDataChoice): Promise<void>;
  /** Erases `lastAccount`'s data from the device only. */
  eraseLastAccount(): Promise<void>;
}

export type AccountStore = StoreApi<AccountState>;

interface Dependencies {
  services: DeviceServices;
  storage: VersionedStorage;
  network: NetworkStore;
  records: RecordStores;
}

export function createAccountStore({
  services,
  storage,
  network,
  records,
}: Dependencies): AccountStore {
  const credentialCache = createCredentialCache(services.tokenStore);
  /** Keeps a device whose clock is weeks ahead from renewing on every sync. */
  let nextRenewalMs = 0;
  /** Only one that keeps the data: a 401 can have other causes, so it never erases anything. */
  let unansweredDeletion: { session: Session; deadlineMs: number } | null = null;

  return createStore<AccountState>((set, get) => {
    async function getCredentials(): Promise<TokenResponse> {
      const { session } = get();
      if (!session) throw new SignedOutError();
      const credentials = await credentialCache.read();
      if (credentials?.userId === session.userId) return credentials;
      // A backup restored to a new phone has the session but no keychain item.
      if (get().session === session) await endSession('expired');
      throw new SignedOutError();
    }

    async function getToken(): Promise<string> {
      return (await getCredentials()).token;
    }

    async function startSession(credentials: TokenResponse): Promise<void> {
      const session = { userId: credentials.userId, email: credentials.email };
      await endSession('signedOut');
      const { lastAccount } = get();
      // Emails are unique and never change, so the earlier account no longer exists.
      if (lastAccount?.email === session.email && lastAccount.userId !== session.userId) {
        await removeAccount(lastAccount, 'keep');
      }
      await credentialCache.write(credentials);
      await storage.write(STORAGE_KEY, { ...session, status: 'signedIn' });
      await records.openAccount(session.userId);
      set({ session, lastAccount: null });
    }

    async function endSession(status: Exclude<AccountStatus, 'signedIn'>): Promise<void> {
      const { session } = get();
      if (!session) return;
      set({ session: null, lastAccount: { ...session, isExpired: status === 'expired' } });
      network.getState().setServerReachable(true);
      await Promise.all([
        storage.write(STORAGE_KEY, { ...session, status }),
        credentialCache.clear(),
      ]);
    }

    async function removeAccount(account: Session, localData: LocalDataChoice): Promise<void> {
      const { userId, email } = account;
      await storage.write(STORAGE_KEY, { userId, email, status: localData });
      await records.closeAccount(userId, localData);
      await storage.remove(STORAGE_KEY);
      set({ lastAccount: null });
    }

    async function completeDeletion(session: Session, localData: LocalDataChoice): Promise<void> {
      await endSession(localData);
      await removeAccount(session, localData);
    }

    async function handleRefusedToken(token: string): Promise<void> {
      // A late response to an earlier session's request must not end the current session.
      if ((await credentialCache.read())?.token !== token) return;
      if (
        unansweredDeletion?.session === get().session &&
        Date.now() < unansweredDeletion.deadlineMs
      ) {
        await completeDeletion(unansweredDeletion.session, 'keep');
      } else {
        await endSession('expired');
      }
    }

    const api = createApiClient({
      baseUrl: services.backend.baseUrl,
      adapter: services.backend.adapter,
      getToken,
      getLanguage: () => i18n.language,
      onTokenRefused: (token) => void handleRefusedToken(token),
      onReachabilityChange(isReachable) {
        if (get().session) network.getState().setServerReachable(isReachable);
      },
    });

    return {
      session: null,
      lastAccount: null,
      api,
      getToken,

      async load() {
        const storedAccount = await storage.read(STORAGE_KEY, storedAccountSchema);
        if (!storedAccount) return;
        const { status, ...account } = storedAccount;
        if (status === 'keep' || status === 'erase') return removeAccount(account, status);

        await records.openAccount(account.userId);
        if (status === 'signedIn') set({ session: account });
        else set({ lastAccount: { ...account, isExpired: status === 'expired' } });
      },

      async renewTokenIfDue() {
        const { session } = get();
        const { expiresAt } = await getCredentials();
        if (Date.parse(expiresAt) - Date.now() > MIN_TOKEN_LIFETIME_MS) return;
        if (Date.now() < nextRenewalMs) return;
        const credentials = await api.renewToken();
        nextRenewalMs = Date.now() + DAY_MS;
        if (get().session === session) await credentialCache.write(credentials);
      },

      signIn: async (request) => startSession(await api.logIn(request)),
      createAccount: async (request) => startSession(await api.register(request)),
      resetPassword: async (request) => startSession(await api.resetPassword(request)),

      async signOut() {
        // The request takes its token before the session ends, and signing out does not wait for it.
        api.logOut().catch(() => undefined);
        await endSession('signedOut');
      },

      async deleteAccount(password, localData) {
        const { session } = get();
        if (!session) throw new SignedOutError();
        if (localData === 'erase') unansweredDeletion = null;
        try {
          await api.deleteAccount({ password });
        } catch (error) {
          if (error instanceof UnreachableError && localData === 'keep') {
            const deadlineMs = Date.now() + DELETION_CONFIRMATION_WINDOW_MS;
            unansweredDeletion = { session, deadlineMs };
          }
          if (hasErrorCode(error, 'wrongPassword')) unansweredDeletion = null;
          throw error;
        }
        await completeDeletion(session, localData);
      },

      async eraseLastAccount() {
        const { lastAccount } = get();
        if (lastAccount) await removeAccount(lastAccount, 'erase');
      },
    };
  });
}
