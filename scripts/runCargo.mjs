// Runs cargo in server/ with DATABASE_URL set to the maintenance database, from which the tests
// and the benchmark create their own.
import { spawnSync } from 'node:child_process';

import { getDatabaseUrl, requirePostgres } from './database.js';

await requirePostgres();

const { status, error } = spawnSync('cargo', process.argv.slice(2), {
  cwd: 'server',
  env: { ...process.env, DATABASE_URL: getDatabaseUrl('postgres') },
  stdio: 'inherit',
});
if (error) {
  throw error;
}
process.exitCode = status ?? 1;
