import type { FullConfig } from '@playwright/test';
import { startServerProcess } from './serverProcess';

/** Serves the dev web build and publishes its address as `E2E_BASE_URL`. */
export default async function startE2eServer(config: FullConfig): Promise<() => Promise<void>> {
  const { url, stopServer } = await startServerProcess({
    TZ: config.projects[0]?.use.timezoneId,
    WEB_DIRECTORY: 'dev/dist',
  });
  process.env.E2E_BASE_URL = url;
  return stopServer;
}
