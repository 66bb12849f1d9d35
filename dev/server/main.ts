import { once } from 'node:events';
import { runMain } from '@nowlane/server';
import { createDatabaseIfMissing, DEFAULT_DATABASE_URL } from '../../test/support/database';
import { seedDemoAccounts } from '../demo/seedDemoAccounts';
import { startDevServer } from './devServer';
import { startExpo, waitForBundle } from './expoProcess';

const LOOPBACK_HOST = '127.0.0.1';

runMain(async () => {
  const {
    DATABASE_URL = DEFAULT_DATABASE_URL,
    HOST = LOOPBACK_HOST,
    APP_PORT = '8081',
  } = process.env;
  const appUrl = `http://localhost:${APP_PORT}`;

  await createDatabaseIfMissing(DATABASE_URL);
  const server = await startDevServer(
    {
      PUBLIC_URL: appUrl,
      CORS_ORIGINS: `${appUrl},http://${HOST}:${APP_PORT}`,
      ...process.env,
      DATABASE_URL,
      HOST,
    },
    (recipient, { subject, text }) => console.log(`\nMail to ${recipient}: ${subject}\n${text}`),
  );
  try {
    await seedDemoAccounts(server);
    const expo = startExpo({
      port: APP_PORT,
      apiUrl: server.url,
      isLoopback: HOST === LOOPBACK_HOST,
    });
    const expoExit = once(expo, 'exit');
    for (const signal of ['SIGINT', 'SIGTERM', 'exit']) process.on(signal, () => expo.kill());

    await waitForBundle(expo, appUrl);
    console.log(
      `\nNowlane is ready at ${appUrl} (API: ${server.url})\nSign-in codes appear here.\n`,
    );
    await expoExit;
  } finally {
    await server.close();
  }
});
