// Conversions from user input to stored fields, shared by the task actions.
import {
  buildCreate,
  LIMITS,
  recurrenceFieldsSchema,
  type Change,
  type RecurrenceRule,
  type Task,
} from '../model';
import type { Occurrence } from '../recurrence';
import { getAccountDate, getRow, pickFields, type Rows, type ZoneContext } from '../rows';
import { fromLocalDateTime, type Instant } from '../time';
import type { Deadline, DueFields } from './taskProperties';

export type PlanFields = Pick<
  Task,
  'plannedDate' | 'scheduledStart' | 'blockMin' | 'isAutoScheduled'
>;

/** Returns at most `maxLength` UTF-16 code units, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}

export function splitTitle(text: string): { title: string; overflow: string } {
  const trimmedText = text.trim();
  const title = truncateText(trimmedText, LIMITS.titleLength);
  return { title: title.trimEnd(), overflow: trimmedText.slice(title.length).trimStart() };
}

export function joinParagraphs(paragraphs: readonly (string | undefined)[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}

/** Moves title and subtask text beyond `LIMITS` to the notes. Blank subtasks are left out. */
export function splitTaskText(text: {
  title: string;
  notes?: string;
  subtasks?: readonly string[];
}): {
  title: string;
  notes: string;
  subtaskTitles: string[];
} {
  const { title, overflow } = splitTitle(text.title);
  const subtasks = (text.subtasks ?? []).map((subtask) => subtask.trim()).filter(Boolean);
  const subtaskOverflow = subtasks.filter(
    (subtask, index) => subtask.length > LIMITS.titleLength || index >= LIMITS.subtasksPerTask,
  );
  return {
    title,
    notes: joinParagraphs([overflow, text.notes, subtaskOverflow.join('\n')]),
    subtaskTitles: subtasks
      .slice(0, LIMITS.subtasksPerTask)
      .map((subtask) => splitTitle(subtask).title),
  };
}

export function normalizeTags(tags: readonly string[]): string[] {
  return Array.from(new Set(tags.map((tag) => tag.trim()).filter(Boolean)));
}

/** Returns `assigneeId` if that user is a member of the project, otherwise `null`. */
export function resolveAssigneeId(
  rows: Rows,
  projectId: string,
  assigneeId: string | null,
): string | null {
  return getRow(rows, 'project', projectId)?.memberIds.find((id) => id === assigneeId) ?? null;
}

export function getOccurrenceDueFields({ date, dueAt }: Occurrence): DueFields {
  return { dueAt, dueDate: dueAt ? null : date };
}

export function getDeadlineDueFields(deadline: Deadline | null, timeZone: string): DueFields {
  if (!deadline) return { dueAt: null, dueDate: null };
  const { date, time } = deadline;
  return getOccurrenceDueFields({ date, dueAt: time && fromLocalDateTime(date, time, timeZone) });
}

/** Returns the fields of a manual time block, or of an unplanned task for `null`. */
export function getBlockFields(scheduledStart: Instant | null, context: ZoneContext): PlanFields {
  return {
    scheduledStart,
    plannedDate: scheduledStart && getAccountDate(scheduledStart, context),
    blockMin: null,
    isAutoScheduled: false,
  };
}

/** Copies the rule fields only, because `rule` is often an edited copy of a stored row. */
export function buildRuleCreate(id: string, rule: RecurrenceRule): Change {
  const fields = pickFields(rule, Object.keys(recurrenceFieldsSchema.shape)) as RecurrenceRule;
  return buildCreate('recurrence', id, fields);
}
