import { queryRows, type Database } from '../database/statement';

export async function listenForPayloads(database: Database): Promise<void> {
  await database.query('LISTEN live_events');
}

/** Must run outside write transactions: NOTIFY holds a cluster-wide lock through commit. */
export async function notifyPayloads(database: Database, payloads: string[]): Promise<void> {
  await queryRows(
    database,
    "SELECT pg_notify('live_events', payload) FROM unnest($1::text[]) AS payload",
    [payloads],
  );
}
