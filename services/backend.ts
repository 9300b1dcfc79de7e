import type { AxiosAdapter } from 'axios';

/** `connected` follows every connection, because notices sent while disconnected are lost. */
export type ChangeNotice = 'connected' | 'recordsChanged' | 'catalogChanged';

export interface BackendConnection {
  baseUrl: string;
  /** Replaces the HTTP transport. */
  adapter?: AxiosAdapter;
  /** Returns the function that disconnects. */
  subscribeToChanges(token: string, listener: (notice: ChangeNotice) => void): () => void;
}
