import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const ROOT_DIRECTORY = join(import.meta.dirname, '../..');
export const MOBILE_DIRECTORY = join(ROOT_DIRECTORY, 'mobile');

const require = createRequire(import.meta.url);

/** Runs a command of `expo/bin/<binaryName>` without network access, and returns its output. */
export async function runExpo(binaryName: string, cliArguments: string[], cwd = MOBILE_DIRECTORY) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve(`expo/bin/${binaryName}`), ...cliArguments],
    {
      cwd,
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: 'https://api.invalid',
      },
    },
  );
  return stdout;
}
