import { defineConfig } from 'vitest/config';

// Separate from `npm test`, because it needs PostgreSQL's own programs on this machine.
export default defineConfig({
  test: { include: ['server/test/restart/*.spec.ts'], testTimeout: 180_000, hookTimeout: 120_000 },
});
