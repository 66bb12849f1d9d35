import { MINUTE_MS, toEpochMs, type InstantInput } from '../time';
import type { SessionClock } from './sessionTime';
import { getTimerState } from './timerState';

export type TimerCue = { kind: 'end' | 'chime'; timeMs: number };

/**
 * Returns the first cue after `now`: the end of the countdown, then a chime every `chimeMin` of
 * overtime until the session counts as forgotten. A `chimeMin` of 0 disables the chime.
 */
export function getNextTimerCue(
  session: SessionClock,
  chimeMin: number,
  now: InstantInput,
): TimerCue | null {
  const { endsAt } = getTimerState(session, now);
  if (!endsAt) return null;
  const endMs = toEpochMs(endsAt);
  const overtimeMs = toEpochMs(now) - endMs;
  if (overtimeMs < 0) return { kind: 'end', timeMs: endMs };
  if (chimeMin === 0) return null;
  const intervalMs = chimeMin * MINUTE_MS;
  const timeMs = endMs + (Math.floor(overtimeMs / intervalMs) + 1) * intervalMs;
  return getTimerState(session, timeMs).isForgotten ? null : { kind: 'chime', timeMs };
}
