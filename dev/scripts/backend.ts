import { execFileSync, spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';

import type { Ports } from '@/dev/ports';
import { writeSampleTreks } from '@/dev/samples/write-samples';
import { createDatabaseIfAbsent, describeDatabaseError } from '@/dev/scripts/database';
import { createMailSink } from '@/dev/scripts/mail-sink';
import { TEST_LOGIN } from '@/dev/test-login';
import { SAMPLE_TILE_ATTRIBUTION } from '@/dev/tiles/sample-tiles';
import { createTileServer } from '@/dev/tiles/tile-server';

export const DEV_CATALOG_DIRECTORY = resolve('dev/generated/catalog');
const SAMPLES_DIRECTORY = resolve('dev/generated/samples');
const DEVELOPMENT_SECRET = 'development-secret-never-use-in-production';
const POETRY_RUN_ARGUMENTS = ['-C', 'server', 'run'];
export const LOOPBACK_HOST = '127.0.0.1';

export interface BackendOptions {
  databaseUrl: string;
  host: string;
  ports: Ports;
}

function getServerEnvironment({ databaseUrl, ports }: BackendOptions): NodeJS.ProcessEnv {
  return {
    SECRET_KEY: DEVELOPMENT_SECRET,
    TILE_SOURCE: `http://${LOOPBACK_HOST}:${ports.tiles}/{z}/{x}/{y}.png`,
    TILE_AVERAGE_BYTES: '18000',
    TILE_ATTRIBUTION: SAMPLE_TILE_ATTRIBUTION,
    ...process.env,
    DATABASE_URL: databaseUrl,
    MAIL_SERVER: LOOPBACK_HOST,
    MAIL_PORT: String(ports.mail),
    CORS_ORIGINS: `http://localhost:${ports.app},http://${LOOPBACK_HOST}:${ports.app}`,
  };
}

function assertServerInstalled(): void {
  const { error, status } = spawnSync('poetry', [
    ...POETRY_RUN_ARGUMENTS,
    'python',
    '-c',
    'import apiflask',
  ]);
  if (error) {
    throw new Error('Poetry is not on PATH.\nInstall it, then run `poetry -C server install`.');
  }
  if (status !== 0) {
    throw new Error('The server’s packages are missing.\nRun `poetry -C server install`.');
  }
}

/** Creates, migrates and seeds the database. An error's message has the cause and the fix. */
export async function prepareDatabase(options: BackendOptions): Promise<void> {
  function runFlask(...flaskArguments: string[]): void {
    execFileSync(
      'poetry',
      [...POETRY_RUN_ARGUMENTS, 'flask', '--app', 'hutline', ...flaskArguments],
      {
        env: getServerEnvironment(options),
        stdio: 'pipe',
      },
    );
  }

  assertServerInstalled();
  await createDatabaseIfAbsent(options.databaseUrl).catch((error: Error) => {
    throw new Error(describeDatabaseError(error, options.databaseUrl));
  });
  writeSampleTreks(SAMPLES_DIRECTORY);
  runFlask('db', 'upgrade');
  runFlask('catalog', 'import', 'catalog_data', SAMPLES_DIRECTORY);
  runFlask('catalog', 'export', DEV_CATALOG_DIRECTORY);
  runFlask('accounts', 'create', TEST_LOGIN.email, '--password', TEST_LOGIN.password);
}

export function startApiServer(options: BackendOptions): ChildProcess {
  const address = `${options.host}:${options.ports.api}`;
  return spawn('poetry', [...POETRY_RUN_ARGUMENTS, 'gunicorn', '--bind', address], {
    env: getServerEnvironment(options),
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

/** Starts the fake tile server and the mail sink in this process. */
export async function startStandInServers({ host, ports }: BackendOptions): Promise<void> {
  await once(createTileServer().listen(ports.tiles, host), 'listening');
  await once(createMailSink().listen(ports.mail, LOOPBACK_HOST), 'listening');
}
