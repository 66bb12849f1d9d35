import { HOUR_MS } from '@nowlane/core';
import { purgeExpiredData } from './purge.job';
import type { Job } from './scheduler';

export const JOBS: readonly Job[] = [{ name: 'purge', intervalMs: HOUR_MS, run: purgeExpiredData }];
