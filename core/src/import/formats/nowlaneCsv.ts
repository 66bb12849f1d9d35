import Papa from 'papaparse';
import { idSchema, type Task } from '../../model';
import {
  compareStrings,
  getRow,
  isTaskVisible,
  listRows,
  listSubtasks,
  type AccountContext,
} from '../../rows';
import { getDeadline, getPlannedStart, type Deadline } from '../../tasks';
import { toLocalDateTime } from '../../time';
import {
  createImportedTask,
  describeValues,
  appendToNotes,
  resolveDate,
  resolveInstant,
  resolveTimeZone,
  resolveValue,
  toEstimateMin,
  type ImportedTask,
  type LabeledValue,
  type ReadContext,
  type ReadResult,
} from '../importedTask';
import { formatRrule, parseRrule } from '../rrule';
import {
  describeOtherCells,
  getCells,
  getColumnIndexes,
  parseBoolean,
  parseInteger,
  type Table,
} from '../table';
import { parsePriorityName, parseStatusName } from './notion';

/** In file order, keyed by `toKey` of the name. */
const COLUMN_NAMES = {
  title: 'Title',
  project: 'Project',
  status: 'Status',
  priority: 'Priority',
  due: 'Due',
  planned: 'Planned',
  completed: 'Completed',
  estimateminutes: 'Estimate (minutes)',
  tags: 'Tags',
  assignee: 'Assignee',
  subtasks: 'Subtasks',
  notes: 'Notes',
  repeat: 'Repeat',
  habit: 'Habit',
  timezone: 'Time zone',
  nowlaneid: 'Nowlane ID',
};

type Column = keyof typeof COLUMN_NAMES;
type Cells = Record<Column, string>;

export const NOWLANE_DATE_COLUMNS: Column[] = ['due', 'planned', 'completed'];

const COLUMNS = Object.keys(COLUMN_NAMES) as Column[];
const STATUS_NAMES = { todo: 'To do', doing: 'Doing', done: 'Done' };
const PRIORITY_NAMES = ['', 'Low', 'Medium', 'High'];
const SUBTASK_PATTERN = /^(?:\[([ x])\] )?(.+)$/gim;
const TOTAL_ROW_PATTERN = /^(grand )?(total|sum):?$/i;

/** Excel reads a CSV file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Also matches text that looks escaped already, so that removing one apostrophe is lossless. */
const FORMULA_PATTERN = /^'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

function formatDeadline(deadline: Deadline | null): string {
  return [deadline?.date, deadline?.time].filter(Boolean).join(' ');
}

function formatTask(context: AccountContext, task: Task): Cells {
  const { rows, timeZone } = context;
  const project = getRow(rows, 'project', task.projectId);
  const rule = task.status === 'done' ? undefined : getRow(rows, 'recurrence', task.recurrenceId);
  return {
    title: task.title,
    project: project?.name ?? '',
    status: STATUS_NAMES[task.status],
    priority: PRIORITY_NAMES[task.priority] ?? '',
    due: formatDeadline(getDeadline(task, context)),
    planned: formatDeadline(getPlannedStart(task, context)),
    completed: task.completedAt ? formatDeadline(toLocalDateTime(task.completedAt, timeZone)) : '',
    estimateminutes: String(task.estimateMin ?? ''),
    tags: task.tags.join(', '),
    assignee: project?.members.find(({ id }) => id === task.assigneeId)?.displayName ?? '',
    subtasks: listSubtasks(rows, task.id)
      .map(({ title, done }) => `[${done ? 'x' : ' '}] ${title}`)
      .join('\n'),
    notes: task.notes,
    repeat: rule ? formatRrule(rule) : '',
    habit: task.isHabit ? 'Yes' : '',
    timezone: timeZone,
    nowlaneid: task.id,
  };
}

/** Returns one row per task. Text that a spreadsheet would evaluate gets a leading apostrophe. */
export function exportCsv(context: AccountContext): string {
  const records = listRows(context.rows, 'task')
    .filter((task) => isTaskVisible(context.rows, task))
    .sort((a, b) => a.order - b.order)
    .map((task) => formatTask(context, task))
    .sort((a, b) => compareStrings(a.project, b.project));
  const data = [COLUMN_NAMES, ...records].map((cells) => COLUMNS.map((column) => cells[column]));
  return BYTE_ORDER_MARK + Papa.unparse(data, { quotes: true, escapeFormulae: FORMULA_PATTERN });
}

export function isNowlaneHeader(keys: string[]): boolean {
  return ['title', 'nowlaneid'].every((key) => keys.includes(key));
}

function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

function readTask(context: ReadContext, cells: Cells, rowNumber?: number): ImportedTask {
  function getValue(column: Column): LabeledValue {
    return { label: COLUMN_NAMES[column], text: cells[column] };
  }

  const timeZone = resolveTimeZone(context, cells.timezone);
  const originalId = idSchema.safeParse(cells.nowlaneid).data;
  const task = createImportedTask({
    key: originalId ?? `${cells.project}\n${cells.title}`,
    originalId,
    rowNumber,
    projectName: cells.project,
    title: cells.title,
    notes: cells.notes,
    tags: cells.tags.split(','),
    isHabit: parseBoolean(cells.habit) ?? false,
    subtasks: Array.from(
      cells.subtasks.matchAll(SUBTASK_PATTERN),
      ([, marker = ' ', title = '']) => ({ title, done: marker !== ' ' }),
    ),
  });
  task.status = resolveValue(task, getValue('status'), parseStatusName(cells.status)) ?? 'todo';
  task.priority = resolveValue(task, getValue('priority'), parsePriorityName(cells.priority)) ?? 0;
  task.estimateMin = resolveValue(
    task,
    getValue('estimateminutes'),
    toEstimateMin(parseInteger(cells.estimateminutes)),
  );
  task.due = resolveDate(context, task, getValue('due'), timeZone);
  task.plannedStart = resolveDate(context, task, getValue('planned'), timeZone);
  if (task.status === 'done')
    task.completedAt = resolveInstant(context, task, getValue('completed'), timeZone);
  task.recurrence = resolveValue(
    task,
    getValue('repeat'),
    parseRrule(cells.repeat, task.due, timeZone),
    'repeatUnsupported',
  );
  appendToNotes(task, describeValues({ [COLUMN_NAMES.assignee]: cells.assignee }));
  return task;
}

export function readNowlaneTable(context: ReadContext, table: Table): ReadResult {
  const knownIndexes = getColumnIndexes(table, COLUMNS);
  const result: ReadResult = { tasks: [], warnings: [] };
  for (const row of table.rows) {
    const { rowNumber } = row;
    const cells = getCells(table, { cells: row.cells.map(unescapeFormula) }, COLUMNS);
    if (TOTAL_ROW_PATTERN.test(cells.title) && !cells.project && !cells.nowlaneid) {
      result.warnings.push({ code: 'rowSkipped', title: cells.title, rowNumber });
      continue;
    }
    const task = readTask(context, cells, rowNumber);
    appendToNotes(task, describeOtherCells(table, row, knownIndexes));
    result.tasks.push(task);
  }
  return result;
}
