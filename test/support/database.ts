import { randomBytes } from 'node:crypto';
import { connectClient } from '@nowlane/server';
import pg from 'pg';

export const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/nowlane_dev';

const UNKNOWN_DATABASE_SQLSTATE = '3D000';

export type TestDatabase = {
  url: string;
  /** The database must have no open connection. */
  copy: () => Promise<TestDatabase>;
  drop: () => Promise<void>;
};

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

function createDatabase(databaseUrl: string, template = 'template0'): Promise<void> {
  return runMaintenanceStatement(
    databaseUrl,
    `CREATE DATABASE ${getDatabaseIdentifier(databaseUrl)} TEMPLATE ${template} ENCODING 'UTF8'`,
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

/** Creates a uniquely named database on the PostgreSQL server of `DATABASE_URL`. */
export async function createTestDatabase(
  prefix = 'nowlane_test',
  template?: string,
): Promise<TestDatabase> {
  const name = `${prefix}_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(process.env.DATABASE_URL || DEFAULT_DATABASE_URL, name);
  await createDatabase(url, template);
  return {
    url,
    copy: () => createTestDatabase(prefix, getDatabaseIdentifier(url)),
    drop: () =>
      runMaintenanceStatement(url, `DROP DATABASE ${getDatabaseIdentifier(url)} WITH (FORCE)`),
  };
}
