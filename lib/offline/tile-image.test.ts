import { describe, expect, it } from 'vitest';

import { isCompleteImage } from '@/lib/offline/tile-image';

const IMAGES = Object.entries({
  PNG: '\x89PNG\r\n\x1a\n-pixels-IEND\xae\x42\x60\x82',
  JPEG: '\xff\xd8\xff-pixels-\xff\xd9',
  WebP: 'RIFF\x0c\0\0\0WEBP-pixels-',
}).map(([format, content]) => ({ format, bytes: Buffer.from(content, 'latin1') }));

describe('isCompleteImage', () => {
  it.each(IMAGES)('accepts a complete $format', ({ bytes }) => {
    expect(isCompleteImage(bytes)).toBe(true);
  });

  it.each(IMAGES)('rejects a truncated $format', ({ bytes }) => {
    expect(isCompleteImage(bytes.subarray(0, -1))).toBe(false);
  });

  it.each(['', '<!DOCTYPE html><title>Wi-Fi login</title>'])('rejects the body "%s"', (body) => {
    expect(isCompleteImage(Buffer.from(body))).toBe(false);
  });
});
