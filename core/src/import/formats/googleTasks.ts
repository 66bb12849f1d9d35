import * as z from 'zod';
import type { RecurrenceRule } from '../../model';
import { compareStrings } from '../../rows';
import type { DueFields } from '../../tasks';
import { joinParagraphs } from '../../tasks/taskFields';
import { toLocalDateTime } from '../../time';
import {
  addWarning,
  createImportedTask,
  describeValues,
  resolveDate,
  resolveInstant,
  resolveTimeZone,
  resolveValue,
  type ImportedTask,
  type ReadContext,
  type ReadResult,
} from '../importedTask';
import { nestTasks, type TaskNode } from '../nestTasks';
import { parseRrule } from '../rrule';

export const GOOGLE_TASKS_KIND = 'tasks#taskLists';

const optionalTextSchema = z
  .string()
  .nullish()
  .transform((text) => text?.trim() ?? '');

const taskSchema = z.object({
  id: optionalTextSchema,
  parent: optionalTextSchema,
  title: optionalTextSchema,
  notes: optionalTextSchema,
  status: optionalTextSchema,
  due: optionalTextSchema,
  completed: optionalTextSchema,
  starred: z.boolean().nullish(),
  deleted: z.boolean().nullish(),
  links: z.array(z.object({ link: optionalTextSchema })).nullish(),
  scheduled_time: z
    .array(z.object({ current: z.boolean().nullish(), start: optionalTextSchema }))
    .nullish(),
  task_recurrence_id: optionalTextSchema,
});

const seriesSchema = z.object({
  id: optionalTextSchema,
  title: optionalTextSchema,
  stopped: z.boolean().nullish(),
  schedule: z.unknown().optional(),
});

/** The format is undocumented, so a schedule with any other part is reported instead of applied. */
const dailyScheduleSchema = z.object({
  first_instance_date: optionalTextSchema,
  time_zone: optionalTextSchema,
  interval: z.strictObject({ daily: z.strictObject({}), interval_multiplier: z.int().default(1) }),
  end_condition: z.strictObject({ date_boundary: optionalTextSchema }).nullish(),
});

const listSchema = z.object({
  title: optionalTextSchema,
  items: z.array(taskSchema).nullish(),
  recurrences: z.array(seriesSchema).nullish(),
});

export const googleTasksSchema = z.object({ items: z.array(listSchema).default([]) });

export type GoogleTaskList = z.output<typeof listSchema>;
type GoogleTask = z.output<typeof taskSchema>;
type GoogleSeries = z.output<typeof seriesSchema>;

/** Google writes a date without a time as midnight, in UTC or in the user's zone. */
function detectAllDay(due: DueFields | null, timeZone: string): DueFields | null {
  const dueAt = due?.dueAt;
  if (!dueAt) return due;
  const midnight = ['UTC', timeZone]
    .map((zone) => toLocalDateTime(dueAt, zone))
    .find(({ time }) => time === '00:00');
  return midnight ? { dueAt: null, dueDate: midnight.date } : due;
}

function readNode(context: ReadContext, projectName: string, item: GoogleTask): TaskNode {
  const isDone = item.status.toLowerCase() === 'completed';
  const task = createImportedTask({
    key: (!isDone && item.task_recurrence_id) || item.id || `${projectName}\n${item.title}`,
    projectName,
    title: item.title,
    notes: joinParagraphs([item.notes, ...(item.links ?? []).map(({ link }) => link)]),
    status: isDone ? 'done' : 'todo',
    priority: item.starred ? 3 : 0,
  });
  const scheduledTime =
    item.scheduled_time?.find(({ current }) => current) ?? item.scheduled_time?.[0];
  const text = scheduledTime?.start || item.due;
  task.due = detectAllDay(resolveDate(context, task, { label: 'Due', text }), context.timeZone);
  if (isDone)
    task.completedAt = resolveInstant(context, task, { label: 'Completed', text: item.completed });
  const detailLines = describeValues({
    Due: task.due?.dueDate ?? text,
    Starred: item.starred ? 'Yes' : '',
  });
  return { task, id: item.id, parentId: item.parent, detailLines };
}

function parseSeriesRule(
  context: ReadContext,
  { schedule }: GoogleSeries,
  due: DueFields | null,
): RecurrenceRule | null {
  const { data } = dailyScheduleSchema.safeParse(schedule);
  if (!data) return null;
  const timeZone = resolveTimeZone(context, data.time_zone);
  const start =
    due ??
    detectAllDay(context.readDate(data.first_instance_date, timeZone)?.due ?? null, timeZone);
  const until = data.end_condition?.date_boundary.replaceAll('-', '') ?? '';
  return parseRrule(
    `FREQ=DAILY;INTERVAL=${data.interval.interval_multiplier};UNTIL=${until}`,
    start,
    timeZone,
  );
}

function getDueKey({ due }: ImportedTask): string {
  return due?.dueAt ?? due?.dueDate ?? '';
}

/** Returns the one open task of a series: its earliest open instance, or a new task if it has none. */
function collapseSeries(
  context: ReadContext,
  projectName: string,
  series: GoogleSeries,
  instances: ImportedTask[],
): ImportedTask[] {
  const [first, ...others] = instances.sort((a, b) => compareStrings(getDueKey(a), getDueKey(b)));
  const task = first ?? createImportedTask({ key: series.id, projectName, title: series.title });
  if (others.length > 0) {
    task.notes = joinParagraphs(Array.from(new Set(instances.map(({ notes }) => notes))));
    task.subtasks = instances.flatMap(({ subtasks }) => subtasks);
    addWarning(task, 'instancesMerged');
  }
  const rule = parseSeriesRule(context, series, task.due);
  const hasEnded = series.stopped || (rule?.until && rule.until < context.now.toISOString());
  if (hasEnded) return first ? [first] : [];
  const text = JSON.stringify(series.schedule ?? {});
  task.recurrence = resolveValue(task, { label: 'Repeat', text }, rule, 'repeatUnsupported');
  return [task];
}

function readList(
  context: ReadContext,
  { title, items, recurrences }: GoogleTaskList,
): ImportedTask[] {
  const tasks = nestTasks(
    (items ?? []).filter(({ deleted }) => !deleted).map((item) => readNode(context, title, item)),
  );
  const instancesBySeries = new Map<string, ImportedTask[]>(recurrences?.map(({ id }) => [id, []]));
  for (const task of tasks) instancesBySeries.get(task.key)?.push(task);
  return [
    ...tasks.filter(({ key }) => !instancesBySeries.has(key)),
    ...(recurrences ?? []).flatMap((series) =>
      collapseSeries(context, title, series, instancesBySeries.get(series.id) ?? []),
    ),
  ];
}

export function readGoogleTasks(
  context: ReadContext,
  lists: readonly GoogleTaskList[],
): ReadResult {
  return { tasks: lists.flatMap((list) => readList(context, list)), warnings: [] };
}
