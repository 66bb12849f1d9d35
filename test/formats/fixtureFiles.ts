import { join } from 'node:path';
import type { Credentials } from '@nowlane/mobile/src/store/account';

export const FIXTURE_CREDENTIAL_KEY = 'not secret: encrypts only the frozen fixtures';

export type DeviceFixture = {
  frozenAt: string;
  /** A session in the database fixture of the same version. */
  credentials: Credentials;
  /** Each storage key with its parsed JSON value. */
  storage: Record<string, unknown>;
};

export function getFixturePath(version: number, fileName: 'database.sql' | 'device.json'): string {
  return join('test/formats/fixtures', `v${version}`, fileName);
}
