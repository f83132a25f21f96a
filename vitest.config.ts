import { defineConfig } from 'vitest/config';

export default defineConfig({
  oxc: { decorator: { legacy: true } },
  test: { include: ['src/**/*.spec.ts'], setupFiles: ['vitest.setup.ts'], testTimeout: 30_000 },
});
