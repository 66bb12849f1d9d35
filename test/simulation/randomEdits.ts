import {
  addRelativeReminder,
  addSubtask,
  compareByCreation,
  completeTask,
  createTask,
  deleteTask,
  isOpen,
  isTaskVisible,
  listProjects,
  listRows,
  listSubtasks,
  moveSubtask,
  moveTaskToProject,
  reopenTask,
  setDueDate,
  setNotes,
  setSubtaskDone,
  skipOccurrence,
  startSession,
  stopSession,
  updateTask,
  addDays,
  type Action,
  type Rows,
} from '@nowlane/core';
import { buildRule } from '@nowlane/core/testing';
import type { Random } from '../support/random';

export type RandomEdit = { action: Action; isUndoable?: boolean };

/** @param text Unique within the run, so that an invariant can trace it. */
export function chooseEdit(random: Random, rows: Rows, text: string): RandomEdit {
  const projects = listProjects(rows);
  const sharedProjects = projects.filter(({ memberIds }) => memberIds.length > 1);
  const projectId = random.pickItem([...projects, ...sharedProjects, ...sharedProjects]).id;
  const tasks = listRows(rows, 'task')
    .filter((task) => isTaskVisible(rows, task))
    .sort(compareByCreation);

  // Few tasks make conflicts frequent.
  if (random.getBoolean(1 / (1 + 2 * tasks.length))) {
    const isRecurring = random.getBoolean(0.5);
    return {
      action: (context) =>
        createTask(context, {
          title: text,
          projectId,
          subtasks: ['A', 'B'],
          recurrence: isRecurring
            ? buildRule({ rule: 'daily', time: '09:00', startDate: context.today })
            : null,
        }),
    };
  }

  const task = random.pickItem(random.getBoolean(0.5) ? tasks.slice(-2) : tasks);
  const { id } = task;
  const subtaskId = random.pickItem(listSubtasks(rows, id))?.id ?? id;
  const count = random.getInteger(4);
  const toggleEdit: RandomEdit = {
    isUndoable: true,
    action: (context) => (isOpen(task) ? completeTask(context, id) : reopenTask(context, id)),
  };
  const titleEdit: RandomEdit = { action: (context) => updateTask(context, id, { title: text }) };
  const notesEdit: RandomEdit = { action: (context) => setNotes(context, id, text) };
  return random.pickItem<RandomEdit>([
    ...[toggleEdit, toggleEdit, toggleEdit, toggleEdit, titleEdit, titleEdit, notesEdit, notesEdit],
    { action: (context) => updateTask(context, id, { priority: count }) },
    { action: (context) => setDueDate(context, id, addDays(context.today, count)) },
    { action: (context) => moveTaskToProject(context, id, projectId) },
    { action: (context) => skipOccurrence(context, id) },
    { action: (context) => addSubtask(context, id, text) },
    { action: (context) => setSubtaskDone(context, subtaskId, true) },
    { action: (context) => moveSubtask(context, subtaskId, 'down') },
    { action: (context) => addRelativeReminder(context, id, count * 10) },
    {
      action: (context) =>
        count > 0 ? startSession(context, { taskId: id }) : stopSession(context),
    },
    // Deleting an instance ends its series on purpose, which the invariants do not model.
    { isUndoable: true, action: (context) => (task.seriesId ? [] : deleteTask(context, id)) },
  ]);
}
