import { sumValues } from '../math';
import type { FocusSession } from '../model';
import {
  compareStrings,
  createRowIndex,
  getAccountDate,
  getDateKey,
  isDateBetween,
  listDateCandidates,
  type AccountContext,
  type Rows,
} from '../rows';
import { SECOND_MS, toEpochMs, type InstantInput, type LocalDate } from '../time';
import { getElapsedSec } from './sessionTime';
import { getDefaultEndAt } from './timerState';

const RUNNING_KEY = 'running';

function compareByStart(a: FocusSession, b: FocusSession): number {
  return compareStrings(a.startedAt, b.startedAt) || compareStrings(a.id, b.id);
}

const runningSessions = createRowIndex(
  'focusSession',
  ({ deleted, endedAt }) => (deleted || endedAt ? [] : [RUNNING_KEY]),
  compareByStart,
);
const sessionsByTask = createRowIndex(
  'focusSession',
  ({ deleted, taskId }) => (deleted || !taskId ? [] : [taskId]),
  compareByStart,
);
const sessionsByDate = createRowIndex('focusSession', ({ deleted, startedAt }) =>
  deleted ? [] : [getDateKey(startedAt)],
);

/** Holds more than one session only after devices have started sessions offline. */
export function listRunningSessions(rows: Rows): readonly FocusSession[] {
  return runningSessions.getRows(rows, RUNNING_KEY);
}

/** Returns the most recently started work session or break that is running or paused. */
export function getRunningSession(rows: Rows): FocusSession | undefined {
  return listRunningSessions(rows).at(-1);
}

/** Returns the task's sessions of every kind, oldest first. */
export function listTaskSessions(rows: Rows, taskId: string): readonly FocusSession[] {
  return sessionsByTask.getRows(rows, taskId);
}

/** Returns the sessions of every kind that started in the inclusive date range, oldest first. */
export function listSessionsBetween(
  context: AccountContext,
  firstDate: LocalDate,
  lastDate: LocalDate,
): FocusSession[] {
  return listDateCandidates(sessionsByDate, context.rows, firstDate, lastDate)
    .filter(({ startedAt }) =>
      isDateBetween(getAccountDate(startedAt, context), firstDate, lastDate),
    )
    .sort(compareByStart);
}

export type FocusSpan = { startMs: number; endMs: number; workSec: number };

/**
 * Merges the work of `sessions`, including a running one, into spans. The positions of pauses are
 * not stored, so a group of overlapping sessions counts as its total, capped at the span it covers.
 */
export function listFocusSpans(sessions: readonly FocusSession[], now: InstantInput): FocusSpan[] {
  const spans: FocusSpan[] = [];
  for (const session of sessions.filter(({ kind }) => kind === 'work').sort(compareByStart)) {
    const startMs = toEpochMs(session.startedAt);
    const endMs = Math.max(startMs, toEpochMs(session.endedAt ?? getDefaultEndAt(session, now)));
    const workSec = session.endedAt ? session.actualSec : getElapsedSec(session, endMs);
    const lastSpan = spans.at(-1);
    if (lastSpan && startMs < lastSpan.endMs) {
      lastSpan.endMs = Math.max(lastSpan.endMs, endMs);
      const spanSec = Math.floor((lastSpan.endMs - lastSpan.startMs) / SECOND_MS);
      lastSpan.workSec = Math.min(lastSpan.workSec + workSec, spanSec);
    } else {
      spans.push({ startMs, endMs, workSec });
    }
  }
  return spans;
}

/** Returns the work time of `sessions`, in which overlapping work counts once. */
export function sumFocusSec(sessions: readonly FocusSession[], now: InstantInput): number {
  return sumValues(listFocusSpans(sessions, now), ({ workSec }) => workSec);
}
