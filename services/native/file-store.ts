import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/services/file-store';

/** iOS appends with FileHandle.write, which raises an Objective-C exception on a full disk. */
const MIN_FREE_BYTES_FOR_APPEND = 2_000_000;

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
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
    const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
    if (!exists) return;
    (isDirectory ? new Directory(Paths.document, path) : getFile(path)).delete();
  },
  async listDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (!directory.exists) return [];
    return directory.list().map((entry) => ({
      name: entry.name,
      isDirectory: entry instanceof Directory,
      sizeBytes: entry instanceof Directory ? 0 : entry.size,
    }));
  },
  getUri: (path) => Paths.join(Paths.document, path),
  getFreeBytes,
};
