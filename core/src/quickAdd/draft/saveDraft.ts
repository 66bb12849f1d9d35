import { buildUpdate, LIMITS, type Change } from '../../model';
import {
  listSubtasks,
  runActions,
  runForEach,
  type AccountContext,
  type ActionContext,
} from '../../rows';
import { createTask, setStatus } from '../../tasks';
import { joinParagraphs, splitTitle } from '../../tasks/taskFields';
import { EMPTY_DRAFT, type QuickAddDraft } from './draftState';
import type { DraftTask } from './mergeValues';
import { getDraftBlockEnd } from './resolveDraft';

export type DraftError = 'emptyTitle' | 'textTooLong';

export function validateDraftTasks(tasks: readonly DraftTask[]): DraftError | null {
  if (!tasks.some(({ title }) => title)) return 'emptyTitle';
  const isTooLong = tasks.some(
    ({ title, notes }) =>
      joinParagraphs([splitTitle(title).overflow, notes]).length > LIMITS.notesLength,
  );
  return isTooLong ? 'textTooLong' : null;
}

function createDraftTask(
  context: ActionContext,
  { subtasks, status, ...task }: DraftTask,
): Change[] {
  const id = context.createId();
  return runActions(context, [
    (current) => createTask(current, { ...task, id, subtasks: subtasks.map(({ text }) => text) }),
    ({ rows }) =>
      listSubtasks(rows, id)
        .filter(({ position }) => subtasks[position]?.done)
        .map((subtask) => buildUpdate('subtask', subtask.id, { done: true })),
    (current) => setStatus(current, id, status),
  ]);
}

export function createDraftTasks(context: ActionContext, tasks: readonly DraftTask[]): Change[] {
  return runForEach(context, tasks, createDraftTask);
}

/** Returns the empty draft that follows a save. A default time block moves past the saved ones. */
export function createNextDraft(
  context: AccountContext,
  { defaults, previousDraft }: QuickAddDraft,
  savedTasks: readonly DraftTask[],
): QuickAddDraft {
  const scheduledStart = savedTasks.flatMap((task) => getDraftBlockEnd(context, task) ?? []).at(-1);
  return {
    ...EMPTY_DRAFT,
    previousDraft,
    defaults: scheduledStart ? { ...defaults, scheduledStart } : defaults,
  };
}
