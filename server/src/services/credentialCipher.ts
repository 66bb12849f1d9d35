import { createHash } from 'node:crypto';
import { ServiceError } from '@nowlane/core';
import { compactDecrypt, CompactEncrypt } from 'jose';
import type { Config } from '../config/environment';

function getKey({ CREDENTIAL_KEY }: Config): Uint8Array {
  if (!CREDENTIAL_KEY) throw new ServiceError('INTEGRATIONS_DISABLED', 'CREDENTIAL_KEY is not set');
  return createHash('sha256').update(CREDENTIAL_KEY).digest();
}

export function encryptCredential(config: Config, credential: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(credential))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(getKey(config));
}

/** Returns `null` if `ciphertext` was not encrypted with the current `CREDENTIAL_KEY`. */
export async function decryptCredential(
  config: Config,
  ciphertext: string,
): Promise<string | null> {
  try {
    return Buffer.from((await compactDecrypt(ciphertext, getKey(config))).plaintext).toString();
  } catch {
    return null;
  }
}
