import { fileURLToPath } from 'node:url';
import { defineConfig, mergeConfig } from 'vite';

import createDesktopConfig from '../desktop/vite.config.mts';

export default defineConfig(environment =>
  mergeConfig(createDesktopConfig(environment), {
    root: fileURLToPath(new URL('preview', import.meta.url)),
    base: '/',
    server: { host: '127.0.0.1', port: 5173, strictPort: true },
    // The preview is never shipped, and readable stack traces make test failures traceable.
    build: { outDir: '../../build/preview', minify: false },
  })
);
