import { LIMITS, type EntityName, type Row } from '../model';
import type { WriteDraft } from './draft';
import { createLimitError, ServiceError } from '../protocol';

function countAddedRows(draft: WriteDraft, entity: EntityName): number {
  return draft
    .listChangedRows(entity)
    .reduce(
      (count, { row, previous }) =>
        count + Number(!row.deleted) - Number(previous?.deleted === false),
      0,
    );
}

/** Returns the tasks that gain a live row of `entity` by a create, a restore or a move. */
function listReceivingTaskIds(draft: WriteDraft, entity: 'subtask' | 'reminder'): Set<string> {
  return new Set(
    draft
      .listChangedRows(entity)
      .filter(
        ({ row, previous }) =>
          isLive(row) && (previous?.deleted || previous?.taskId !== row.taskId),
      )
      .map(({ row }) => row.taskId),
  );
}

function isLive(row: Row): boolean {
  return !row.deleted;
}

function assertWithinLimit(limit: keyof typeof LIMITS, count: number): void {
  if (count > LIMITS[limit]) throw createLimitError(limit);
}

function assertAccountLimits(draft: WriteDraft, userId: string): void {
  const taskCount = countAddedRows(draft, 'task');
  const projectCount = countAddedRows(draft, 'project');
  const quota = taskCount > 0 || projectCount > 0 ? draft.snapshot.getQuota(userId) : undefined;
  if (!quota) return;
  if (taskCount > 0) assertWithinLimit('tasksPerAccount', quota.taskCount + taskCount);
  if (projectCount > 0) assertWithinLimit('projectsPerAccount', quota.projectCount + projectCount);
}

/** Only growth is refused, so the rows of an account at a limit stay editable. */
export function assertLimits(draft: WriteDraft): void {
  if (draft.origin.actorId) assertAccountLimits(draft, draft.origin.actorId);
  for (const { row } of draft.listChangedRows('project')) {
    assertWithinLimit('membersPerProject', row.memberIds.length);
  }
  for (const taskId of listReceivingTaskIds(draft, 'subtask')) {
    const subtasks = draft.listRelated('subtasksOfTask', taskId).filter(isLive);
    assertWithinLimit('subtasksPerTask', subtasks.length);
  }
  for (const taskId of listReceivingTaskIds(draft, 'reminder')) {
    const reminders = draft
      .listRelated('remindersOfTask', taskId)
      .filter((reminder) => isLive(reminder) && reminder.userId === draft.origin.actorId);
    assertWithinLimit('remindersPerTask', reminders.length);
  }
}

/** A reference makes the recurrence readable, so its id alone must not be sufficient. */
function canReferenceRecurrence(draft: WriteDraft, id: string): boolean {
  const { actorId } = draft.origin;
  const isKnown =
    !actorId ||
    draft.suppliedRecurrenceIds.has(id) ||
    draft.snapshot.isRecurrenceKnown(actorId, id);
  return draft.getRow('recurrence', id) !== undefined && isKnown;
}

/** Checks the conditions on a merged task that its field schemas cannot express. */
export function assertValidTasks(draft: WriteDraft): void {
  for (const { row, previous } of draft.listChangedRows('task')) {
    if (row.dueAt !== null && row.dueDate !== null) {
      throw new ServiceError('VALIDATION_FAILED', `task ${row.id} has both dueAt and dueDate`);
    }
    if (row.recurrenceId === null || row.recurrenceId === previous?.recurrenceId) continue;
    if (!canReferenceRecurrence(draft, row.recurrenceId) && draft.snapshot.isComplete) {
      throw new ServiceError('NOT_FOUND', `recurrence ${row.recurrenceId} does not exist`);
    }
  }
}
