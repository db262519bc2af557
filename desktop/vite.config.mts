import { fileURLToPath } from 'node:url';
import { defineConfig, type UserConfig } from 'vite';

import { createWorkletsPlugin } from './workletsPlugin.mts';

// Libraries ship their browser implementations as .web.* files, and JSX in .js files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }): UserConfig => {
  const define = { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' };
  return {
    root: fileURLToPath(new URL('.', import.meta.url)),
    base: '/app/',
    plugins: [createWorkletsPlugin()],
    define,
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        resolve: { extensions },
        transform: { define, jsx: { runtime: 'automatic' } },
        plugins: [createWorkletsPlugin()],
      },
    },
    build: {
      outDir: '../build/desktop',
      emptyOutDir: true,
      // The server's Content-Security-Policy refuses data: URLs.
      assetsInlineLimit: 0,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        moduleTypes,
        checks: { moduleLevelDirective: false, bundlerTimings: false },
      },
    },
  };
});
