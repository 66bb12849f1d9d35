import {
  completeTask,
  deleteTask,
  duplicateTask,
  getRow,
  getVisibleTask,
  isOpen,
  moveTaskToProject,
  postponesSeparateDeadline,
  reopenTask,
  rescheduleTask,
  runForEach,
  skipOccurrence,
  stopRecurrence,
  updateTask,
  type ActionContext,
  type Change,
  type LocalDate,
  type Task,
} from '@nowlane/core';
import { useMemo } from 'react';
import { t, useFormatter, type Formatter } from '../../i18n';
import type { Account } from '../../store/account';
import type { Commit } from '../../store/commitAction';
import { useAccount } from '../../store/hooks';
import { useCommit, type CommitFunction } from '../undo/useCommit';
import { getCompletionMessage, getSkipMessage, quoteTitle } from './taskLabels';

type TaskIds = readonly string[];

/** Each command is one mutation, confirmed by a snackbar with Undo. */
export type TaskCommands = {
  toggleCompletion: (taskId: string) => void;
  skipTask: (task: Task) => void;
  stopRepeating: (taskId: string) => void;
  /** Returns the id of the copy. */
  copyTask: (taskId: string) => string | undefined;
  setPriority: (taskId: string, priority: number) => void;
  completeTasks: (taskIds: TaskIds) => void;
  rescheduleTasks: (taskIds: TaskIds, date: LocalDate) => void;
  moveTasks: (taskIds: TaskIds, projectId: string) => void;
  deleteTasks: (taskIds: TaskIds) => void;
};

function createTaskCommands(
  account: Account,
  commit: CommitFunction,
  formatter: Formatter,
): TaskCommands {
  function isTaskOpen(taskId: string): boolean {
    const task = getVisibleTask(account.getContext().rows, taskId);
    return task !== undefined && isOpen(task);
  }

  function commitForEach(
    taskIds: TaskIds,
    action: (context: ActionContext, taskId: string) => Change[],
    getMessage: (subject: string, onlyTask?: Task) => string,
  ): Commit | null {
    const { rows } = account.getContext();
    const onlyTask = taskIds.length === 1 ? getVisibleTask(rows, taskIds[0] ?? null) : undefined;
    const subject = onlyTask
      ? quoteTitle(onlyTask.title)
      : t('common.taskCount', { count: taskIds.length });
    const message = getMessage(subject, onlyTask);
    return commit((context) => runForEach(context, taskIds, action), { message });
  }

  function completeTasks(taskIds: TaskIds): void {
    commitForEach(taskIds.filter(isTaskOpen), completeTask, (subject, task) =>
      task
        ? getCompletionMessage(task, account.getContext(), formatter)
        : t('tasks.completedSeveral', { subject }),
    );
  }

  return {
    completeTasks,
    toggleCompletion(taskId) {
      if (isTaskOpen(taskId)) completeTasks([taskId]);
      else commitForEach([taskId], reopenTask, (subject) => t('tasks.reopened', { subject }));
    },
    skipTask(task) {
      const message = getSkipMessage(task, account.getContext(), formatter);
      commit((context) => skipOccurrence(context, task.id), { message });
    },
    stopRepeating: (taskId) =>
      commitForEach([taskId], stopRecurrence, (subject) =>
        t('tasks.stoppedRepeating', { subject }),
      ),
    copyTask(taskId) {
      const result = commitForEach([taskId], duplicateTask, (subject) =>
        t('tasks.duplicated', { subject }),
      );
      return result?.changes.find(({ entity }) => entity === 'task')?.id;
    },
    setPriority: (taskId, priority) =>
      commitForEach(
        [taskId],
        (context) => updateTask(context, taskId, { priority }),
        (subject) => t('tasks.priorityChanged', { subject }),
      ),
    rescheduleTasks: (taskIds, date) =>
      commitForEach(
        taskIds,
        (context, taskId) => rescheduleTask(context, taskId, date),
        (subject, task) => {
          const movesDeadline = task && postponesSeparateDeadline(task, date, account.getContext());
          return t(movesDeadline ? 'tasks.rescheduledWithDeadline' : 'tasks.rescheduled', {
            subject,
            date: formatter.formatRelativeDay(date),
          });
        },
      ),
    moveTasks(taskIds, projectId) {
      const project = getRow(account.getContext().rows, 'project', projectId)?.name ?? '';
      commitForEach(
        taskIds,
        (context, taskId) => moveTaskToProject(context, taskId, projectId),
        (subject) => t('tasks.moved', { subject, project }),
      );
    },
    deleteTasks: (taskIds) =>
      commitForEach(taskIds, deleteTask, (subject) => t('tasks.deleted', { subject })),
  };
}

export function useTaskCommands(): TaskCommands {
  const account = useAccount();
  const commit = useCommit();
  const formatter = useFormatter();
  return useMemo(
    () => createTaskCommands(account, commit, formatter),
    [account, commit, formatter],
  );
}
