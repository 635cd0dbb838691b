import {defineConfig} from 'vitest/config';

// `vitest --mode postgres` runs the same tests on PostgreSQL.
export default defineConfig(({mode}) => ({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    globalSetup: [
      'test/setup/cli.ts',
      ...(mode === 'postgres' ? ['test/setup/postgres.ts'] : []),
    ],
  },
}));
