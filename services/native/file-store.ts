import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/services/file-store';

/** iOS appends with FileHandle.write, which raises an Objective-C exception on a full disk. */
const MIN_FREE_BYTES_FOR_APPEND = 2_000_000;
/** A directory's URI ends with a slash on both platforms. */
const DOCUMENT_URI = Paths.document.uri;

/** Concatenates, because `Paths.join` parses a URL in JavaScript, which takes about 1 ms. */
function getUri(path: string): string {
  return DOCUMENT_URI + path.split('/').map(encodeURIComponent).join('/');
}

function getDirectory(path: string): Directory {
  return new Directory(getUri(path));
}

function getFile(path: string): File {
  return new File(getUri(path));
}

function prepareFile(path: string): File {
  const parentPath = path.slice(0, path.lastIndexOf('/') + 1);
  getDirectory(parentPath).create({ intermediates: true, idempotent: true });
  return getFile(path);
}

function getFreeBytes(): number | null {
  return Paths.availableDiskSpace ?? null;
}

export const nativeFileStore: FileStore = {
  async readText(path) {
    const file = getFile(path);
    return file.exists ? file.text() : null;
  },
  writeText: async (path, text) => prepareFile(path).write(text),
  writeBytes: async (path, bytes) => prepareFile(path).write(bytes),
  async appendText(path, text) {
    const freeBytes = getFreeBytes();
    if (freeBytes !== null && freeBytes < MIN_FREE_BYTES_FOR_APPEND) {
      throw new Error(`Cannot append to "${path}": freeBytes is ${freeBytes}`);
    }
    prepareFile(path).write(text, { append: true });
  },
  moveFile: async (sourcePath, destinationPath) =>
    getFile(sourcePath).move(prepareFile(destinationPath), { overwrite: true }),
  async deletePath(path) {
    const { exists, isDirectory } = Paths.info(getUri(path));
    if (!exists) return;
    (isDirectory ? getDirectory(path) : getFile(path)).delete();
  },
  async listDirectory(path) {
    const directory = getDirectory(path);
    if (!directory.exists) return { names: [], totalBytes: 0 };
    // One native call, whereas `list` creates a native object and parses a URL for each file.
    const { files, size } = directory.info();
    return { names: files ?? [], totalBytes: size ?? 0 };
  },
  getUri,
  getFreeBytes,
};
