export interface PickedFile {
  name: string;
  /** Known before reading, so that an oversized file is never loaded. */
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to null if the picker is cancelled. */
  pickFile(): Promise<PickedFile | null>;
}
