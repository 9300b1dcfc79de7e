import type { ZodType } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '@/services/key-value-store';

const SCHEMA_VERSION = 1;
const QUARANTINE_PREFIX = 'quarantine/';

export interface StorageStatus {
  /** Keys whose latest value exists only in memory, because the write failed. */
  failedWriteCount: number;
  /** Values that could not be read since launch. */
  unreadableCount: number;
}

/** Stores each value as `{ schemaVersion, value }` and validates it on read. */
export interface VersionedStorage {
  status: StoreApi<StorageStatus>;
  /** Resolves to null if the value is missing or unreadable. */
  read<T>(key: string, schema: ZodType<T>): Promise<T | null>;
  /** Resolves to every readable value whose key starts with `prefix`, by key. */
  readAll<T>(prefix: string, schema: ZodType<T>): Promise<Map<string, T>>;
  /** Writes run in call order. Resolves to false on failure, which `status` reports. */
  write(key: string, value: unknown): Promise<boolean>;
  remove(key: string): Promise<boolean>;
  /** Resolves to the keys of the quarantined values whose original key starts with `prefix`. */
  listQuarantinedKeys(prefix: string): Promise<string[]>;
  retryFailedWrites(): Promise<void>;
}

export function serializeVersioned(value: unknown): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, value });
}

/** Returns null if `text` is not valid JSON, has another version or fails `schema`. */
export function parseVersioned<T>(text: string, schema: ZodType<T>): T | null {
  try {
    const { schemaVersion, value } = JSON.parse(text);
    return schemaVersion === SCHEMA_VERSION ? schema.parse(value) : null;
  } catch {
    return null;
  }
}

export function createVersionedStorage(keyValueStore: KeyValueStore): VersionedStorage {
  const status = createStore<StorageStatus>(() => ({ failedWriteCount: 0, unreadableCount: 0 }));
  /** A null text is a removal. */
  const failedTexts = new Map<string, string | null>();
  const unreadableTexts = new Map<string, string>();
  let lastWrite: Promise<unknown> = Promise.resolve();

  async function readKeys<T>(keys: string[], schema: ZodType<T>): Promise<Map<string, T>> {
    await lastWrite;
    const values = new Map<string, T>();
    for (const [key, storedText] of await keyValueStore.multiGet(keys)) {
      const text = failedTexts.has(key) ? failedTexts.get(key) : storedText;
      if (text === null || text === undefined) continue;
      const value = parseVersioned(text, schema);
      if (value === null) unreadableTexts.set(key, text);
      else values.set(key, value);
    }
    for (const key of keys.filter((candidate) => unreadableTexts.has(candidate))) {
      status.setState((state) => ({ unreadableCount: state.unreadableCount + 1 }));
      await enqueueWrite(() => quarantineValue(key)).catch(() => undefined);
    }
    return values;
  }

  /** If the move fails, the original remains and the next write of `key` retries it. */
  async function quarantineValue(key: string): Promise<void> {
    const text = unreadableTexts.get(key);
    if (text === undefined) return;
    await keyValueStore.setItem(`${QUARANTINE_PREFIX}${Date.now()}/${key}`, text);
    await keyValueStore.removeItem(key);
    unreadableTexts.delete(key);
  }

  async function storeText(key: string, text: string | null): Promise<boolean> {
    try {
      await quarantineValue(key);
      await (text === null ? keyValueStore.removeItem(key) : keyValueStore.setItem(key, text));
      failedTexts.delete(key);
    } catch {
      failedTexts.set(key, text);
    }
    status.setState({ failedWriteCount: failedTexts.size });
    return !failedTexts.has(key);
  }

  function enqueueWrite<T>(operation: () => Promise<T>): Promise<T> {
    const result = lastWrite.then(operation);
    lastWrite = result.catch(() => undefined);
    return result;
  }

  return {
    status,
    read: async (key, schema) => (await readKeys([key], schema)).get(key) ?? null,
    async readAll(prefix, schema) {
      await lastWrite;
      const keys = new Set([...(await keyValueStore.getAllKeys()), ...failedTexts.keys()]);
      return readKeys(
        [...keys].filter((key) => key.startsWith(prefix)),
        schema,
      );
    },
    write(key, value) {
      const text = serializeVersioned(value);
      return enqueueWrite(() => storeText(key, text));
    },
    remove: (key) => enqueueWrite(() => storeText(key, null)),
    async listQuarantinedKeys(prefix) {
      const keys = await keyValueStore.getAllKeys();
      return keys.filter((key) => key.startsWith(QUARANTINE_PREFIX) && key.includes(`/${prefix}`));
    },
    retryFailedWrites: () =>
      enqueueWrite(async () => {
        for (const [key, text] of [...failedTexts]) await storeText(key, text);
      }),
  };
}
