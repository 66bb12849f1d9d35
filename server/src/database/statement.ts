import type pg from 'pg';

/** The pool, or the client of a transaction. */
export type Database = Pick<pg.ClientBase, 'query'>;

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
  const name = statementNames.get(text) ?? `statement_${statementNames.size}`;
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
