import {
  completeTask,
  deleteTask,
  duplicateTask,
  getNextTaskOccurrence,
  getRow,
  getVisibleTask,
  isOpen,
  moveTaskToProject,
  reopenTask,
  rescheduleTask,
  runForEach,
  skipOccurrence,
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
import { abbreviateTitle, formatOccurrence } from './taskLabels';

type TaskIds = readonly string[];

/** Each command is one mutation, confirmed by a snackbar with Undo. */
export type TaskCommands = {
  toggleCompletion: (taskId: string) => void;
  skipTask: (taskId: string) => void;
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
  function getTask(taskId: string | null): Task | undefined {
    return getVisibleTask(account.getContext().rows, taskId);
  }

  function isTaskOpen(taskId: string): boolean {
    const task = getTask(taskId);
    return task !== undefined && isOpen(task);
  }

  function describeTasks(taskIds: TaskIds): string {
    const task = taskIds.length === 1 ? getTask(taskIds[0] ?? null) : undefined;
    return task
      ? t('tasks.quotedTitle', { title: abbreviateTitle(task.title) })
      : t('common.taskCount', { count: taskIds.length });
  }

  function describeNextOccurrence(taskId: string): string | null {
    const task = getTask(taskId);
    const occurrence = task && getNextTaskOccurrence(task, account.getContext());
    return occurrence ? formatOccurrence(occurrence, formatter) : null;
  }

  function commitForEach(
    taskIds: TaskIds,
    action: (context: ActionContext, taskId: string) => Change[],
    getMessage: (subject: string) => string,
  ): Commit | null {
    const message = getMessage(describeTasks(taskIds));
    return commit((context) => runForEach(context, taskIds, action), { message });
  }

  return {
    toggleCompletion(taskId) {
      if (!isTaskOpen(taskId)) {
        commitForEach([taskId], reopenTask, (subject) => t('tasks.reopened', { subject }));
        return;
      }
      const date = describeNextOccurrence(taskId);
      commitForEach([taskId], completeTask, (subject) =>
        date ? t('tasks.completedWithNext', { subject, date }) : t('tasks.completed', { subject }),
      );
    },
    skipTask(taskId) {
      const date = describeNextOccurrence(taskId);
      commitForEach([taskId], skipOccurrence, (subject) =>
        date ? t('tasks.skipped', { subject, date }) : t('tasks.skippedLast', { subject }),
      );
    },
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
    completeTasks: (taskIds) =>
      commitForEach(taskIds.filter(isTaskOpen), completeTask, (subject) =>
        t('tasks.completed', { subject }),
      ),
    rescheduleTasks: (taskIds, date) =>
      commitForEach(
        taskIds,
        (context, taskId) => rescheduleTask(context, taskId, date),
        (subject) => t('tasks.rescheduled', { subject, date: formatter.formatRelativeDay(date) }),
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
