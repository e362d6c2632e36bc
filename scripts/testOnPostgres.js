// Runs the server suite on a real PostgreSQL.
import { spawnSync } from 'node:child_process';
import { startPostgres } from '../tests/support/postgres.js';

const env = { ...process.env, TEST_POSTGRES_URL: await startPostgres() };
process.exitCode =
  spawnSync('node --test --test-reporter=spec tests/server/*.test.js', { shell: true, stdio: 'inherit', env })
    .status ?? 1;
