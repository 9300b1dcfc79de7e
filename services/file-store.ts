export interface DirectoryListing {
  /** Of the direct children, in no particular order. */
  names: string[];
  /** Of every file below the directory. */
  totalBytes: number;
}

/** Paths are relative to the app's document directory. Writes create missing parents. */
export interface FileStore {
  /** Resolves to null if the file does not exist. */
  readText(path: string): Promise<string | null>;
  /** Not atomic: a kill can leave a truncated file. */
  writeText(path: string, text: string): Promise<void>;
  appendText(path: string, text: string): Promise<void>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Deletes an existing destination first, so replacing a file is not atomic. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Resolves to an empty listing if the directory does not exist. */
  listDirectory(path: string): Promise<DirectoryListing>;
  /** A URI that an image view can load. Never persist it: it changes between installs. */
  getUri(path: string): string;
  /** Null if the system does not report it. */
  getFreeBytes(): number | null;
}
