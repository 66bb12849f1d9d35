import {
  getNextTimerCue,
  getRunningSession,
  getTimerState,
  stopSession,
  type FocusSession,
  type TimerCue,
} from '@nowlane/core';
import { AppState, Platform } from 'react-native';
import type { SoundPlayer } from '../../services/sounds';
import type { Account } from '../../store/account';
import { selectAccountContext, type AccountState } from '../../store/accountStore';
import { subscribeToState } from '../../store/subscribeToState';
import { playHaptic } from '../../theme';

/** On a phone, a later timeout means that the app was suspended and a notification gave the cue. */
const MAX_NATIVE_CUE_DELAY_MS = 2_000;
/** A browser runs the timeouts of a hidden page as rarely as once a minute. */
const MAX_BROWSER_CUE_DELAY_MS = 62_000;

function selectSession({ replica }: AccountState): FocusSession | undefined {
  return getRunningSession(replica.rows);
}

function selectHasForgottenBreak(state: AccountState): boolean {
  const session = selectSession(state);
  return (
    !!session && session.kind !== 'work' && getTimerState(session, state.status.nowMs).isForgotten
  );
}

function isCuePlayable(delayMs: number): boolean {
  if (Platform.OS === 'web') return delayMs <= MAX_BROWSER_CUE_DELAY_MS;
  return AppState.currentState !== 'background' && delayMs <= MAX_NATIVE_CUE_DELAY_MS;
}

/** Plays the cues of the running timer on every screen, and ends a break that was left running. */
export function startTimerMonitor(account: Account, soundPlayer: SoundPlayer): () => void {
  const { store } = account;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function playCue({ kind, timeMs }: TimerCue): void {
    if (!isCuePlayable(Date.now() - timeMs)) return;
    playHaptic(kind === 'end' ? 'success' : 'light');
    if (account.getContext().settings.soundEnabled) void soundPlayer.playSound(kind);
  }

  function scheduleCue(afterMs: number): void {
    clearTimeout(timeout);
    const { rows, settings } = account.getContext();
    const session = getRunningSession(rows);
    const cue = session && getNextTimerCue(session, settings.overtimeChimeMin, afterMs);
    if (!cue) return;
    timeout = setTimeout(() => {
      playCue(cue);
      scheduleCue(Math.max(cue.timeMs, Date.now()));
    }, cue.timeMs - Date.now());
  }

  function refreshTimer(): void {
    if (selectHasForgottenBreak(store.getState())) account.commit(stopSession);
    scheduleCue(Date.now());
  }

  refreshTimer();
  const subscriptions = [
    subscribeToState(store, selectSession, refreshTimer),
    subscribeToState(store, selectHasForgottenBreak, refreshTimer),
    subscribeToState(
      store,
      (state) => selectAccountContext(state).settings.overtimeChimeMin,
      refreshTimer,
    ),
  ];
  return () => {
    clearTimeout(timeout);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
