import type { KeyValueStorage } from '../native/storage';

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, which keeps a chunk under 2 MB. */
const CHUNK_LENGTH = 500_000;

interface Manifest {
  generation: number;
  chunkCount: number;
}

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < text.length) {
    const splitsSurrogatePair = (text.codePointAt(start + CHUNK_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + CHUNK_LENGTH - (splitsSurrogatePair ? 1 : 0);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

function getChunkKeys(key: string, { generation, chunkCount }: Manifest): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `${key}/${generation}/${index}`);
}

async function readManifest(storage: KeyValueStorage, key: string): Promise<Manifest | undefined> {
  const text = await storage.getItem(key);
  return text === null ? undefined : (JSON.parse(text) as Manifest);
}

async function removeChunks(storage: KeyValueStorage, key: string, keptKeys: string[]) {
  for (const otherKey of await storage.getAllKeys()) {
    if (otherKey.startsWith(`${key}/`) && !keptKeys.includes(otherKey)) {
      await storage.removeItem(otherKey);
    }
  }
}

export async function readChunked(
  storage: KeyValueStorage,
  key: string
): Promise<string | undefined> {
  const manifest = await readManifest(storage, key);
  if (!manifest) {
    return undefined;
  }
  const chunks = await Promise.all(
    getChunkKeys(key, manifest).map(chunkKey => storage.getItem(chunkKey))
  );
  return chunks.join('');
}

/**
 * Stores text of any length. `key` holds a manifest that is written after the chunks, so an
 * interrupted write leaves the previous text readable. Writes to one key must not overlap.
 */
export async function writeChunked(storage: KeyValueStorage, key: string, text: string) {
  const chunks = splitIntoChunks(text);
  // An unreadable manifest must not prevent the write that replaces it, such as a sign-out's wipe.
  const previousManifest = await readManifest(storage, key).catch(() => undefined);
  const manifest = {
    generation: (previousManifest?.generation ?? 0) + 1,
    chunkCount: chunks.length,
  };
  const chunkKeys = getChunkKeys(key, manifest);
  for (const [index, chunkKey] of chunkKeys.entries()) {
    await storage.setItem(chunkKey, chunks[index] ?? '');
  }
  await storage.setItem(key, JSON.stringify(manifest));
  await removeChunks(storage, key, chunkKeys);
}

export async function removeChunked(storage: KeyValueStorage, key: string) {
  await storage.removeItem(key);
  await removeChunks(storage, key, []);
}
