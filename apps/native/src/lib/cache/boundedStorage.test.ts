import { expect, test } from 'vitest';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { CHUNK_LENGTH, createBoundedStorage, MAX_TOTAL_LENGTH } from './boundedStorage';

test('stores a large value in chunks and reads it back after a restart', async () => {
  const storage = createMemoryStorage();
  const value = 'abc'.repeat(CHUNK_LENGTH);
  await createBoundedStorage(storage).setItem('catalog', value, 1);
  expect(Math.max(...[...storage.entries.values()].map((chunk) => chunk.length))).toBe(
    CHUNK_LENGTH,
  );
  expect(await createBoundedStorage(storage).getItem('catalog')).toBe(value);
});

test('evicts the entry with the earliest retainUntil when full', async () => {
  const storage = createMemoryStorage();
  const cache = createBoundedStorage(storage);
  const value = 'x'.repeat(MAX_TOTAL_LENGTH / 2);
  await Promise.all([
    cache.setItem('first', value, 9),
    cache.setItem('second', value, 1),
    cache.setItem('third', value, 5),
  ]);
  expect(await cache.listKeys()).toEqual(['first', 'third']);
  expect([...storage.entries.keys()].join()).not.toContain('second');
});

test('treats a value with a missing chunk as absent', async () => {
  const storage = createMemoryStorage();
  const cache = createBoundedStorage(storage);
  await cache.setItem('catalog', 'x'.repeat(CHUNK_LENGTH + 1), 1);
  storage.entries.delete('cutline/cache/catalog#1');
  expect(await cache.getItem('catalog')).toBeNull();
});

test('a corrupt index drops the cache and nothing else', async () => {
  const storage = createMemoryStorage({
    'cutline/account': 'follows',
    'cutline/cache/index': '{',
    'cutline/cache/old#0': 'orphan',
  });
  await createBoundedStorage(storage).setItem('new', 'value', 1);
  expect([...storage.entries.keys()]).toEqual([
    'cutline/account',
    'cutline/cache/index',
    'cutline/cache/new#0',
  ]);
});
