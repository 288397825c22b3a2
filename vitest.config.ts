import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// Some of the server's behaviour exists only on PostgreSQL. `npm run postgres` provides one.
const exclude = ['**/node_modules/**'];
if (!process.env.TEST_DATABASE_URL) exclude.push('**/*.postgres.test.ts');

const project = (name: string, folder: string) => ({
  extends: true as const,
  test: { name, include: [`${folder}/**/*.test.ts`], exclude },
});

// Files ending in .test.tsx need React Native, and run under Jest instead.
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      project('contract', 'packages/contract'),
      project('server', 'apps/server'),
      project('app', 'apps/mobile'),
      project('content', 'content'),
      project('scripts', 'scripts'),
    ],
  },
});
