import { LIMITS } from '../../model';
import { getTargetProject } from '../../projects';
import { createDailyRule, getFirstOccurrence, getUpcomingOccurrence } from '../../recurrence';
import type { AccountContext } from '../../rows';
import { normalizeTags, resolveAssigneeId } from '../../tasks/taskFields';
import type { PastedLine } from '../pastedText';
import type { ParsedSchedule, QuickAddResult } from '../types';
import type { DraftValues } from './draftState';

export type DraftTask = DraftValues & { title: string; notes: string; subtasks: PastedLine[] };

function mergeSchedule(
  { now, today, timeZone, settings }: AccountContext,
  parsed: QuickAddResult,
  base: DraftValues,
): ParsedSchedule {
  // A date that only follows from a time or a recurrence does not override a picked date.
  const explicitDate = parsed.tokens.some(({ type }) => type === 'date')
    ? parsed.dueDate
    : base.dueDate;
  const dueTime = parsed.dueTime ?? base.dueTime;
  const habitRule = base.isHabit
    ? createDailyRule({ startDate: today, time: null, timeZone })
    : null;
  const rule = parsed.recurrence ?? base.recurrence ?? habitRule;
  if (!rule) {
    return {
      dueDate: explicitDate ?? parsed.dueDate ?? (dueTime && today),
      dueTime,
      recurrence: null,
    };
  }
  const recurrence = { ...rule, time: dueTime, startDate: explicitDate ?? rule.startDate };
  const occurrence = explicitDate
    ? getFirstOccurrence(recurrence)
    : getUpcomingOccurrence(recurrence, now, settings.dayStartHour);
  return {
    dueDate: occurrence?.date ?? recurrence.startDate,
    dueTime,
    recurrence: occurrence && recurrence,
  };
}

/** Overrides `base` with the values of `parsed`. A deadline replaces the planned day and the block. */
export function mergeValues(
  context: AccountContext,
  parsed: QuickAddResult,
  base: DraftValues,
): DraftValues {
  const schedule = mergeSchedule(context, parsed, base);
  const projectId = parsed.projectId ?? base.projectId;
  const project = getTargetProject(context, projectId);
  const assigneeId = parsed.assigneeId ?? base.assigneeId;
  return {
    ...base,
    ...schedule,
    ...(schedule.dueDate && { plannedDate: null, scheduledStart: null }),
    projectId: project?.id === projectId ? projectId : null,
    assigneeId: project ? resolveAssigneeId(context.rows, project.id, assigneeId) : null,
    priority: parsed.priority || base.priority,
    tags: normalizeTags([...base.tags, ...parsed.tags]).slice(-LIMITS.tagsPerTask),
    estimateMin: parsed.estimateMin ?? base.estimateMin,
    reminderOffsetMin: parsed.reminderOffsetMin ?? base.reminderOffsetMin,
  };
}
