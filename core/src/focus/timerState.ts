import { SECOND_MS, toEpochMs, toInstant, type Instant, type InstantInput } from '../time';
import { getElapsedSec, type SessionClock } from './sessionTime';

export type TimerState = {
  elapsedSec: number;
  remainingSec: number;
  overtimeSec: number;
  /** The elapsed fraction of `plannedSec`, from 0 to 1. */
  progress: number;
  /** When the countdown reaches, or reached, zero; `null` while paused. */
  endsAt: Instant | null;
  isPaused: boolean;
  /** The overtime is too long to record without asking the user for the real end. */
  isForgotten: boolean;
};

const FORGOTTEN_OVERTIME_SEC = 2 * 60 * 60;

/** Returns the instant at which the elapsed time equals `plannedSec`, given no further pause. */
function getPlannedEndAt({ startedAt, pausedSec, plannedSec }: SessionClock): Instant {
  return toInstant(toEpochMs(startedAt) + (pausedSec + plannedSec) * SECOND_MS);
}

/** Derives the state of a running or paused session from wall-clock time. */
export function getTimerState(session: SessionClock, now: InstantInput): TimerState {
  const elapsedSec = getElapsedSec(session, now);
  const overtimeSec = Math.max(0, elapsedSec - session.plannedSec);
  const isPaused = session.pausedAt !== null;
  return {
    elapsedSec,
    remainingSec: Math.max(0, session.plannedSec - elapsedSec),
    overtimeSec,
    progress: Math.min(1, elapsedSec / session.plannedSec),
    endsAt: isPaused ? null : getPlannedEndAt(session),
    isPaused,
    isForgotten: overtimeSec >= FORGOTTEN_OVERTIME_SEC,
  };
}

/** Returns `now` or, for a forgotten session, the planned end, so unconfirmed hours never count. */
export function getDefaultEndAt(session: SessionClock, now: InstantInput): Instant {
  return getTimerState(session, now).isForgotten ? getPlannedEndAt(session) : toInstant(now);
}
