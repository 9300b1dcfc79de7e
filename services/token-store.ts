export interface TokenStore {
  /** Rejects while the keychain is locked, which does not mean that the user is signed out. */
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}
