import pg from 'pg';
import { queryRows, type Database } from './statement';

/** Raised by every statement after the one that failed. */
const ABORTED_TRANSACTION_PATTERN = /^25P02$/;

const BEGIN_STATEMENTS = {
  write: 'BEGIN ISOLATION LEVEL READ COMMITTED',
  snapshot: 'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY',
};

export type Transaction = Database & {
  /** Sends a statement without waiting for it. Later statements see it; its failure rolls back. */
  sendStatement: (text: string, values?: unknown[]) => void;
};

export async function runTransaction<T>(
  pool: pg.Pool,
  mode: keyof typeof BEGIN_STATEMENTS,
  work: (transaction: Transaction) => Promise<T>,
): Promise<T> {
  const client = await pool.connect();
  const statementErrors: unknown[] = [];
  let isBroken = false;
  let isOpen = true;

  /** A concurrent branch of failed `work` must not reach a connection that the pool has reused. */
  const query: Database['query'] = (config) =>
    isOpen ? client.query(config) : Promise.reject(new Error('The transaction has ended'));

  function sendStatement(text: string, values?: unknown[]): void {
    if (statementErrors.length > 0) throw statementErrors[0];
    queryRows({ query }, text, values).catch((error: unknown) => statementErrors.push(error));
  }

  try {
    sendStatement(BEGIN_STATEMENTS[mode]);
    const result = await work({ query, sendStatement }).finally(() => (isOpen = false));
    // After a failed statement, PostgreSQL answers COMMIT with ROLLBACK and no error.
    const { command } = await client.query('COMMIT');
    if (command !== 'COMMIT') throw new Error('The transaction was rolled back');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => (isBroken = true));
    throw (
      statementErrors.find((cause) => !hasSqlState(cause, ABORTED_TRANSACTION_PATTERN)) ?? error
    );
  } finally {
    client.release(isBroken);
  }
}

function hasSqlState(error: unknown, pattern: RegExp): error is pg.DatabaseError {
  return error instanceof pg.DatabaseError && pattern.test(error.code ?? '');
}

/** A deadlock, or a uniqueness violation by a concurrent insert that a new attempt will read. */
export function isWriteConflict(error: unknown): boolean {
  return hasSqlState(error, /^(40P01|23505|23P01)$/);
}

/** SQLSTATE classes 22 and 23: the values are at fault, so sending them again cannot succeed. */
export function isDataError(error: unknown): error is pg.DatabaseError {
  return hasSqlState(error, /^2[23]/);
}
