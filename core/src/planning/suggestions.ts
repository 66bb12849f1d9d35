import { getTaskSpan } from '../calendar';
import type { Task } from '../model';
import { compareByOrder, type AccountContext } from '../rows';
import {
  getDueDate,
  getPlannedDate,
  isRelevantToUser,
  listOpenTasksBetween,
  listUndatedTasks,
} from '../tasks';
import { addDays, DAY_MS, toEpochMs, type LocalDate } from '../time';
import { buildDayPlan, type DayCommitments } from './dayPlan';
import { compareByDeadline } from './dayTasks';
import { DUE_SOON_DAYS, HIGH_PRIORITY, isAfterWorkingHours, isWorkOnWeekend } from './dayTime';
import { listLeftovers } from './leftovers';

/** In descending order of urgency. */
const SUGGESTION_REASONS = [
  'dueSoon',
  'highPriority',
  'started',
  'leftOver',
  'waitingLong',
  'undated',
  'dueLater',
] as const;

export type SuggestionReason = (typeof SUGGESTION_REASONS)[number];
export type Suggestion = { task: Task; reason: SuggestionReason };

const LOOKAHEAD_DAYS = 30;
const MIN_WAITING_DAYS = 7;
const MAX_SUGGESTION_COUNT = 50;
const MAX_PRESELECTED_COUNT = 3;

export function countWaitingDays(task: Task, { now }: Pick<AccountContext, 'now'>): number {
  return Math.floor((toEpochMs(now) - toEpochMs(task.createdAt)) / DAY_MS);
}

function getReason(task: Task, context: AccountContext, dueSoonDate: LocalDate): SuggestionReason {
  const dueDate = getDueDate(task, context);
  if (dueDate && dueDate <= dueSoonDate) return 'dueSoon';
  if (task.priority === HIGH_PRIORITY) return 'highPriority';
  if (task.status === 'doing') return 'started';
  if (dueDate) return 'dueLater';
  return countWaitingDays(task, context) >= MIN_WAITING_DAYS ? 'waitingLong' : 'undated';
}

function compareSuggestions(a: Suggestion, b: Suggestion): number {
  return (
    SUGGESTION_REASONS.indexOf(a.reason) - SUGGESTION_REASONS.indexOf(b.reason) ||
    compareByDeadline(a.task, b.task) ||
    b.task.priority - a.task.priority ||
    compareByOrder(a.task, b.task)
  );
}

/**
 * Returns tasks that could be added to `date`, best first. A task that is planned for a later day, or
 * is a later occurrence of a series, has its day already.
 */
export function listSuggestions(context: AccountContext, date: LocalDate): Suggestion[] {
  const dueSoonDate = addDays(date, DUE_SOON_DAYS);
  const upcomingTasks = listOpenTasksBetween(
    context,
    addDays(date, 1),
    addDays(date, LOOKAHEAD_DAYS),
  ).filter(
    (task) =>
      isRelevantToUser(task, context) && !task.recurrenceId && !getPlannedDate(task, context),
  );
  return [
    ...listLeftovers(context, date).map((task): Suggestion => ({ task, reason: 'leftOver' })),
    ...[...upcomingTasks, ...listUndatedTasks(context)].map((task) => ({
      task,
      reason: getReason(task, context, dueSoonDate),
    })),
  ]
    .sort(compareSuggestions)
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** A later task with a time can be an appointment, which cannot be done in advance. */
function canPreselect(
  { task, reason }: Suggestion,
  context: AccountContext,
  date: LocalDate,
): boolean {
  if (reason !== 'leftOver' && task.status === 'todo' && getTaskSpan(task, context)) return false;
  return reason === 'dueSoon' || !isWorkOnWeekend(task, context, date);
}

/** Returns the best few suggestions that keep the day light. An evening gets none. */
export function preselectSuggestions(
  context: AccountContext,
  commitments: DayCommitments,
  suggestions: readonly Suggestion[],
): Task[] {
  if (commitments.date === context.today && isAfterWorkingHours(context)) return [];
  const selectedTasks: Task[] = [];
  const candidates = suggestions.filter((item) => canPreselect(item, context, commitments.date));
  for (const { task, reason } of candidates) {
    if (selectedTasks.length === MAX_PRESELECTED_COUNT) break;
    const tasks = [...commitments.flexibleTasks, ...selectedTasks, task];
    // A task without urgency only fills a day that would otherwise be nearly empty.
    const isOptional = reason === 'undated' || reason === 'dueLater';
    if (isOptional && tasks.length + commitments.fixedBlocks.length > MAX_PRESELECTED_COUNT) break;
    if (buildDayPlan(context, commitments, { tasks }).load === 'light') selectedTasks.push(task);
  }
  return selectedTasks;
}
