export interface SharedFile {
  /** A base name with its extension and no path separators. */
  name: string;
  mimeType: string;
  text: string;
}

export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}
