import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'

const folder = (name) => fileURLToPath(new URL(name, import.meta.url))

export default defineConfig({
  resolve: { alias: { '@': folder('src'), '@test': folder('test') } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{src,dev,plugins,test}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'test/emulator/**'],
        },
      },
      {
        extends: true,
        test: { name: 'emulator', include: ['test/emulator/**/*.test.ts'], fileParallelism: false },
      },
    ],
  },
})
