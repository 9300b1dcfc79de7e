import { GpxError } from '@/lib/gpx/gpx-error';
import type { GpxDocument } from '@/lib/gpx/gpx-types';
import { parseGpx } from '@/lib/gpx/parse-gpx';

export const MAX_GPX_FILE_BYTES = 25_000_000;

interface ReadableFile {
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

/** Rejects with `GpxError`, or with the error of `readBytes`. An oversized file is not read. */
export async function readGpxFile(file: ReadableFile): Promise<GpxDocument> {
  if (file.sizeBytes > MAX_GPX_FILE_BYTES) {
    const message = `sizeBytes must be at most ${MAX_GPX_FILE_BYTES}, got ${file.sizeBytes}`;
    throw new GpxError('tooLarge', message);
  }
  return parseGpx(decodeUtf8(await file.readBytes()));
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new GpxError('invalidEncoding', 'bytes are not valid UTF-8', { cause });
  }
}
