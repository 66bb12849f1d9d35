import {
  buildCreate,
  buildUpdate,
  type Change,
  type FocusSession,
  type SettingsFields,
} from '../model';
import { buildDiff, getRow, getVisibleTask, type ActionContext } from '../rows';
import { SECOND_MS, toEpochMs, toInstant, type InstantInput } from '../time';
import { getRunningSession, listRunningSessions } from './sessionQueries';
import { endSessionAt } from './sessionTime';
import { getDefaultEndAt, getTimerState } from './timerState';

export type SessionDraft = {
  taskId?: string | null;
  kind?: FocusSession['kind'];
  /** The default is the length that the settings give for `kind`. */
  plannedMin?: number;
};

/** The length of a "Just 5 min" session. */
export const SHORT_START_MIN = 5;

const LENGTH_SETTINGS = { work: 'workMin', short: 'shortBreakMin', long: 'longBreakMin' } as const;

export function getSessionLengthMin(settings: SettingsFields, kind: FocusSession['kind']): number {
  return settings[LENGTH_SETTINGS[kind]];
}

/** Returns the minutes that extend a "Just 5 min" session to a full one; `null` for any other session. */
export function getContinuationMin(
  { kind, plannedSec }: FocusSession,
  { workMin }: SettingsFields,
): number | null {
  const isShortStart = kind === 'work' && plannedSec === SHORT_START_MIN * 60;
  return isShortStart && workMin > SHORT_START_MIN ? workMin - SHORT_START_MIN : null;
}

/**
 * Ends the running session at `endedAt`, which defaults to `getDefaultEndAt`. An older session that
 * is still running ends no later than the start of the next one.
 */
export function stopSession({ rows, now }: ActionContext, endedAt?: InstantInput): Change[] {
  return listRunningSessions(rows).map((session, index, sessions) => {
    const maxEndMs = toEpochMs(sessions[index + 1]?.startedAt ?? now);
    const endMs = Math.min(toEpochMs(endedAt ?? getDefaultEndAt(session, now)), maxEndMs);
    return buildUpdate('focusSession', session.id, endSessionAt(session, endMs));
  });
}

/** Ends the running session only if it is work on `taskId`. */
export function stopTaskSession(context: ActionContext, taskId: string): Change[] {
  const session = getRunningSession(context.rows);
  return session?.kind === 'work' && session.taskId === taskId ? stopSession(context) : [];
}

export function pauseSession({ rows, now }: ActionContext): Change[] {
  const session = getRunningSession(rows);
  if (!session || session.pausedAt) return [];
  return [buildUpdate('focusSession', session.id, { pausedAt: toInstant(now) })];
}

export function resumeSession({ rows, now }: ActionContext): Change[] {
  const session = getRunningSession(rows);
  if (!session?.pausedAt) return [];
  const { pausedSec } = endSessionAt(session, now);
  return [buildUpdate('focusSession', session.id, { pausedAt: null, pausedSec })];
}

/** Starts a session and ends the running one. A session of the same kind and task continues. */
export function startSession(context: ActionContext, draft: SessionDraft = {}): Change[] {
  const { rows, now, settings } = context;
  const { kind = 'work', plannedMin = getSessionLengthMin(settings, kind) } = draft;
  const taskId = getVisibleTask(rows, draft.taskId ?? null)?.id ?? null;
  const session = getRunningSession(rows);
  if (
    session?.kind === kind &&
    session.taskId === taskId &&
    !getTimerState(session, now).isForgotten
  ) {
    return resumeSession(context);
  }
  return [
    ...stopSession(context),
    buildCreate('focusSession', context.createId(), {
      taskId,
      kind,
      plannedSec: plannedMin * 60,
      startedAt: toInstant(now),
    }),
  ];
}

/** Adds `extraMin` to the remaining time. In overtime, the countdown restarts at `extraMin`. */
export function extendSession({ rows, now }: ActionContext, extraMin: number): Change[] {
  const session = getRunningSession(rows);
  if (!session) return [];
  const { overtimeSec, isForgotten } = getTimerState(session, now);
  if (isForgotten) return [];
  const plannedSec = session.plannedSec + overtimeSec + extraMin * 60;
  return [buildUpdate('focusSession', session.id, { plannedSec })];
}

/** Sets the length of an ended session. `startedAt` moves only to keep the end out of the future. */
export function correctSession(
  { rows, now }: ActionContext,
  sessionId: string,
  actualSec: number,
): Change[] {
  const session = getRow(rows, 'focusSession', sessionId);
  if (!session?.endedAt) return [];
  const spanMs = (session.pausedSec + actualSec) * SECOND_MS;
  const startMs = Math.min(toEpochMs(session.startedAt), toEpochMs(now) - spanMs);
  const startedAt = toInstant(startMs);
  return [
    buildUpdate('focusSession', sessionId, {
      startedAt,
      ...endSessionAt({ ...session, startedAt }, startMs + spanMs),
    }),
  ];
}

export function deleteSession({ rows }: ActionContext, sessionId: string): Change[] {
  const session = getRow(rows, 'focusSession', sessionId);
  return session ? buildDiff('focusSession', session, { deleted: true }) : [];
}
