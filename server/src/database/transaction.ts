import pg from 'pg';
import type { Database } from './statement';

const BEGIN_STATEMENTS = {
  write: 'BEGIN ISOLATION LEVEL READ COMMITTED',
  snapshot: 'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY',
};

export async function runTransaction<T>(
  pool: pg.Pool,
  mode: keyof typeof BEGIN_STATEMENTS,
  work: (database: Database) => Promise<T>,
): Promise<T> {
  const client = await pool.connect();
  let isBroken = false;
  try {
    await client.query(BEGIN_STATEMENTS[mode]);
    const result = await work(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => (isBroken = true));
    throw error;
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
