const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
const PNG_END_CHUNK = 'IEND\xae\x42\x60\x82';
const JPEG_START_MARKER = '\xff\xd8\xff';
const JPEG_END_MARKER = '\xff\xd9';
const RIFF_SIZE_OFFSET = 4;
const RIFF_HEADER_BYTES = 8;

/**
 * Checks both ends of a PNG, JPEG or WebP file, which rejects a truncated response and the login
 * page of a captive portal without decoding any pixels.
 */
export function isCompleteImage(bytes: Uint8Array): boolean {
  if (hasBytesAt(bytes, 0, PNG_SIGNATURE)) return endsWithBytes(bytes, PNG_END_CHUNK);
  if (hasBytesAt(bytes, 0, JPEG_START_MARKER)) return endsWithBytes(bytes, JPEG_END_MARKER);
  if (hasBytesAt(bytes, 0, 'RIFF') && hasBytesAt(bytes, RIFF_HEADER_BYTES, 'WEBP')) {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    return bytes.length >= RIFF_HEADER_BYTES + view.getUint32(RIFF_SIZE_OFFSET, true);
  }
  return false;
}

function endsWithBytes(bytes: Uint8Array, expected: string): boolean {
  return hasBytesAt(bytes, bytes.length - expected.length, expected);
}

function hasBytesAt(bytes: Uint8Array, offset: number, expected: string): boolean {
  return [...expected].every((char, index) => bytes[offset + index] === char.charCodeAt(0));
}
