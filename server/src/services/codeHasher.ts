import { availableParallelism } from 'node:os';
import { MINUTE_MS } from '@nowlane/core';
import { Piscina } from 'piscina';
import { BCRYPT_WORKER_FILE } from '../paths';

const BCRYPT_COST = 10;

export type CodeHasher = {
  hashCode: (code: string) => Promise<string>;
  compareCode: (code: string, hash: string) => Promise<boolean>;
  close: () => Promise<void>;
};

/** Runs bcrypt on at most half of the cores, so a burst of sign-ins does not stall sync. */
export function createCodeHasher(): CodeHasher {
  const workers = new Piscina({
    filename: BCRYPT_WORKER_FILE,
    minThreads: 0,
    maxThreads: Math.max(1, Math.floor(availableParallelism() / 2)),
    idleTimeout: MINUTE_MS,
  });
  return {
    hashCode: (code) => workers.run({ code, cost: BCRYPT_COST }, { name: 'hashCode' }),
    compareCode: (code, hash) => workers.run({ code, hash }, { name: 'compareCode' }),
    close: () => workers.destroy(),
  };
}
