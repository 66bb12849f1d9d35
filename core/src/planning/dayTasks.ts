// Which open tasks belong to a day.
import type { Task } from '../model';
import {
  compareByOrder,
  compareStrings,
  createResultCache,
  createRowIndex,
  isTaskActive,
  type AccountContext,
} from '../rows';
import {
  getDueDate,
  getOccurrenceDueFields,
  getPlannedDate,
  getTodayOccurrence,
  isRelevantToUser,
  isOpen,
  listCompletedTasksBetween,
  listDateKeys,
} from '../tasks';
import { addDays, MAX_DATE, type LocalDate } from '../time';

export type DayTasks = {
  /** Due or planned on the day. A missed habit carries the deadline of its occurrence on the day. */
  current: Task[];
  /** Due on an earlier day, and not planned for this day or a later one. */
  overdue: Task[];
  /** Planned for an earlier day, with no deadline that has passed. */
  carriedOver: Task[];
  /** Due by this day, and planned for a later one. */
  replanned: Task[];
};

const openTasksByFirstDate = createRowIndex(
  'task',
  (task) => (isOpen(task) ? listDateKeys(task).sort().slice(0, 1) : []),
  compareByOrder,
);
const openTasksByAssignee = createRowIndex(
  'task',
  (task) => (isOpen(task) && task.assigneeId ? [task.assigneeId] : []),
  compareByOrder,
);
const assignmentsByTask = createRowIndex('notification', ({ kind, taskId }) =>
  kind === 'assignment' && taskId ? [taskId] : [],
);

/** An edit replaces one list of the index, so a long backlog is not classified again. */
const getCachedGroups = createResultCache<DayTasks>();

function isUndatedOrLater(task: Task, context: AccountContext, date: LocalDate): boolean {
  return [getDueDate(task, context), getPlannedDate(task, context)].every(
    (taskDate) => taskDate === null || taskDate > date,
  );
}

export function compareByDeadline(a: Task, b: Task): number {
  return compareStrings(a.dueAt ?? a.dueDate ?? MAX_DATE, b.dueAt ?? b.dueDate ?? MAX_DATE);
}

function classifyTasks(context: AccountContext, date: LocalDate, tasks: readonly Task[]): DayTasks {
  const groups: DayTasks = { current: [], overdue: [], carriedOver: [], replanned: [] };
  for (const task of tasks) {
    if (!isRelevantToUser(task, context) || !isTaskActive(context.rows, task)) continue;
    if (isUndatedOrLater(task, context, date)) continue;
    const plannedDate = getPlannedDate(task, context);
    const dueDate = getDueDate(task, context);
    if (plannedDate && plannedDate > date) {
      if (!task.isHabit) groups.replanned.push(task);
    } else if (plannedDate === date || dueDate === date) {
      groups.current.push(task);
    } else if (task.isHabit) {
      const isMissed = dueDate !== null && dueDate < date;
      const occurrence = isMissed && getTodayOccurrence(task, { ...context, today: date });
      if (occurrence) groups.current.push({ ...task, ...getOccurrenceDueFields(occurrence) });
    } else {
      groups[dueDate && dueDate < date ? 'overdue' : 'carriedOver'].push(task);
    }
  }
  return groups;
}

/** Groups the user's open tasks that are due or planned by `date`, each group oldest first. */
export function groupDayTasks(context: AccountContext, date: LocalDate): DayTasks {
  const { rows, userId, timeZone, settings } = context;
  const inputs = [date, userId, timeZone, settings.dayStartHour, rows.project, rows.recurrence];
  const lastKey = addDays(date, 1);
  const parts = openTasksByFirstDate
    .getKeys(rows)
    .filter((key) => key <= lastKey)
    .map((key) => {
      const tasks = openTasksByFirstDate.getRows(rows, key);
      return getCachedGroups(tasks, inputs, () => classifyTasks(context, date, tasks));
    });
  return {
    current: parts.flatMap(({ current }) => current),
    overdue: parts.flatMap(({ overdue }) => overdue),
    carriedOver: parts.flatMap(({ carriedOver }) => carriedOver),
    replanned: parts.flatMap(({ replanned }) => replanned),
  };
}

/** Returns the undated and later tasks that another member assigned to the user, by `order`. */
export function listAssignedTasks(context: AccountContext): Task[] {
  const { rows, userId, today } = context;
  return openTasksByAssignee.getRows(rows, userId).filter(
    (task) =>
      isTaskActive(rows, task) &&
      // The next instance of a series is not a new assignment.
      ((task.creatorId !== userId && !task.predecessorId) ||
        assignmentsByTask.countRows(rows, task.id) > 0) &&
      isUndatedOrLater(task, context, today),
  );
}

/** Returns what the user completed today in active projects, newest first. */
export function listCompletedToday(context: AccountContext): Task[] {
  return listCompletedTasksBetween(context, context.today, context.today).filter(
    (task) => task.completedById === context.userId && isTaskActive(context.rows, task),
  );
}
