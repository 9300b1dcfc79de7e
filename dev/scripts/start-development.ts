// Usage: npm run dev [-- --lan]
import { spawn } from 'node:child_process';
import { cpSync } from 'node:fs';

import { getPorts } from '@/dev/ports';
import {
  DEV_CATALOG_DIRECTORY,
  LOOPBACK_HOST,
  prepareDatabase,
  startApiServer,
  startStandInServers,
  type BackendOptions,
} from '@/dev/scripts/backend';
import { getDatabaseUrl } from '@/dev/scripts/database';
import { stopOnExit } from '@/dev/scripts/stop-on-exit';
import { TEST_LOGIN } from '@/dev/test-login';

const DEFAULT_BASE_PORT = 8081;

async function startBackend(options: BackendOptions): Promise<void> {
  console.log('Preparing the development database…');
  try {
    await prepareDatabase(options);
  } catch (error) {
    const cause = error instanceof Error ? error.message : error;
    console.warn(`\n${cause}\nStarting without the server: the app works as a guest.\n`);
    cpSync('assets/catalog', DEV_CATALOG_DIRECTORY, { recursive: true });
    return;
  }
  stopOnExit(startApiServer(options));
  console.log(`API:        http://localhost:${options.ports.api}`);
  console.log(`Test login: ${TEST_LOGIN.email} / ${TEST_LOGIN.password}`);
}

function startExpo(port: number, isLan: boolean): void {
  const expoArguments = ['start', 'dev', '--dev-client', '--port', String(port)];
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...expoArguments, isLan ? '--lan' : '--localhost'],
    {
      // Without these, Expo needs the internet to start.
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        ...process.env,
      },
      stdio: 'inherit',
    },
  );
  stopOnExit(expo);
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  console.log(`App:        http://localhost:${port}\n`);
}

async function startDevelopment(): Promise<void> {
  const isLan = process.argv.includes('--lan');
  const options = {
    databaseUrl: getDatabaseUrl(),
    host: isLan ? '0.0.0.0' : LOOPBACK_HOST,
    ports: getPorts(Number(process.env.HUTLINE_BASE_PORT ?? DEFAULT_BASE_PORT)),
  };
  await startStandInServers(options);
  await startBackend(options);
  startExpo(options.ports.app, isLan);
}

void startDevelopment();
