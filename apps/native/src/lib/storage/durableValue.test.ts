import { expect, test } from 'vitest';
import { z } from 'zod';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { createDurableValue } from './durableValue';

const VERSION_1 = '{"formatVersion":1,"value":["a"]}';
const openValue = (storage) => createDurableValue(storage, 'list', z.array(z.string()));

test('saves two versioned copies', async () => {
  const storage = createMemoryStorage();
  await openValue(storage).save(['a']);
  expect(Object.fromEntries(storage.entries)).toEqual({
    'cutline/list': VERSION_1,
    'cutline/list.backup': VERSION_1,
  });
});

test('loads the backup when the first copy is damaged', async () => {
  const storage = createMemoryStorage({
    'cutline/list': '{"formatVersion":1,"value":[7]}',
    'cutline/list.backup': VERSION_1,
  });
  expect(await openValue(storage).load()).toEqual({ value: ['a'], condition: 'RECOVERED' });
});

test('keeps text that it cannot read, such as a later format', async () => {
  const storage = createMemoryStorage({
    'cutline/list': '{"formatVersion":2,"value":["from the future"]}',
  });
  expect((await openValue(storage).load()).condition).toBe('DAMAGED');
  expect(storage.entries.get('cutline/list.unreadable')).toContain('from the future');
});
