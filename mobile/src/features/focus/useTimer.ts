import {
  getElapsedSec,
  getTimerState,
  SECOND_MS,
  toEpochMs,
  type FocusSession,
  type Instant,
} from '@nowlane/core';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { formatTimer } from '../../i18n/textFormats';
import type { ColorToken } from '../../theme';

export type TimerPhase = 'countdown' | 'overtime' | 'forgotten';

type TimerDisplay = {
  digits: string;
  /** The filled fraction of the ring, which empties during the countdown and fills in overtime. */
  progress: number;
  color: ColorToken;
  digitColor: ColorToken;
  /** `null` while paused. */
  endsAt: Instant | null;
  isOvertime: boolean;
};

/** Calls `onTick` at each whole second after `startedAt`, and when the app is resumed. */
function subscribeToTicks(startedAt: Instant, onTick: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function handleTick(): void {
    clearTimeout(timeout);
    timeout = setTimeout(handleTick, SECOND_MS - ((Date.now() - toEpochMs(startedAt)) % SECOND_MS));
    onTick();
  }

  handleTick();
  const subscription = AppState.addEventListener('change', handleTick);
  return () => {
    clearTimeout(timeout);
    subscription.remove();
  };
}

/** Reads `getValue` every second while `session` runs, and renders only when the value changes. */
function useTimerValue<T extends string | number>(session: FocusSession, getValue: () => T): T {
  const { startedAt, pausedAt } = session;
  const subscribe = useCallback(
    (onTick: () => void) => (pausedAt ? () => undefined : subscribeToTicks(startedAt, onTick)),
    [startedAt, pausedAt],
  );
  return useSyncExternalStore(subscribe, getValue);
}

export function useTimerPhase(session: FocusSession): TimerPhase {
  return useTimerValue(session, () => {
    const { isForgotten, remainingSec } = getTimerState(session, Date.now());
    if (isForgotten) return 'forgotten';
    return remainingSec > 0 ? 'countdown' : 'overtime';
  });
}

/** Renders the caller every second, so only components that draw digits and a ring use it. */
export function useTimerDisplay(session: FocusSession): TimerDisplay {
  useTimerValue(session, () => getElapsedSec(session, Date.now()));
  const { remainingSec, overtimeSec, endsAt, isPaused } = getTimerState(session, Date.now());
  const isOvertime = remainingSec === 0;
  const pausedColor = isPaused ? 'textSecondary' : null;
  const stateColor = isOvertime ? 'danger' : pausedColor;
  return {
    digits: isOvertime ? `+${formatTimer(overtimeSec)}` : formatTimer(remainingSec),
    progress: (isOvertime ? overtimeSec : remainingSec) / session.plannedSec,
    color: stateColor ?? (session.kind === 'work' ? 'accent' : 'success'),
    digitColor: stateColor ?? 'text',
    endsAt,
    isOvertime,
  };
}
