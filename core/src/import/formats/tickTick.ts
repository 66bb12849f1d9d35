import { LIMITS, reminderFieldsSchema, type TaskStatus } from '../../model';
import type { DueFields } from '../../tasks';
import { getDeadlineDueFields } from '../../tasks/taskFields';
import {
  isValidTimeZone,
  MINUTE_MS,
  MINUTES_PER_DAY,
  toEpochMs,
  toLocalDateTime,
  toMinuteOfDay,
} from '../../time';
import {
  createImportedTask,
  describeValues,
  appendToNotes,
  resolveDate,
  resolveInstant,
  resolveValue,
  toEstimateMin,
  type ImportedTask,
  type ReadContext,
  type ReadResult,
} from '../importedTask';
import type { ImportWarning } from '../importPlan';
import { nestTasks, type TaskNode } from '../nestTasks';
import { parseRrule } from '../rrule';
import {
  describeOtherCells,
  getCells,
  getColumnIndexes,
  parseBoolean,
  parseInteger,
  type Table,
} from '../table';

export const TICKTICK_DATE_COLUMNS = [
  'startdate',
  'duedate',
  'createdtime',
  'completedtime',
] as const;

const COLUMNS = [
  ...TICKTICK_DATE_COLUMNS,
  'foldername',
  'listname',
  'title',
  'tags',
  'content',
  'reminder',
  'repeat',
  'priority',
  'status',
  'order',
  'timezone',
  'isallday',
  'isfloating',
  'columnname',
  'taskid',
  'parentid',
] as const;
const METADATA_COLUMNS = ['kind', 'ischecklist', 'columnorder', 'viewmode', 'projectkind'];

const PRIORITIES: Record<number, number> = { 0: 0, 1: 1, 3: 2, 5: 3 };
const STATUSES: Record<number, TaskStatus> = { 0: 'todo', 1: 'done', 2: 'done' };
const ABANDONED_STATUS = -1;
const DEFAULT_COLUMN_NAME = 'Not Sectioned';
const CHECKLIST_ITEM_PATTERN = /^([▫▪])(.*)\n?/gm;
const DURATION_PATTERN = /^(?:TRIGGER:)?(-)?P(?:(\d+)D)?(?:T(?:(\d+)H)?(?:(\d+)M)?(?:0+S)?)?$/i;

type Cells = Record<(typeof COLUMNS)[number], string>;

export function isTickTickHeader(keys: string[]): boolean {
  return ['listname', 'title'].every((key) => keys.includes(key));
}

/** Returns the valid zones of `records`, the most frequent first. */
function listTimeZones(records: readonly Cells[]): string[] {
  const counts = new Map<string, number>();
  for (const { timezone } of records) counts.set(timezone, (counts.get(timezone) ?? 0) + 1);
  return Array.from(counts)
    .sort(([, a], [, b]) => b - a)
    .map(([timeZone]) => timeZone)
    .filter((timeZone) => timeZone && isValidTimeZone(timeZone));
}

function readSchedule(context: ReadContext, task: ImportedTask, cells: Cells): void {
  const timeZone = parseBoolean(cells.isfloating) ? context.timeZone : cells.timezone;

  // Every date is written in UTC; an all-day one is midnight in the zone of its row.
  function readDue(label: string, text: string): DueFields | null {
    const due = resolveDate(context, task, { label, text }, 'UTC');
    if (!due?.dueAt) return due;
    const { date, time } = toLocalDateTime(due.dueAt, cells.timezone);
    const isAllDay = parseBoolean(cells.isallday) ?? time === '00:00';
    if (!isAllDay && timeZone === cells.timezone) return due;
    return getDeadlineDueFields({ date, time: isAllDay ? null : time }, timeZone);
  }

  const end = readDue('Due date', cells.duedate);
  const start = cells.startdate === cells.duedate ? null : readDue('Start date', cells.startdate);
  task.due = end ?? start;
  task.plannedStart = end && start;
  const rule = parseRrule(cells.repeat, task.due, task.due?.dueAt ? timeZone : context.timeZone);
  task.recurrence = resolveValue(
    task,
    { label: 'Repeat', text: cells.repeat },
    rule,
    'repeatUnsupported',
  );
}

function getDurationMin({ plannedStart, due }: ImportedTask): number {
  return plannedStart?.dueAt && due?.dueAt
    ? (toEpochMs(due.dueAt) - toEpochMs(plannedStart.dueAt)) / MINUTE_MS
    : 0;
}

/** A trigger counts from the task's start, which is midnight for an all-day task. */
function parseReminderOffset(
  { settings }: ReadContext,
  task: ImportedTask,
  trigger: string,
): number | null {
  const match = DURATION_PATTERN.exec(trigger);
  if (!match || !task.due) return null;
  const [, sign, days = 0, hours = 0, minutes = 0] = match;
  const leadMin =
    (sign ? 1 : -1) * (Number(days) * MINUTES_PER_DAY + Number(hours) * 60 + Number(minutes));
  if (task.due.dueDate && leadMin === 0) return 0;
  const startOffsetMin = task.due.dueDate
    ? toMinuteOfDay(settings.allDayReminderTime)
    : getDurationMin(task);
  return reminderFieldsSchema.shape.offsetMin.safeParse(startOffsetMin + leadMin).data ?? null;
}

function readReminders(context: ReadContext, task: ImportedTask, cell: string): number[] {
  return cell
    .split(/[\s,;]+/)
    .filter(Boolean)
    .flatMap((text, index) => {
      const offsetMin =
        index < LIMITS.remindersPerTask ? parseReminderOffset(context, task, text) : null;
      return resolveValue(task, { label: 'Reminder', text }, offsetMin) ?? [];
    });
}

function readTask(context: ReadContext, cells: Cells, rowNumber?: number): ImportedTask {
  const task = createImportedTask({
    // `taskId` differs between backups.
    key: `${cells.title}\n${context.readDate(cells.createdtime, 'UTC')?.due.dueAt ?? cells.listname}`,
    rowNumber,
    projectName: [cells.foldername, cells.listname].filter(Boolean).join(' / '),
    title: cells.title,
    notes: cells.content.replace(CHECKLIST_ITEM_PATTERN, '').trim(),
    tags: [
      ...cells.tags.split(','),
      cells.columnname === DEFAULT_COLUMN_NAME ? '' : cells.columnname,
    ],
    subtasks: Array.from(
      cells.content.matchAll(CHECKLIST_ITEM_PATTERN),
      ([, marker, title = '']) => ({ title, done: marker === '▪' }),
    ),
  });
  task.priority =
    resolveValue(
      task,
      { label: 'Priority', text: cells.priority },
      PRIORITIES[parseInteger(cells.priority)],
    ) ?? 0;
  task.status =
    resolveValue(
      task,
      { label: 'Status', text: cells.status },
      STATUSES[parseInteger(cells.status)],
    ) ?? 'todo';
  // An open recurring task carries the completion time of its previous occurrence.
  if (task.status === 'done') {
    task.completedAt = resolveInstant(
      context,
      task,
      { label: 'Completed', text: cells.completedtime },
      'UTC',
    );
  }
  readSchedule(context, task, cells);
  if (getDurationMin(task) < MINUTES_PER_DAY)
    task.estimateMin = toEstimateMin(getDurationMin(task));
  task.reminderOffsetsMin = readReminders(context, task, cells.reminder);
  return task;
}

function describeDetails(task: ImportedTask, cells: Cells): string[] {
  return describeValues({
    'Start date': task.plannedStart ? (task.plannedStart.dueDate ?? cells.startdate) : '',
    'Due date': task.due?.dueDate ?? (cells.duedate || cells.startdate),
    Repeat: cells.repeat,
    Reminder: cells.reminder,
    Priority: task.priority > 0 ? cells.priority : '',
    Tags: cells.tags,
  });
}

export function readTickTickTable(context: ReadContext, table: Table): ReadResult {
  const knownIndexes = getColumnIndexes(table, [...COLUMNS, ...METADATA_COLUMNS]);
  const records = table.rows.map((row) => {
    const cells = getCells(table, row, COLUMNS);
    return { row, cells, order: parseInteger(cells.order) };
  });
  if (records.every(({ order }) => Number.isFinite(order)))
    records.sort((a, b) => a.order - b.order);
  const timeZones = listTimeZones(records.map(({ cells }) => cells));
  const nodes: TaskNode[] = [];
  const warnings: ImportWarning[] = [];

  for (const { row, cells } of records) {
    if (parseInteger(cells.status) === ABANDONED_STATUS) {
      warnings.push({ code: 'abandonedSkipped', title: cells.title, rowNumber: row.rowNumber });
      continue;
    }
    if (!timeZones.includes(cells.timezone)) cells.timezone = timeZones[0] ?? context.timeZone;
    const task = readTask(context, cells, row.rowNumber);
    appendToNotes(task, describeOtherCells(table, row, knownIndexes));
    const detailLines = cells.parentid ? describeDetails(task, cells) : [];
    nodes.push({ task, id: cells.taskid, parentId: cells.parentid, detailLines });
  }
  // Past occurrences share the key of their open task, whose number must not depend on them.
  const tasks = nestTasks(nodes).sort(
    (a, b) => Number(a.status === 'done') - Number(b.status === 'done'),
  );
  return { tasks, warnings };
}
