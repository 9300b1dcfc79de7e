import type { FileStore } from '@/services/file-store';
import type { KeyValueStore } from '@/services/key-value-store';
import type { TokenStore } from '@/services/token-store';

export const DEFAULT_FREE_BYTES = 24_000_000_000;
const TOKEN_KEY = 'token';

/** The persistent state of a simulated device. Reusing one simulates an app restart. */
export interface FakeDisk {
  values: Map<string, string>;
  files: Map<string, string | Uint8Array>;
  secrets: Map<string, string>;
  /** Every write fails while this is 0. */
  freeBytes: number;
}

export function createFakeDisk(): FakeDisk {
  return { values: new Map(), files: new Map(), secrets: new Map(), freeBytes: DEFAULT_FREE_BYTES };
}

function assertFreeSpace(disk: FakeDisk): void {
  if (disk.freeBytes === 0) throw new Error('ENOSPC: freeBytes is 0');
}

export function createFakeKeyValueStore(disk: FakeDisk): KeyValueStore {
  return {
    getAllKeys: async () => [...disk.values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, disk.values.get(key) ?? null]),
    async setItem(key, value) {
      assertFreeSpace(disk);
      disk.values.set(key, value);
    },
    removeItem: async (key) => void disk.values.delete(key),
  };
}

export function createFakeTokenStore(disk: FakeDisk): TokenStore {
  return {
    getToken: async () => disk.secrets.get(TOKEN_KEY) ?? null,
    setToken: async (token) => void disk.secrets.set(TOKEN_KEY, token),
    deleteToken: async () => void disk.secrets.delete(TOKEN_KEY),
  };
}

export function createFakeFileStore(disk: FakeDisk): FileStore {
  function readText(path: string): string | null {
    const content = disk.files.get(path);
    if (content === undefined) return null;
    return typeof content === 'string' ? content : new TextDecoder().decode(content);
  }

  async function writeFile(path: string, content: string | Uint8Array): Promise<void> {
    assertFreeSpace(disk);
    disk.files.set(path, content);
  }

  return {
    readText: async (path) => readText(path),
    writeText: writeFile,
    writeBytes: writeFile,
    appendText: (path, text) => writeFile(path, (readText(path) ?? '') + text),
    async moveFile(sourcePath, destinationPath) {
      const content = disk.files.get(sourcePath);
      if (content === undefined) throw new Error(`sourcePath "${sourcePath}" does not exist`);
      disk.files.set(destinationPath, content);
      disk.files.delete(sourcePath);
    },
    async deletePath(path) {
      for (const filePath of [...disk.files.keys()]) {
        if (filePath === path || filePath.startsWith(`${path}/`)) disk.files.delete(filePath);
      }
    },
    async listDirectory(path) {
      const names = new Set<string>();
      let totalBytes = 0;
      for (const [filePath, content] of disk.files) {
        if (!filePath.startsWith(`${path}/`)) continue;
        names.add(filePath.slice(path.length + 1).split('/')[0]);
        totalBytes += content.length;
      }
      return { names: [...names], totalBytes };
    },
    getUri: (path) => `file:///documents/${path}`,
    getFreeBytes: () => disk.freeBytes,
  };
}
