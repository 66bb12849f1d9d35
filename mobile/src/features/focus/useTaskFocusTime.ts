import { getRow, listTaskSessions, sumFocusSec } from '@nowlane/core';
import { t, useFormatter } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';

type TaskFocusTime = {
  spentMin: number;
  estimateMin: number | null;
  /** "32 of 50 min" or, without an estimate, "32 min". */
  label: string;
};

export function useTaskFocusTime(taskId: string): TaskFocusTime {
  const { formatLongDuration } = useFormatter();
  const { spentMin, estimateMin } = useAccountQuery(({ rows, now }) => ({
    spentMin: Math.round(sumFocusSec(listTaskSessions(rows, taskId), now) / 60),
    estimateMin: getRow(rows, 'task', taskId)?.estimateMin ?? null,
  }));
  const label = estimateMin
    ? t('focus.spentOfEstimate', { spentMin, estimateMin })
    : formatLongDuration(spentMin);
  return { spentMin, estimateMin, label };
}
