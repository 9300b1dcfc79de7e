import { clear, del, entries, set } from 'idb-keyval';

import { DEFAULT_FREE_BYTES, type FakeDisk } from '@/dev/fake-disk';

/** A Map that reports each change, with `undefined` for a deletion. */
class ObservedMap<T> extends Map<string, T> {
  constructor(
    initialEntries: [string, T][],
    private readonly onChange: (key: string, value: T | undefined) => void,
  ) {
    super();
    for (const [key, value] of initialEntries) super.set(key, value);
  }

  override set(key: string, value: T): this {
    this.onChange(key, value);
    return super.set(key, value);
  }

  override delete(key: string): boolean {
    this.onChange(key, undefined);
    return super.delete(key);
  }
}

function createLocalStorageMap(prefix: string): Map<string, string> {
  const initialEntries = Object.entries<string>(localStorage)
    .filter(([key]) => key.startsWith(prefix))
    .map(([key, value]): [string, string] => [key.slice(prefix.length), value]);
  return new ObservedMap(initialEntries, (key, value) =>
    value === undefined
      ? localStorage.removeItem(prefix + key)
      : localStorage.setItem(prefix + key, value),
  );
}

/** A fake disk that persists across reloads: values in localStorage, files in IndexedDB. */
export async function loadBrowserDisk(): Promise<FakeDisk> {
  return {
    values: createLocalStorageMap('values:'),
    secrets: createLocalStorageMap('secrets:'),
    files: new ObservedMap(
      await entries<string, string | Uint8Array>(),
      (path, content) => void (content === undefined ? del(path) : set(path, content)),
    ),
    freeBytes: DEFAULT_FREE_BYTES,
  };
}

export async function resetBrowserDevice(): Promise<void> {
  await clear();
  localStorage.clear();
  window.location.assign('/');
}
