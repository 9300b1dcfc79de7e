import { execFileSync } from 'node:child_process';

/** The server requires these settings, but neither command connects to a database or signs. */
const UNUSED_SETTINGS = { DATABASE_URL: 'postgresql:///unused', SECRET_KEY: 'unused'.repeat(6) };

function runFlask(...flaskArguments: string[]): void {
  execFileSync('poetry', ['-C', 'server', 'run', 'flask', '--app', 'hutline', ...flaskArguments], {
    env: { ...process.env, ...UNUSED_SETTINGS },
    stdio: 'inherit',
  });
}

runFlask('spec', '--quiet', '--output', 'openapi.json');
execFileSync('openapi-ts', { stdio: 'inherit' });
runFlask('catalog', 'export', '../assets/catalog', '--source', 'catalog_data');
