import { queryRows, type Database } from '../database/statement';

export async function pingDatabase(database: Database): Promise<void> {
  await queryRows(database, 'SELECT 1');
}
