import { createFakeStorage, MAX_VALUE_BYTE_COUNT } from './storage';

test('stores a value at the size limit', async () => {
  const storage = createFakeStorage();

  await storage.setItem('cache', 'a'.repeat(MAX_VALUE_BYTE_COUNT));

  expect(await storage.getAllKeys()).toEqual(['cache']);
});

test('measures the limit in UTF-8 bytes, of which a Thai letter has three', async () => {
  const storage = createFakeStorage();
  const value = 'ก'.repeat(MAX_VALUE_BYTE_COUNT / 2);

  await expect(storage.setItem('cache', value)).rejects.toThrow('the limit is');
});
