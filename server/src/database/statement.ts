import { createHash } from 'node:crypto';
import type pg from 'pg';

/** The pool, a client or a transaction. */
export type Database = {
  query: <R extends pg.QueryResultRow>(
    config: pg.QueryConfig | string,
  ) => Promise<pg.QueryResult<R>>;
};

const statementNames = new Map<string, string>();

/**
 * Runs `text` as a named prepared statement, which each connection parses and plans once.
 * `text` must come from a fixed set: every variable belongs in `values`.
 */
export async function queryRows<R extends pg.QueryResultRow>(
  database: Database,
  text: string,
  values: unknown[] = [],
): Promise<R[]> {
  const name = statementNames.get(text) ?? createHash('sha256').update(text).digest('base64url');
  statementNames.set(text, name);
  return (await database.query<R>({ name, text, values })).rows;
}

export async function queryRow<R extends pg.QueryResultRow>(
  database: Database,
  text: string,
  values: unknown[] = [],
): Promise<R | undefined> {
  return (await queryRows<R>(database, text, values))[0];
}
