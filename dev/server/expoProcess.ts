import { spawn, type ChildProcess } from 'node:child_process';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 300;

type ExpoOptions = { port: string; apiUrl: string; isLoopback: boolean };

export function startExpo({ port, apiUrl, isLoopback }: ExpoOptions): ChildProcess {
  const cliArguments = ['start', '--port', port, '--host', isLoopback ? 'localhost' : 'lan'];
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: dirname(__dirname),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
    },
  });
}

/** Resolves once Metro has built the web bundle that the page at `appUrl` loads. */
export async function waitForBundle(expo: ChildProcess, appUrl: string): Promise<void> {
  while (expo.exitCode === null && expo.signalCode === null) {
    const html = await fetch(appUrl).then(
      (response) => response.text(),
      () => '',
    );
    const bundlePath = html.match(/src="([^"]+\.bundle[^"]*)"/)?.[1];
    if (bundlePath) {
      await (await fetch(new URL(bundlePath, appUrl))).arrayBuffer();
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Expo exited before it served ${appUrl}; check that APP_PORT is free`);
}
