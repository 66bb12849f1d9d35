import type { TaskStatus } from '../../model';
import {
  createImportedTask,
  describeValues,
  appendToNotes,
  resolveDate,
  resolveValue,
  type ImportedTask,
  type LabeledValue,
  type ReadContext,
  type ReadResult,
} from '../importedTask';
import { describeOtherCells, toKey, type Table, type TableRow } from '../table';
import type { ColumnMapping, MappedField } from './notionMapping';

const STATUS_PATTERNS: [RegExp, TaskStatus][] = [
  [/^(done|completed?|finished|closed|archived|yes|y|true|checked|x|1)$/, 'done'],
  [/^(doing|inprogress|started|inreview|active|ongoing)$/, 'doing'],
  [/^(todo|notstarted|open|new|backlog|no|n|false|unchecked|0)$/, 'todo'],
];

/** Indexed by priority. */
const PRIORITY_PATTERNS = [
  /^(none|p4)$/,
  /^(low|p3)$/,
  /^(medium|p2)$/,
  /^(high|highest|urgent|critical|p0|p1)$/,
];

export function parseStatusName(text: string): TaskStatus | undefined {
  const key = toKey(text);
  return STATUS_PATTERNS.find(([pattern]) => pattern.test(key))?.[1];
}

export function parsePriorityName(text: string): number | undefined {
  const key = toKey(text);
  const priority = PRIORITY_PATTERNS.findIndex((pattern) => pattern.test(key));
  return priority < 0 ? undefined : priority;
}

/** A range "start → end" is planned for its start and due at its end. */
function readDateRange(
  context: ReadContext,
  task: ImportedTask,
  { label, text }: LabeledValue,
): void {
  const [startText = '', endText] = text.split('→').map((part) => part.trim());
  task.due = resolveDate(context, task, { label, text: startText });
  if (!endText) return;
  const end = context.readDate(endText);
  if (!end || end.isAssumed) return appendToNotes(task, describeValues({ [label]: text }));
  task.plannedStart = task.due;
  task.due = end.due;
}

function readTask(
  context: ReadContext,
  table: Table,
  row: TableRow,
  mapping: ColumnMapping,
): ImportedTask {
  function getValue(field: MappedField): LabeledValue {
    const index = mapping[field];
    if (index === null) return { label: '', text: '' };
    return { label: table.columnNames[index] ?? '', text: row.cells[index] ?? '' };
  }

  const title = getValue('title').text;
  const id = getValue('id').text;
  const task = createImportedTask({
    // An ID without a prefix is a counter, which is unique only within its database.
    key: row.id ?? (/\p{L}/u.test(id) ? id : `${table.name}\n${id || title}`),
    rowNumber: row.rowNumber,
    projectName: table.name,
    title,
    notes: getValue('notes').text,
    tags: getValue('tags').text.split(','),
  });
  const status = getValue('status');
  const priority = getValue('priority');
  task.status = resolveValue(task, status, parseStatusName(status.text)) ?? 'todo';
  task.priority = resolveValue(task, priority, parsePriorityName(priority.text)) ?? 0;
  readDateRange(context, task, getValue('date'));
  return task;
}

export function readNotionTable(
  context: ReadContext,
  table: Table,
  mapping: ColumnMapping,
): ReadResult {
  const mappedIndexes = new Set(Object.values(mapping));
  const tasks = table.rows.map((row) => {
    const task = readTask(context, table, row, mapping);
    appendToNotes(task, describeOtherCells(table, row, mappedIndexes));
    return task;
  });
  return { tasks, warnings: [] };
}
