// The form to which every source but a backup is reduced, and the steps that its readers share.
import { LIMITS, type RecurrenceRule, type Subtask, type Task } from '../model';
import type { AccountContext } from '../rows';
import type { DueFields } from '../tasks';
import { fromLocalDateTime, isValidTimeZone, type Instant } from '../time';
import type { DateReader } from './dateReader';
import type { ImportWarning, WarningCode } from './importPlan';

export type ImportedTask = Pick<
  Task,
  'title' | 'notes' | 'status' | 'completedAt' | 'priority' | 'tags' | 'estimateMin' | 'isHabit'
> & {
  /** Identifies the task across exports of its source. Equal keys are numbered in order. */
  key: string;
  /** The task's id, if Nowlane exported it. */
  originalId?: string;
  rowNumber?: number;
  projectName: string;
  due: DueFields | null;
  plannedStart: DueFields | null;
  /** With `due`, `startDate` is the date of that deadline. */
  recurrence: RecurrenceRule | null;
  /** `null` applies the account's default reminder. */
  reminderOffsetsMin: number[] | null;
  subtasks: Pick<Subtask, 'title' | 'done'>[];
  /** "Label: value" for each source value that has no field; appended to the notes. */
  extraLines: string[];
  warnings: ImportWarning[];
};

export type ReadContext = AccountContext & { readDate: DateReader };

/** `warnings` holds those that belong to none of `tasks`. */
export type ReadResult = { tasks: ImportedTask[]; warnings: ImportWarning[] };

export type LabeledValue = { label: string; text: string };

export function createImportedTask(
  fields: Pick<ImportedTask, 'key' | 'title' | 'projectName'> & Partial<ImportedTask>,
): ImportedTask {
  return {
    notes: '',
    status: 'todo',
    completedAt: null,
    priority: 0,
    tags: [],
    estimateMin: null,
    isHabit: false,
    due: null,
    plannedStart: null,
    recurrence: null,
    reminderOffsetsMin: null,
    subtasks: [],
    extraLines: [],
    warnings: [],
    ...fields,
  };
}

export function addWarning(task: ImportedTask, code: WarningCode, value?: string): void {
  task.warnings.push({ code, title: task.title, rowNumber: task.rowNumber, value });
}

/** Returns "Label: text" for each filled entry. */
export function describeValues(textByLabel: Record<string, string | undefined>): string[] {
  return Object.entries(textByLabel).flatMap(([label, text]) => (text ? `${label}: ${text}` : []));
}

export function appendToNotes(
  task: ImportedTask,
  lines: readonly string[],
  code: WarningCode = 'valueInNotes',
): void {
  if (lines.length === 0) return;
  task.extraLines = task.extraLines.concat(lines);
  addWarning(task, code, lines.join(', '));
}

/** Returns `result`. Without one, it keeps the source's text in the notes and returns `null`. */
export function resolveValue<T>(
  task: ImportedTask,
  { label, text }: LabeledValue,
  result: T | null | undefined,
  code?: WarningCode,
): T | null {
  if (result !== null && result !== undefined) return result;
  if (text) appendToNotes(task, describeValues({ [label]: text }), code);
  return null;
}

export function resolveDate(
  context: ReadContext,
  task: ImportedTask,
  value: LabeledValue,
  timeZone?: string,
): DueFields | null {
  const date = context.readDate(value.text, timeZone);
  if (date?.isAssumed) addWarning(task, 'dateAssumed', value.text);
  return resolveValue(task, value, date?.recurrence ? null : date?.due, 'dateUnreadable');
}

/** A date without a time counts as noon, which is within that logical day for any `dayStartHour`. */
export function resolveInstant(
  context: ReadContext,
  task: ImportedTask,
  value: LabeledValue,
  timeZone?: string,
): Instant | null {
  const due = resolveDate(context, task, value, timeZone);
  return due?.dueDate
    ? fromLocalDateTime(due.dueDate, '12:00', context.timeZone)
    : (due?.dueAt ?? null);
}

/** Falls back to the account's zone if `name` is empty or unknown. */
export function resolveTimeZone({ timeZone }: ReadContext, name: string): string {
  return name && name !== timeZone && isValidTimeZone(name) ? name : timeZone;
}

export function toEstimateMin(durationMin: number): number | null {
  return durationMin >= 1 && durationMin <= LIMITS.estimateMin ? Math.round(durationMin) : null;
}
