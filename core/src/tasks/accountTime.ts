// Account settings from which stored instants are derived.
import { buildUpdate, type Change, type Task } from '../model';
import { buildFireAtUpdate, resolveFireAt } from '../reminders';
import {
  buildDiff,
  getAccountDate,
  getRow,
  listProjects,
  listReminders,
  type ActionContext,
  type Rows,
} from '../rows';
import {
  fromLocalDateTime,
  toInstant,
  toLocalDateTime,
  type Instant,
  type LocalTime,
} from '../time';
import { buildRuleCreate } from './taskFields';
import { listProjectTasks } from './taskQueries';

/** Includes archived projects, whose tasks must be correct when the project is restored. */
function listVisibleOpenTasks(rows: Rows): Task[] {
  return [...listProjects(rows), ...listProjects(rows, 'archived')].flatMap(({ id }) =>
    listProjectTasks(rows, id),
  );
}

/** In a shared project, a task follows the zone of its assignee or, without one, of its creator. */
function followsUserZone({ rows, userId }: ActionContext, task: Task): boolean {
  const isUnshared = getRow(rows, 'project', task.projectId)?.memberIds.length === 1;
  return isUnshared || (task.assigneeId ?? task.creatorId) === userId;
}

/** Leaves out reminders that stay in the past, because a new `fireAt` would deliver them again. */
function refreshReminders(
  context: ActionContext,
  task: Task,
  mapInstant?: (instant: Instant) => Instant,
): Change[] {
  return listReminders(context.rows, task.id).flatMap((reminder) => {
    const fireAt = resolveFireAt(context, reminder, task, mapInstant);
    const isPast = [reminder.fireAt, fireAt].every(
      (instant) => instant !== null && instant <= toInstant(context.now),
    );
    return isPast ? [] : buildFireAtUpdate(reminder, fireAt);
  });
}

function getPlanUpdate(
  context: ActionContext,
  scheduledStart: Instant | null,
): Partial<Pick<Task, 'scheduledStart' | 'plannedDate'>> {
  return scheduledStart
    ? { scheduledStart, plannedDate: getAccountDate(scheduledStart, context) }
    : {};
}

/** `context.timeZone` is the new zone. */
function convertTask(context: ActionContext, task: Task): Change[] {
  const { rows, timeZone } = context;
  if (!followsUserZone(context, task)) return refreshReminders(context, task);
  const rule = getRow(rows, 'recurrence', task.recurrenceId);
  if (!rule || rule.timeZone === timeZone) {
    return [
      ...buildDiff('task', task, getPlanUpdate(context, task.scheduledStart)),
      ...refreshReminders(context, task),
    ];
  }

  const sourceZone = rule.timeZone;
  function convertInstant(instant: Instant): Instant {
    const { date, time } = toLocalDateTime(instant, sourceZone);
    return fromLocalDateTime(date, time, timeZone);
  }
  const fields = {
    recurrenceId: context.createId(),
    dueAt: task.dueAt && convertInstant(task.dueAt),
    ...getPlanUpdate(context, task.scheduledStart && convertInstant(task.scheduledStart)),
  };
  return [
    buildRuleCreate(fields.recurrenceId, {
      ...rule,
      timeZone,
      until: rule.until && convertInstant(rule.until),
    }),
    ...buildDiff('task', task, fields),
    ...refreshReminders(context, { ...task, ...fields }, convertInstant),
  ];
}

/** Switches the account's zone. One-off tasks keep their instant; recurring ones, their wall-clock time. */
export function setTimeZone(context: ActionContext, timeZone: string): Change[] {
  if (timeZone === context.timeZone) return [];
  const nextContext = { ...context, timeZone };
  return [
    buildUpdate('user', context.userId, { timezone: timeZone }),
    ...listVisibleOpenTasks(context.rows).flatMap((task) => convertTask(nextContext, task)),
  ];
}

/** Sets `settings.allDayReminderTime` and moves the relative reminders of all-day tasks. */
export function setAllDayReminderTime(
  context: ActionContext,
  allDayReminderTime: LocalTime,
): Change[] {
  const nextContext = { ...context, settings: { ...context.settings, allDayReminderTime } };
  return [
    buildUpdate('settings', context.userId, { allDayReminderTime }),
    ...listVisibleOpenTasks(context.rows).flatMap((task) => refreshReminders(nextContext, task)),
  ];
}
