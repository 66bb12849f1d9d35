// Which open tasks belong to a day.
import type { Task } from '../model';
import {
  compareByOrder,
  compareStrings,
  createRowIndex,
  isTaskActive,
  type AccountContext,
} from '../rows';
import {
  getDueDate,
  getOccurrenceDueFields,
  getPlannedDate,
  getTodayOccurrence,
  isMine,
  isOpen,
  listCompletedTasksBetween,
  listOpenTasksThrough,
} from '../tasks';
import type { LocalDate } from '../time';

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

const MAX_DATE = '9999-12-31';

const openTasksByAssignee = createRowIndex(
  'task',
  (task) => (isOpen(task) && task.assigneeId ? [task.assigneeId] : []),
  compareByOrder,
);
const assignmentsByTask = createRowIndex('notification', ({ kind, taskId }) =>
  kind === 'assignment' && taskId ? [taskId] : [],
);

export function compareByDeadline(a: Task, b: Task): number {
  return compareStrings(a.dueAt ?? a.dueDate ?? MAX_DATE, b.dueAt ?? b.dueDate ?? MAX_DATE);
}

/** Groups the user's open tasks that are due or planned by `date`. `overdue` is oldest first. */
export function groupDayTasks(context: AccountContext, date: LocalDate): DayTasks {
  const groups: DayTasks = { current: [], overdue: [], carriedOver: [], replanned: [] };
  for (const task of listOpenTasksThrough(context, date)) {
    if (!isMine(task, context)) continue;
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
  groups.overdue.sort(compareByDeadline);
  return groups;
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
      [getDueDate(task, context), getPlannedDate(task, context)].every(
        (date) => date === null || date > today,
      ),
  );
}

/** Returns what the user completed today in active projects, newest first. */
export function listCompletedToday(context: AccountContext): Task[] {
  return listCompletedTasksBetween(context, context.today, context.today).filter(
    (task) => task.completedById === context.userId && isTaskActive(context.rows, task),
  );
}
