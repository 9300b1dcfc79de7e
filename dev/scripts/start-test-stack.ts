// Playwright's web server: a new database, the real API and a static export of the dev entry.
import { execFileSync } from 'node:child_process';
import { createServer } from 'node:http';
import { resolve } from 'node:path';

import serveStatic from 'serve-static';

import { getPorts } from '@/dev/ports';
import {
  LOOPBACK_HOST,
  prepareDatabase,
  startApiServer,
  startStandInServers,
} from '@/dev/scripts/backend';
import { dropDatabase, getDatabaseUrl } from '@/dev/scripts/database';
import { stopOnExit } from '@/dev/scripts/stop-on-exit';

const EXPORT_DIRECTORY = resolve('dev/dist');

function exportApp(): void {
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--no-minify', '--platform', 'web'],
    {
      cwd: 'dev',
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
      stdio: 'inherit',
    },
  );
}

function serveApp(port: number): void {
  const serveFile = serveStatic(EXPORT_DIRECTORY);
  createServer((request, response) =>
    serveFile(request, response, () => {
      // A path that is not a file is a route of the single-page app.
      request.url = '/index.html';
      serveFile(request, response, () => response.writeHead(404).end());
    }),
  ).listen(port, LOOPBACK_HOST);
}

async function startTestStack(basePort: number): Promise<void> {
  const options = {
    databaseUrl: getDatabaseUrl('_e2e'),
    host: LOOPBACK_HOST,
    ports: getPorts(basePort),
  };
  await dropDatabase(options.databaseUrl);
  await prepareDatabase(options);
  stopOnExit(startApiServer(options));
  exportApp();
  await startStandInServers(options);
  serveApp(options.ports.app);
}

void startTestStack(Number(process.argv[2]));
