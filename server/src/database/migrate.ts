import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { connectClient } from './pool';

/** Instances that start together wait for one another on an advisory lock. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const dbClient = await connectClient(databaseUrl);
  try {
    const migrations = await runner({
      dbClient,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      singleTransaction: true,
      log: (message) => logger.debug(message),
    });
    for (const { name } of migrations) logger.info({ migration: name }, 'Migration applied');
  } finally {
    await dbClient.end();
  }
}
