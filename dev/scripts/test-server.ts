import { spawnSync } from 'node:child_process';

import { getDatabaseUrl } from '@/dev/scripts/database';

const { status } = spawnSync(
  'poetry',
  ['-C', 'server', 'run', 'pytest', ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: { ...process.env, DATABASE_URL: getDatabaseUrl() },
  },
);
process.exitCode = status ?? 1;
