import { joinParagraphs } from '../../tasks/taskFields';
import { MINUTES_PER_DAY } from '../../time';
import {
  addWarning,
  createImportedTask,
  describeValues,
  appendToNotes,
  resolveDate,
  resolveTimeZone,
  resolveValue,
  toEstimateMin,
  type ImportedTask,
  type ReadContext,
  type ReadResult,
} from '../importedTask';
import type { ImportWarning } from '../importPlan';
import { nestTasks, type TaskNode } from '../nestTasks';
import {
  describeOtherCells,
  getCells,
  getColumnIndexes,
  parseInteger,
  toKey,
  type Table,
} from '../table';
import { formatAttachment } from './todoistAttachments';

export const TODOIST_DATE_COLUMNS = ['date', 'deadline'] as const;

const COLUMNS = [
  ...TODOIST_DATE_COLUMNS,
  'type',
  'content',
  'description',
  'priority',
  'indent',
  'responsible',
  'datelang',
  'timezone',
  'duration',
  'durationunit',
] as const;
const METADATA_COLUMNS = ['author', 'iscollapsed', 'deadlinelang'];

/** In the CSV format 1 is the highest priority; Todoist's API has the opposite order. */
const PRIORITIES: Record<number, number> = { 1: 3, 2: 2, 3: 1, 4: 0 };
const LABEL_PATTERN = /(?:^|\s)@(\S+)/g;

type Cells = Record<(typeof COLUMNS)[number], string>;

export function isTodoistHeader(keys: string[]): boolean {
  return (
    ['type', 'content'].every((key) => keys.includes(key)) &&
    ['indent', 'datelang'].some((key) => keys.includes(key))
  );
}

function readSchedule(context: ReadContext, task: ImportedTask, cells: Cells): void {
  const timeZone = resolveTimeZone(context, cells.timezone);
  // A word of another language can look English: the Spanish "mar" is Tuesday.
  const isForeign =
    !/^(en|$)/i.test(cells.datelang) && /\p{L}/u.test(cells.date) && !/\d{4}/.test(cells.date);
  if (isForeign) appendToNotes(task, describeValues({ Date: cells.date }), 'dateUnreadable');
  const text = isForeign ? '' : cells.date;

  task.recurrence = context.readDate(text, timeZone)?.recurrence ?? null;
  if (task.recurrence) return appendToNotes(task, describeValues({ Deadline: cells.deadline }));
  const date = resolveDate(context, task, { label: 'Date', text }, timeZone);
  const deadline = resolveDate(
    context,
    task,
    { label: 'Deadline', text: cells.deadline },
    timeZone,
  );
  task.due = deadline ?? date;
  task.plannedStart = deadline && date;
}

function readTask(
  context: ReadContext,
  projectName: string,
  cells: Cells,
  rowNumber?: number,
): ImportedTask {
  const title =
    cells.content.replace(/^\* /, '').replace(LABEL_PATTERN, '').trim() || cells.content;
  const task = createImportedTask({
    key: `${projectName}\n${title}`,
    rowNumber,
    projectName,
    title,
    notes: cells.description,
    tags: Array.from(cells.content.matchAll(LABEL_PATTERN), ([, label = '']) => label),
  });
  const durationMin =
    parseInteger(cells.duration) * (toKey(cells.durationunit) === 'day' ? MINUTES_PER_DAY : 1);
  task.estimateMin = resolveValue(
    task,
    { label: 'Duration', text: cells.duration },
    toEstimateMin(durationMin),
  );
  task.priority =
    resolveValue(
      task,
      { label: 'Priority', text: cells.priority },
      PRIORITIES[parseInteger(cells.priority)],
    ) ?? 0;
  readSchedule(context, task, cells);
  appendToNotes(task, describeValues({ Responsible: cells.responsible.replace(/ \(\d+\)$/, '') }));
  return task;
}

function describeDetails(task: ImportedTask, cells: Cells): string[] {
  return describeValues({
    Date: cells.date,
    Deadline: cells.deadline,
    Duration: cells.duration,
    Priority: task.priority > 0 ? cells.priority : '',
    Labels: task.tags.join(', '),
  });
}

/** Reads one project. The meaning of a row depends on the section and the tasks above it. */
export function readTodoistTable(context: ReadContext, table: Table): ReadResult {
  const knownIndexes = getColumnIndexes(table, [...COLUMNS, ...METADATA_COLUMNS]);
  const nodes: TaskNode[] = [];
  const warnings: ImportWarning[] = [];
  let ancestors: { indent: number; node: TaskNode }[] = [];
  let sectionName = '';

  for (const row of table.rows) {
    const { rowNumber } = row;
    const cells = getCells(table, row, COLUMNS);
    const type = toKey(cells.type);
    if (type === 'note') cells.content = formatAttachment(cells.content);
    const previousTask = ancestors.at(-1)?.node.task;

    if (type === 'section') {
      sectionName = cells.content;
      ancestors = [];
      warnings.push({
        code: 'sectionAsTag',
        title: sectionName,
        rowNumber,
        value: cells.description,
      });
    } else if (type === 'note' && previousTask) {
      previousTask.notes = joinParagraphs([previousTask.notes, cells.content, cells.description]);
    } else if (type === 'task' || type === 'note') {
      const task = readTask(context, table.name, cells, rowNumber);
      const indent = parseInteger(cells.indent) || 1;
      ancestors = ancestors.filter((ancestor) => ancestor.indent < indent);
      const parentId = ancestors.at(-1)?.node.id ?? '';
      const node = {
        task,
        id: String(nodes.length),
        parentId,
        detailLines: describeDetails(task, cells),
      };
      ancestors.push({ indent, node });
      nodes.push(node);
      if (sectionName) task.tags.push(sectionName);
      if (type === 'note') addWarning(task, 'commentAsTask');
      appendToNotes(task, describeOtherCells(table, row, knownIndexes));
    } else if (type !== 'meta') {
      warnings.push({ code: 'rowSkipped', title: row.cells.filter(Boolean).join(', '), rowNumber });
    }
  }
  return { tasks: nestTasks(nodes), warnings };
}
