import { HOUR_MS, SECOND_MS } from '@nowlane/core';
import type { Job } from '../context';
import { purgeExpiredData } from './purge.job';
import { dispatchReminders } from './reminder.job';

export const JOBS: readonly Job[] = [
  { name: 'purge', intervalMs: HOUR_MS, run: purgeExpiredData },
  { name: 'reminders', intervalMs: SECOND_MS, run: dispatchReminders },
];
