import { buildCreate, LIMITS, type Change, type Subtask, type UpdateFields } from '../model';
import {
  buildDiff,
  getRow,
  getVisibleTask,
  listSubtasks,
  type ActionContext,
  type Rows,
} from '../rows';

function getVisibleSubtask(rows: Rows, subtaskId: string): Subtask | undefined {
  const subtask = getRow(rows, 'subtask', subtaskId);
  return subtask?.deleted === false && getVisibleTask(rows, subtask.taskId) ? subtask : undefined;
}

function updateSubtask(rows: Rows, subtaskId: string, fields: UpdateFields<'subtask'>): Change[] {
  const subtask = getVisibleSubtask(rows, subtaskId);
  return subtask ? buildDiff('subtask', subtask, fields) : [];
}

/** Appends a subtask. A blank title, or a task at `LIMITS.subtasksPerTask`, yields no change. */
export function addSubtask(
  { rows, createId }: ActionContext,
  taskId: string,
  title: string,
): Change[] {
  const subtasks = listSubtasks(rows, taskId);
  if (!title.trim() || !getVisibleTask(rows, taskId) || subtasks.length >= LIMITS.subtasksPerTask)
    return [];
  const position = (subtasks.at(-1)?.position ?? -1) + 1;
  return [buildCreate('subtask', createId(), { taskId, title: title.trim(), position })];
}

/** A blank title yields no change. */
export function renameSubtask({ rows }: ActionContext, subtaskId: string, title: string): Change[] {
  return title.trim() ? updateSubtask(rows, subtaskId, { title: title.trim() }) : [];
}

export function setSubtaskDone(
  { rows }: ActionContext,
  subtaskId: string,
  done: boolean,
): Change[] {
  return updateSubtask(rows, subtaskId, { done });
}

export function uncheckSubtasks({ rows }: ActionContext, taskId: string): Change[] {
  return listSubtasks(rows, taskId).flatMap(({ id }) => updateSubtask(rows, id, { done: false }));
}

export function deleteSubtask({ rows }: ActionContext, subtaskId: string): Change[] {
  return updateSubtask(rows, subtaskId, { deleted: true });
}

/** Permutes the existing positions, so moving by one swaps two rows. A tie renumbers the list. */
function reorderSubtask(
  rows: Rows,
  subtaskId: string,
  getTargetIndex: (index: number, subtasks: readonly Subtask[]) => number,
): Change[] {
  const subtask = getVisibleSubtask(rows, subtaskId);
  if (!subtask) return [];
  const subtasks = listSubtasks(rows, subtask.taskId);
  const targetIndex = getTargetIndex(subtasks.indexOf(subtask), subtasks);
  if (targetIndex < 0 || targetIndex >= subtasks.length) return [];

  const positions = subtasks.map(({ position }) => position);
  const hasTie = new Set(positions).size < positions.length;
  const reordered = subtasks.filter(({ id }) => id !== subtaskId);
  reordered.splice(targetIndex, 0, subtask);
  return reordered.flatMap((row, index) =>
    buildDiff('subtask', row, { position: hasTie ? index : positions[index] }),
  );
}

/** @param skipDone Moves past completed neighbours too, for a list that hides them. */
export function moveSubtask(
  { rows }: ActionContext,
  subtaskId: string,
  direction: 'up' | 'down',
  skipDone = false,
): Change[] {
  const step = direction === 'up' ? -1 : 1;
  return reorderSubtask(rows, subtaskId, (index, subtasks) => {
    let targetIndex = index + step;
    while (skipDone && subtasks[targetIndex]?.done) targetIndex += step;
    return targetIndex;
  });
}

export function moveSubtaskToIndex(
  { rows }: ActionContext,
  subtaskId: string,
  index: number,
): Change[] {
  return reorderSubtask(rows, subtaskId, () => index);
}
