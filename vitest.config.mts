import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: {
      '@synth': fileURLToPath(new URL('synth', import.meta.url)),
      '@': fileURLToPath(new URL('src', import.meta.url)),
    },
  },
  test: {
    testTimeout: 600_000,
    hookTimeout: 600_000,
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['{synth,src,dev,scripts,test}/**/*.test.ts'], exclude: ['test/native/**'] },
      },
      { extends: true, test: { name: 'native', include: ['test/native/**/*.test.ts'] } },
    ],
  },
});
