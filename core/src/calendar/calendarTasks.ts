import { sumValues } from '../math';
import type { Change, Task } from '../model';
import { getOccurrence, listOccurrencesBetween } from '../recurrence';
import {
  compareByOrder,
  compareStrings,
  createRowIndex,
  getDateKey,
  getRow,
  getVisibleTask,
  isDateBetween,
  isTaskActive,
  listDateCandidates,
  type AccountContext,
  type ActionContext,
} from '../rows';
import { foldText } from '../search';
import {
  getAssigneeKey,
  getDueDate,
  getNextTaskOccurrence,
  getOccurrenceDate,
  getOccurrenceDueFields,
  getShownOccurrenceDate,
  isRelevantToUser,
  isOpen,
  listOwnAssigneeKeys,
  setTimeBlock,
  updateTask,
} from '../tasks';
import { addDays, MAX_DATE, type LocalDate } from '../time';
import { getRangeSpan, type CalendarRange } from './calendarEvents';
import { getTaskSpan, intersectsSpan, type TimeSpan } from './timeSpan';

/** A task on the calendar. A `preview` is a future occurrence that has no task row yet. */
export type CalendarEntry = { id: string; task: Task; state: 'open' | 'done' | 'preview' } & (
  { span: TimeSpan; date: null } | { span: null; date: LocalDate | null }
);

function getUntimedDate({ plannedDate, dueDate }: Task): LocalDate | null {
  return plannedDate ?? dueDate;
}

/** A timed deadline gives a task its time, unless the user has planned a day to work on it. */
function isUnscheduled(task: Task): boolean {
  return isOpen(task) && !task.scheduledStart && (!task.dueAt || task.plannedDate !== null);
}

function compareByUrgency(a: Task, b: Task): number {
  return (
    compareStrings(getUntimedDate(a) ?? MAX_DATE, getUntimedDate(b) ?? MAX_DATE) ||
    b.priority - a.priority ||
    compareByOrder(a, b)
  );
}

const tasksByCalendarDate = createRowIndex('task', (task) => {
  const position = task.scheduledStart ?? task.dueAt ?? (isOpen(task) && getUntimedDate(task));
  return position && !task.deleted ? [getDateKey(position)] : [];
});
const recurringTasksByAssignee = createRowIndex('task', (task) =>
  isOpen(task) && task.recurrenceId ? [getAssigneeKey(task.projectId, task.assigneeId)] : [],
);
const unscheduledTasksByAssignee = createRowIndex(
  'task',
  (task) => (isUnscheduled(task) ? [getAssigneeKey(task.projectId, task.assigneeId)] : []),
  compareByUrgency,
);

function createEntry(task: Task, context: AccountContext): CalendarEntry {
  const span = getTaskSpan(task, context);
  return {
    id: task.id,
    task,
    state: isOpen(task) ? 'open' : 'done',
    ...(span
      ? { span, date: null }
      : { span, date: task.dueAt ? getDueDate(task, context) : getUntimedDate(task) }),
  };
}

function listPreviews(task: Task, range: CalendarRange, context: AccountContext): CalendarEntry[] {
  const rule = getRow(context.rows, 'recurrence', task.recurrenceId);
  // The dates of a `fromCompletion` rule are unknown until the task is completed.
  if (!rule || rule.fromCompletion) return [];
  // A missed habit still has its occurrence of today.
  const shownDate = getShownOccurrenceDate(task, context);
  const nextDate =
    shownDate > getOccurrenceDate(task, context)
      ? shownDate
      : getNextTaskOccurrence(task, context)?.date;
  if (!nextDate) return [];
  // The rule's dates can differ from the account's logical dates by one day.
  return listOccurrencesBetween(rule, addDays(range.firstDate, -1), addDays(range.lastDate, 1))
    .filter((date) => date >= nextDate)
    .map((date) => {
      const occurrence = {
        ...task,
        scheduledStart: null,
        blockMin: null,
        ...getOccurrenceDueFields(getOccurrence(rule, date)),
      };
      return {
        ...createEntry(occurrence, context),
        id: `${task.id} ${date}`,
        task,
        state: 'preview',
      };
    });
}

/**
 * Returns the user's tasks in `range` and the future occurrences of the recurring ones. A completed
 * task is included only if it has a time.
 */
export function listCalendarEntries(
  context: AccountContext,
  range: CalendarRange,
): CalendarEntry[] {
  const { rows } = context;
  const { firstDate, lastDate } = range;
  const rangeSpan = getRangeSpan(range, context);
  // A block that starts on the previous day can extend into the range.
  const entries = listDateCandidates(tasksByCalendarDate, rows, addDays(firstDate, -1), lastDate)
    .filter((task) => isTaskActive(rows, task) && isRelevantToUser(task, context))
    .map((task) => createEntry(task, context));
  const previews = listOwnAssigneeKeys(context)
    .flatMap((key) => recurringTasksByAssignee.getRows(rows, key))
    .flatMap((task) => listPreviews(task, range, context));
  return [...entries, ...previews]
    .filter(({ span, date }) =>
      span ? intersectsSpan(span, rangeSpan) : isDateBetween(date, firstDate, lastDate),
    )
    .sort(
      (a, b) =>
        Number(b.state === 'open') - Number(a.state === 'open') || compareByOrder(a.task, b.task),
    );
}

/** Returns up to `limit` of the user's tasks that need a time: by date, then priority, then order. */
export function listUnscheduledTasks(context: AccountContext, limit: number, query = ''): Task[] {
  const searchText = foldText(query.trim());
  return listOwnAssigneeKeys(context)
    .flatMap((key) => {
      const tasks = unscheduledTasksByAssignee.getRows(context.rows, key);
      const matches = searchText
        ? tasks.filter(({ title }) => foldText(title).includes(searchText))
        : tasks;
      return matches.slice(0, limit);
    })
    .sort(compareByUrgency)
    .slice(0, limit);
}

export function countUnscheduledTasks(context: AccountContext): number {
  return sumValues(listOwnAssigneeKeys(context), (key) =>
    unscheduledTasksByAssignee.countRows(context.rows, key),
  );
}

/** Sets the estimate, and with it the length of the task's span. */
export function resizeTask(context: ActionContext, taskId: string, estimateMin: number): Change[] {
  const startAt = getVisibleTask(context.rows, taskId)?.scheduledStart;
  return startAt
    ? setTimeBlock(context, taskId, { startAt, estimateMin })
    : updateTask(context, taskId, { estimateMin });
}
