import { describe, expect, it, vi } from 'vitest';

import { buildGpxText } from '@/__tests__/support/gpx-factories';
import { readGpxFile } from '@/lib/gpx/read-gpx-file';

function buildFile(encoding: BufferEncoding) {
  const bytes = Buffer.from(buildGpxText({ name: 'La Flégère' }), encoding);
  return { sizeBytes: bytes.length, readBytes: async () => bytes };
}

describe('readGpxFile', () => {
  it('decodes UTF-8', async () => {
    expect((await readGpxFile(buildFile('utf8'))).name).toBe('La Flégère');
  });

  it.each(['latin1', 'utf16le'] as const)('rejects %s bytes', async (encoding) => {
    await expect(readGpxFile(buildFile(encoding))).rejects.toMatchObject({
      code: 'invalidEncoding',
    });
  });

  it('rejects a file over 25 MB without reading it', async () => {
    const file = { sizeBytes: 25_000_001, readBytes: vi.fn() };

    await expect(readGpxFile(file)).rejects.toMatchObject({ code: 'tooLarge' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});
