import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

import { createWorkletsPlugin } from './workletsPlugin.mts';

// Libraries ship their browser implementations as .web.* files, and JSX in .js files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => {
  const define = { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' };
  return {
    root: fileURLToPath(new URL('preview', import.meta.url)),
    plugins: [createWorkletsPlugin()],
    define,
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    server: { host: '127.0.0.1', port: 5173, strictPort: true },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        resolve: { extensions },
        transform: { define, jsx: { runtime: 'automatic' } },
        plugins: [createWorkletsPlugin()],
      },
    },
    build: {
      outDir: '../../build/preview',
      emptyOutDir: true,
      // The preview is never shipped, and readable stack traces make test failures traceable.
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        moduleTypes,
        checks: { moduleLevelDirective: false, bundlerTimings: false },
      },
    },
  };
});
