import { randomBytes } from 'node:crypto';
import { connectClient } from '@nowlane/server';
import pg from 'pg';

export const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/nowlane_dev';

const UNKNOWN_DATABASE_SQLSTATE = '3D000';

export type TestDatabase = { url: string; drop: () => Promise<void> };

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

function getDatabaseIdentifier(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function createDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceStatement(
    databaseUrl,
    `CREATE DATABASE ${getDatabaseIdentifier(databaseUrl)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

/** Throws a one-line error if PostgreSQL is unreachable. */
export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await (await connectClient(databaseUrl)).end();
  } catch (error) {
    const { cause } = error as Error;
    const isMissing = cause instanceof pg.DatabaseError && cause.code === UNKNOWN_DATABASE_SQLSTATE;
    if (!isMissing) throw error;
    await createDatabase(databaseUrl);
  }
}

/** Creates an empty, uniquely named database on the PostgreSQL server of `DATABASE_URL`. */
export async function createTestDatabase(prefix = 'nowlane_server_test'): Promise<TestDatabase> {
  const name = `${prefix}_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(process.env.DATABASE_URL || DEFAULT_DATABASE_URL, name);
  await createDatabase(url);
  return {
    url,
    drop: () =>
      runMaintenanceStatement(url, `DROP DATABASE ${getDatabaseIdentifier(url)} WITH (FORCE)`),
  };
}
