// Runs in a child process: serves WEB_DIRECTORY with a database of its own until disconnected.
import { once } from 'node:events';
import { runMain } from '@nowlane/server';
import { seedDemoAccounts } from '../../../dev/demo/seedDemoAccounts';
import { startDevServer } from '../../../dev/server/devServer';
import { createTestDatabase } from '../../support/database';
import { UNLIMITED_RATE_ENVIRONMENT } from '../../support/server';

runMain(async () => {
  const stopSignal = Promise.race([once(process, 'disconnect'), once(process, 'SIGINT')]);
  process.channel?.unref();
  const database = await createTestDatabase('nowlane_e2e');
  try {
    const server = await startDevServer({
      ...UNLIMITED_RATE_ENVIRONMENT,
      DATABASE_URL: database.url,
      PORT: '0',
      WEB_DIRECTORY: process.env.WEB_DIRECTORY,
      LOG_LEVEL: 'error',
    });
    try {
      await seedDemoAccounts(server);
      process.send?.(server.url);
      await stopSignal;
    } finally {
      await server.close();
    }
  } finally {
    await database.drop();
  }
});
