import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '@/services/token-store';

const TOKEN_KEY = 'accessToken';
/** With the default, WHEN_UNLOCKED, a background launch on a locked iPhone cannot read it. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeTokenStore: TokenStore = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
