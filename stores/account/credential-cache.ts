import type { TokenResponse } from '@/lib/api/generated/types.gen';
import { zTokenResponse } from '@/lib/api/generated/zod.gen';
import type { TokenStore } from '@/services/token-store';
import { parseVersioned, serializeVersioned } from '@/stores/persistence/versioned-storage';

/** The token is stored with its user id, so it can never be sent for another account's data. */
export interface CredentialCache {
  /** Rejects while the keychain is locked. */
  read(): Promise<TokenResponse | null>;
  write(credentials: TokenResponse): Promise<void>;
  clear(): Promise<void>;
}

export function createCredentialCache(tokenStore: TokenStore): CredentialCache {
  /** Undefined until the keychain has been read or written. */
  let cached: TokenResponse | null | undefined;

  return {
    async read() {
      if (cached !== undefined) return cached;
      const text = await tokenStore.getToken();
      // A write that finished during the read is more recent than `text`.
      if (cached === undefined) cached = text ? parseVersioned(text, zTokenResponse) : null;
      return cached;
    },

    async write(credentials) {
      cached = credentials;
      await tokenStore.setToken(serializeVersioned(credentials));
    },

    async clear() {
      cached = null;
      await tokenStore.deleteToken();
    },
  };
}
