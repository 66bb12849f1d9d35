import { sumValues } from '../math';
import { getRow, type AccountContext } from '../rows';
import { listTaskSessions, sumFocusSec } from './sessionQueries';

export type TimeComparison = { plannedSec: number; actualSec: number };

/** The planned time is the task's estimate or, without one, the planned length of its work sessions. */
export function compareTaskTime({ rows, now }: AccountContext, taskId: string): TimeComparison {
  const sessions = listTaskSessions(rows, taskId).filter(({ kind }) => kind === 'work');
  const estimateMin = getRow(rows, 'task', taskId)?.estimateMin;
  return {
    plannedSec: estimateMin
      ? estimateMin * 60
      : sumValues(sessions, ({ plannedSec }) => plannedSec),
    actualSec: sumFocusSec(sessions, now),
  };
}
