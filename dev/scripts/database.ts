import { userInfo } from 'node:os';

import { Client, DatabaseError, defaults, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgresql://localhost/hutline';
const MISSING_DATABASE_CODE = '3D000';
const INSUFFICIENT_PRIVILEGE_CODE = '42501';

// The server's driver defaults to the operating system user; pg reads $USER, which may be unset.
defaults.user = userInfo().username;

/** Returns DATABASE_URL or its development default, with `suffix` added to the database name. */
export function getDatabaseUrl(suffix = ''): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname += suffix;
  return url.href;
}

async function executeStatement(connectionString: string, statement: string): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function executeMaintenanceStatement(
  databaseUrl: string,
  buildStatement: (quotedName: string) => string,
): Promise<void> {
  const url = new URL(databaseUrl);
  const quotedName = escapeIdentifier(decodeURIComponent(url.pathname.slice(1)));
  url.pathname = '/postgres';
  await executeStatement(url.href, buildStatement(quotedName));
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof DatabaseError) || error.code !== MISSING_DATABASE_CODE) throw error;
    await executeMaintenanceStatement(databaseUrl, (name) => `CREATE DATABASE ${name}`);
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return executeMaintenanceStatement(
    databaseUrl,
    (name) => `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`,
  );
}

/** Returns the cause of a connection or creation failure, and its fix. */
export function describeDatabaseError(error: NodeJS.ErrnoException, databaseUrl: string): string {
  const { host, username } = new URL(databaseUrl);
  const role = username || userInfo().username;
  const alternative = 'or set DATABASE_URL=postgresql://USER:PASSWORD@HOST/hutline.';
  if (error.code === INSUFFICIENT_PRIVILEGE_CODE) {
    return `PostgreSQL role "${role}" may not create databases.\nRun \`ALTER ROLE "${role}" CREATEDB\` as a superuser, ${alternative}`;
  }
  if (error instanceof DatabaseError || error.message.includes('password')) {
    return `PostgreSQL refused role "${role}": ${error.message}.\nRun \`sudo -u postgres createuser --createdb --pwprompt ${role}\` and set PGPASSWORD, ${alternative}`;
  }
  return `PostgreSQL is unreachable at "${host || 'localhost'}" (${error.code ?? error.message}).\nStart it, ${alternative}`;
}
