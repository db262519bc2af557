import { createFakeStorage } from '../../dev/fakes/storage';
import { readChunked, removeChunked, writeChunked } from './chunkedStorage';

const LARGE_TEXT = 'ก'.repeat(1_200_000);

test('text over the size limit of one value is read back whole', async () => {
  const storage = createFakeStorage();

  await writeChunked(storage, 'key', LARGE_TEXT);

  expect((await readChunked(storage, 'key')) === LARGE_TEXT).toBe(true);
});

test('no chunk ends inside a surrogate pair', async () => {
  const storage = createFakeStorage();
  const setItem = jest.spyOn(storage, 'setItem');

  await writeChunked(storage, 'key', `a${'👷'.repeat(300_000)}`);

  expect(setItem.mock.calls.filter(([, value]) => /\p{Surrogate}/u.test(value))).toHaveLength(0);
});

test('an interrupted write leaves the previous text', async () => {
  const storage = createFakeStorage();
  await writeChunked(storage, 'key', 'previous');
  const { setItem } = storage;
  jest
    .spyOn(storage, 'setItem')
    .mockImplementationOnce(setItem)
    .mockRejectedValue(new Error('disk full'));

  await expect(writeChunked(storage, 'key', LARGE_TEXT)).rejects.toThrow('disk full');

  expect(await readChunked(storage, 'key')).toBe('previous');
});

test('a write replaces a value whose manifest is corrupt', async () => {
  const storage = createFakeStorage();
  await storage.setItem('key', '{"generation"');

  await writeChunked(storage, 'key', 'next');

  expect(await readChunked(storage, 'key')).toBe('next');
});

test('removal leaves no chunk of any write', async () => {
  const storage = createFakeStorage();
  await writeChunked(storage, 'key', LARGE_TEXT);
  await writeChunked(storage, 'key', 'short');

  await removeChunked(storage, 'key');

  expect(await storage.getAllKeys()).toEqual([]);
});
