import { LIMITS } from '../model';
import { listRows, type AccountContext, type Rows } from '../rows';
import { planRestore } from './backup/planRestore';
import { createDateReader } from './dateReader';
import { readGoogleTasks } from './formats/googleTasks';
import { readNotionTable } from './formats/notion';
import { proposeMapping, type ColumnMapping } from './formats/notionMapping';
import { NOWLANE_DATE_COLUMNS, readNowlaneTable } from './formats/nowlaneCsv';
import { readTickTickTable, TICKTICK_DATE_COLUMNS } from './formats/tickTick';
import { readTodoistTable, TODOIST_DATE_COLUMNS } from './formats/todoist';
import type { ReadContext, ReadResult } from './importedTask';
import type { ImportCounts, ImportPreview } from './importPlan';
import { detectDateOrder, type DateOrder } from './numericDates';
import { planTasks } from './planTasks';
import type { ImportSource } from './readImportFile';
import { getColumnIndexes, type Table } from './table';

/** The choices that the preview offers. */
export type ImportOptions = {
  includeCompleted: boolean;
  /** Whether tasks that were imported before, and deleted since, are added again. */
  includeDeleted: boolean;
  includeSettings: boolean;
  /** The answer to `ImportPreview.ambiguousDate`. */
  dateOrder: DateOrder | null;
  /** For a Notion source; `null` for the others. */
  mapping: ColumnMapping | null;
};

type TaskSource = Exclude<ImportSource, { format: 'backup' }>;
type SourceReader = { dateCells: string[]; readTasks: (context: ReadContext) => ReadResult };

export function getDefaultOptions(source: ImportSource): ImportOptions {
  return {
    // These two export years of completed history.
    includeCompleted: source.format !== 'tickTick' && source.format !== 'googleTasks',
    includeDeleted: false,
    includeSettings: true,
    dateOrder: null,
    mapping: source.format === 'notion' ? proposeMapping(source.table) : null,
  };
}

function listCells(table: Table, columnIndexes: Iterable<number>): string[] {
  return Array.from(columnIndexes).flatMap((index) =>
    table.rows.map(({ cells }) => cells[index] ?? ''),
  );
}

function listNamedCells(table: Table, columnKeys: readonly string[]): string[] {
  return listCells(table, getColumnIndexes(table, columnKeys));
}

function mergeResults(results: readonly ReadResult[]): ReadResult {
  return {
    tasks: results.flatMap(({ tasks }) => tasks),
    warnings: results.flatMap(({ warnings }) => warnings),
  };
}

function createSourceReader(source: TaskSource, options: ImportOptions): SourceReader {
  switch (source.format) {
    case 'todoist':
      return {
        dateCells: source.tables.flatMap((table) => listNamedCells(table, TODOIST_DATE_COLUMNS)),
        readTasks: (context) =>
          mergeResults(source.tables.map((table) => readTodoistTable(context, table))),
      };
    case 'tickTick':
      return {
        dateCells: listNamedCells(source.table, TICKTICK_DATE_COLUMNS),
        readTasks: (context) => readTickTickTable(context, source.table),
      };
    case 'nowlaneCsv':
      return {
        dateCells: listNamedCells(source.table, NOWLANE_DATE_COLUMNS),
        readTasks: (context) => readNowlaneTable(context, source.table),
      };
    case 'notion': {
      const mapping = options.mapping ?? proposeMapping(source.table);
      return {
        dateCells:
          mapping.date === null
            ? []
            : listCells(source.table, [mapping.date]).flatMap((cell) => cell.split('→')),
        readTasks: (context) => readNotionTable(context, source.table, mapping),
      };
    }
    case 'googleTasks':
      return {
        dateCells: source.lists.flatMap(({ items }) => items ?? []).map(({ due }) => due),
        readTasks: (context) => readGoogleTasks(context, source.lists),
      };
  }
}

function planTaskSource(
  context: AccountContext,
  source: TaskSource,
  options: ImportOptions,
): Omit<ImportPreview, 'exceededLimit'> {
  const { dateCells, readTasks } = createSourceReader(source, options);
  const { dateOrder, ambiguousDate } = detectDateOrder(dateCells, context.today);
  const readDate = createDateReader(context, (ambiguousDate && options.dateOrder) ?? dateOrder);
  const plan = planTasks(context, readTasks({ ...context, readDate }), {
    format: source.format,
    includeCompleted: options.includeCompleted,
    includeDeleted: options.includeDeleted,
    updatesExisting: source.format === 'notion',
  });
  return { ...plan, ambiguousDate };
}

function findExceededLimit(rows: Rows, counts: ImportCounts): ImportPreview['exceededLimit'] {
  function exceedsLimit(entity: 'task' | 'project', addedCount: number): boolean {
    const liveCount = listRows(rows, entity).filter(({ deleted }) => !deleted).length;
    return addedCount > 0 && liveCount + addedCount > LIMITS[`${entity}sPerAccount`];
  }
  if (exceedsLimit('task', counts.newTasks)) return 'tasksPerAccount';
  return exceedsLimit('project', counts.projects) ? 'projectsPerAccount' : null;
}

/** Works out what importing `source` would do. It changes nothing. */
export function planImport(
  context: AccountContext,
  source: ImportSource,
  options: ImportOptions & { hasPro: boolean },
): ImportPreview {
  const plan =
    source.format === 'backup'
      ? { ...planRestore(context, source.backup, options), ambiguousDate: null }
      : planTaskSource(context, source, options);
  const exceededLimit = findExceededLimit(context.rows, plan.counts);
  const isBlocked = exceededLimit !== null || (plan.ambiguousDate !== null && !options.dateOrder);
  const fileWarnings = (source.skippedFileNames ?? []).map(
    (title) => ({ code: 'fileSkipped', title }) as const,
  );
  return {
    ...plan,
    exceededLimit,
    warnings: [...fileWarnings, ...plan.warnings],
    steps: isBlocked ? [] : plan.steps,
  };
}
