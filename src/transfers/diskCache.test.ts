import { createFakeFiles } from '../../dev/fakes/files';
import { createDiskCache, type DiskCache } from './diskCache';

jest.useFakeTimers();

/** Creates a cache with room for two of the four-byte files that `addFile` writes. */
function createCache(files = createFakeFiles()) {
  const cache = createDiskCache(files, 8);
  async function addFile(key: string) {
    jest.advanceTimersByTime(1);
    return cache.addFile(key, '.jpg', path => files.writeText(path, 'data'));
  }
  return { files, cache, addFile };
}

async function findKeys(cache: DiskCache) {
  const results = await Promise.all(
    ['a', 'b', 'c'].map(async key => (await cache.findFile(key)) && key)
  );
  return results.filter(Boolean);
}

test('the least recently used file is evicted', async () => {
  const { cache, addFile } = createCache();
  await addFile('a');
  await addFile('b');
  await cache.findFile('a');

  await addFile('c');

  expect(await findKeys(cache)).toEqual(['a', 'c']);
});

test('the order of use survives a restart', async () => {
  const { files, cache, addFile } = createCache();
  await addFile('a');
  await addFile('b');
  jest.advanceTimersByTime(1);
  await cache.findFile('a');

  const restarted = createCache(files);
  await restarted.addFile('c');

  expect(await findKeys(restarted.cache)).toEqual(['a', 'c']);
});

test('a file that the system removed is a miss', async () => {
  const { files, cache, addFile } = createCache();
  const { path } = await addFile('a');

  await files.remove(path);

  expect(await cache.findFile('a')).toBeUndefined();
});
