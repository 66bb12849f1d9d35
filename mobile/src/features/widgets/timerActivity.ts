import {
  getRunningSession,
  getTimerState,
  getVisibleTask,
  SECOND_MS,
  toEpochMs,
  type AccountContext,
} from '@nowlane/core';
import { buildAppLink } from '../../config/appLinks';
import { createAccountFormatter, t } from '../../i18n';
import type { LiveActivity, TimerContent } from '../../services/liveActivity/types';
import type { ReconcileTarget } from '../../services/reconciler';
import { COLORS } from '../../theme';

function buildTimerContent(context: AccountContext): TimerContent | null {
  const session = getRunningSession(context.rows);
  if (!session) return null;
  const { endsAt, remainingSec, overtimeSec, progress, isForgotten } = getTimerState(
    session,
    context.now,
  );
  if (isForgotten) return null;

  const { formatTime, formatTimer } = createAccountFormatter(context);
  const task = session.kind === 'work' ? getVisibleTask(context.rows, session.taskId) : undefined;
  const commonFields = {
    palettes: COLORS,
    title: task?.title ?? t(`focus.kinds.${session.kind}`),
    isOvertime: overtimeSec > 0,
    url: buildAppLink('focus'),
  };
  if (!endsAt) {
    const digits = formatTimer(overtimeSec || remainingSec);
    return {
      ...commonFields,
      status: t('widgets.pausedWithTimeLeft', { time: digits }),
      overtimeStatus: t('focus.timer.paused'),
      clock: { digits, progress },
    };
  }
  const time = formatTime(endsAt);
  const endMs = toEpochMs(endsAt);
  return {
    ...commonFields,
    status: t('focus.timer.endsAt', { time }),
    overtimeStatus: t('widgets.overtimeSince', { time }),
    clock: { startMs: endMs - session.plannedSec * SECOND_MS, endMs },
  };
}

/** Mirrors the running timer to the lock screen. One that the user dismissed returns when it changes. */
export function createTimerActivityTarget(liveActivity: LiveActivity): ReconcileTarget {
  let shownJson: string | undefined;

  async function showContent(content: TimerContent | null): Promise<void> {
    const json = JSON.stringify(content);
    if (json === shownJson) return;
    if (!content) await liveActivity.hideTimer();
    else if (!(await liveActivity.showTimer(content))) return;
    shownJson = json;
  }

  return {
    applyState: (account) => showContent(buildTimerContent(account.getContext())),
    clearState: () => showContent(null),
  };
}
