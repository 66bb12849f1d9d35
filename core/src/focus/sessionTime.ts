import type { FocusSession } from '../model';
import { SECOND_MS, toEpochMs, toInstant, type Instant, type InstantInput } from '../time';

export type SessionClock = Pick<
  FocusSession,
  'startedAt' | 'plannedSec' | 'pausedAt' | 'pausedSec'
>;

export type SessionEndFields = Pick<FocusSession, 'actualSec' | 'overtimeSec' | 'pausedSec'> & {
  endedAt: Instant;
  pausedAt: null;
};

function countSecondsBetween(start: InstantInput, end: InstantInput): number {
  return Math.max(0, Math.floor((toEpochMs(end) - toEpochMs(start)) / SECOND_MS));
}

/** Returns the whole seconds from `startedAt` to `instant`, excluding pauses. */
export function getElapsedSec(session: SessionClock, instant: InstantInput): number {
  const endMs = Math.min(toEpochMs(instant), toEpochMs(session.pausedAt ?? instant));
  return Math.max(0, countSecondsBetween(session.startedAt, endMs) - session.pausedSec);
}

/** Returns the fields that end `session`. An `endedAt` before `startedAt` is clamped to it. */
export function endSessionAt(session: SessionClock, endedAt: InstantInput): SessionEndFields {
  const endMs = Math.max(toEpochMs(endedAt), toEpochMs(session.startedAt));
  const actualSec = getElapsedSec(session, endMs);
  return {
    endedAt: toInstant(endMs),
    actualSec,
    overtimeSec: Math.max(0, actualSec - session.plannedSec),
    pausedAt: null,
    pausedSec: countSecondsBetween(session.startedAt, endMs) - actualSec,
  };
}
