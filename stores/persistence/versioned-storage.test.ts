import { describe, expect, it } from 'vitest';
import { z } from 'zod';

import { createFakeDisk, createFakeKeyValueStore } from '@/dev/fake-disk';
import { createVersionedStorage } from '@/stores/persistence/versioned-storage';

const schema = z.object({ title: z.string() });

function createFixture(values: Record<string, string> = {}) {
  const disk = createFakeDisk();
  Object.entries(values).forEach(([key, text]) => disk.values.set(key, text));
  return { disk, storage: createVersionedStorage(createFakeKeyValueStore(disk)) };
}

describe('versioned storage', () => {
  it('stores a value with its schema version', async () => {
    const { disk, storage } = createFixture();
    await storage.write('plan/1', { title: 'GR20' });
    expect(disk.values.get('plan/1')).toBe('{"schemaVersion":1,"value":{"title":"GR20"}}');
  });

  it.each([
    ['truncated JSON', '{"schemaVersion":1,"val'],
    ['an unknown version', '{"schemaVersion":2,"value":{"title":"GR20"}}'],
    ['a schema violation', '{"schemaVersion":1,"value":{"title":7}}'],
  ])('preserves a value with %s when its key is written again', async (_case, text) => {
    const { disk, storage } = createFixture({ settings: text });
    await storage.read('settings', schema);
    await storage.write('settings', { title: 'New' });
    expect([...disk.values.values()]).toContain(text);
  });

  it('preserves an unreadable value that was read while the disk was full', async () => {
    const { disk, storage } = createFixture({ settings: 'corrupt' });
    disk.freeBytes = 0;
    await storage.read('settings', schema);
    disk.freeBytes = 1000;
    await storage.write('settings', { title: 'New' });
    expect([...disk.values.values()]).toContain('corrupt');
  });

  it('loads the other values when one is unreadable', async () => {
    const { storage } = createFixture({ 'plan/1': 'corrupt' });
    await storage.write('plan/2', { title: 'GR20' });
    expect([...(await storage.readAll('plan/', schema))]).toEqual([['plan/2', { title: 'GR20' }]]);
  });

  it('counts a failed write', async () => {
    const { disk, storage } = createFixture();
    disk.freeBytes = 0;
    await storage.write('plan/1', { title: 'GR20' });
    expect(storage.status.getState().failedWriteCount).toBe(1);
  });

  it('writes the latest failed value on retry', async () => {
    const { disk, storage } = createFixture();
    disk.freeBytes = 0;
    await storage.write('plan/1', { title: 'First' });
    await storage.write('plan/1', { title: 'Second' });
    disk.freeBytes = 1000;
    await storage.retryFailedWrites();
    expect(disk.values.get('plan/1')).toContain('Second');
  });
});
