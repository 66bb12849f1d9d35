import { once } from 'node:events';
import { parseConfig } from './config/environment';
import { runMain } from './runMain';
import { startServer } from './startServer';

runMain(async () => {
  const { url, context, close } = await startServer(parseConfig(process.env));
  context.logger.info({ url }, 'Server is listening');

  const [signal] = await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  context.logger.info({ signal }, 'Server is shutting down');
  await close();
});
