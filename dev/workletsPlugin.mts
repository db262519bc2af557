import { transformAsync, version as babelVersion } from '@babel/core';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import workletsPackage from 'react-native-worklets/package.json' with { type: 'json' };
import type { Plugin } from 'vite';

const CACHE_DIRECTORY = path.resolve('node_modules/.cache/worklets');
const pluginOptions = { omitNativeOnlyData: true };

async function transformWorklets(code: string, id: string) {
  const result = await transformAsync(code, {
    filename: id,
    babelrc: false,
    configFile: false,
    sourceMaps: true,
    parserOpts: { plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
    plugins: [['react-native-worklets/plugin', pluginOptions]],
  });
  return { code: result?.code ?? code, map: result?.map };
}

/** Caches results on disk, because transforming the dependencies takes most of a build's time. */
async function transformWithCache(code: string, id: string): ReturnType<typeof transformWorklets> {
  const inputs = [
    babelVersion,
    workletsPackage.version,
    pluginOptions,
    process.env.NODE_ENV,
    id,
    code,
  ];
  const cacheKey = createHash('sha256').update(JSON.stringify(inputs)).digest('hex');
  const cachePath = path.join(CACHE_DIRECTORY, cacheKey);
  if (existsSync(cachePath)) {
    return JSON.parse(await readFile(cachePath, 'utf8'));
  }
  const result = await transformWorklets(code, id);
  // The rename keeps a concurrent build from reading a partial entry.
  const temporaryPath = `${cachePath}.${randomUUID()}`;
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(temporaryPath, JSON.stringify(result));
  await rename(temporaryPath, cachePath);
  return result;
}

/** Runs the worklets Babel plugin, without which Reanimated's styles do not animate. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.[jt]sx?$/, exclude: /\/\.vite\// },
        code: /['"]worklet['"]|react-native-(reanimated|gesture-handler)/,
      },
      handler: transformWithCache,
    },
  };
}
