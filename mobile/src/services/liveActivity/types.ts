import type { Colors, ColorScheme } from '../../theme';

/** The running timer, worded. It does not change from second to second. */
export type TimerContent = {
  palettes: Record<ColorScheme, Colors>;
  title: string;
  /** The end time, or the time that is left while paused. */
  status: string;
  /** Replaces `status` after the countdown has ended. */
  overtimeStatus: string;
  isOvertime: boolean;
  /** The fixed digits of a paused timer, or the countdown of a running one. */
  clock: { digits: string; progress: number } | { startMs: number; endMs: number };
  url: string;
};

/** The timer on the lock screen. */
export type LiveActivity = {
  /** Adds or updates it. Resolves with false if the OS does not allow that at present. */
  showTimer: (content: TimerContent) => Promise<boolean>;
  hideTimer: () => Promise<void>;
};
