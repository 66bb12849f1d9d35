import type { AccountContext } from '../rows';
import { addDays, HOUR_MS, toEpochMs } from '../time';
import { getRunningSession, listSessionsBetween } from './sessionQueries';

export type FocusCycle = {
  /** 1-based position of the running work session or, if there is none, of the next one. */
  sessionNumber: number;
  sessionCount: number;
  /** The break after the running work session or, if there is none, after the last one. */
  nextBreakKind: 'short' | 'long';
};

/** A gap of this length between sessions starts a new cycle. */
const CYCLE_TIMEOUT_MS = 4 * HOUR_MS;

/** A work session that stops before this fraction of `plannedSec` does not advance the cycle. */
const MIN_COUNTED_PROGRESS = 0.5;

function countCycleSessions(context: AccountContext): number {
  const sessions = listSessionsBetween(context, addDays(context.today, -1), context.today);
  let count = 0;
  let nextStartMs = toEpochMs(context.now);
  for (const { kind, startedAt, endedAt, actualSec, plannedSec } of sessions.reverse()) {
    if (kind === 'long' || nextStartMs - toEpochMs(endedAt ?? context.now) >= CYCLE_TIMEOUT_MS)
      break;
    if (kind === 'work' && endedAt && actualSec >= plannedSec * MIN_COUNTED_PROGRESS) count++;
    nextStartMs = toEpochMs(startedAt);
  }
  return count;
}

export function getFocusCycle(context: AccountContext): FocusCycle {
  const sessionCount = context.settings.sessionsPerLongBreak;
  const finishedCount = countCycleSessions(context);
  const countAtBreak = finishedCount + (getRunningSession(context.rows)?.kind === 'work' ? 1 : 0);
  return {
    sessionNumber: (finishedCount % sessionCount) + 1,
    sessionCount,
    nextBreakKind: countAtBreak > 0 && countAtBreak % sessionCount === 0 ? 'long' : 'short',
  };
}
