import {
  getDeadline,
  getPlannedStart,
  isProAssignment,
  setDeadline,
  setPlannedStart,
  setRecurrence,
  setStatus,
  updateTask,
  type Task,
  type TaskEdit,
  type TaskStatus,
} from '@nowlane/core';
import type { ReactNode } from 'react';
import { DateTimeSheet } from '../../components/DateTimeSheet';
import { DurationSheet } from '../../components/DurationSheet';
import { t } from '../../i18n';
import { useAccount, useRow } from '../../store/hooks';
import { useProGate } from '../entitlement/useProGate';
import { AssigneeSheet } from '../taskFields/AssigneeSheet';
import { PrioritySheet } from '../taskFields/PrioritySheet';
import { ProjectSheet } from '../taskFields/ProjectSheet';
import { RecurrenceSheet } from '../taskFields/RecurrenceSheet';
import { StatusSheet } from '../taskFields/StatusSheet';
import { TagSheet } from '../taskFields/TagSheet';
import { quoteTitle } from '../tasks/taskLabels';
import { useTaskCommands } from '../tasks/useTaskCommands';
import { useCommit } from '../undo/useCommit';
import type { TaskField } from './fieldChips';

type TaskFieldSheetProps = { task: Task; field: TaskField; onClose: () => void };

/** Opens the picker of `field` and saves its result to `task`. */
export function TaskFieldSheet({ task, field, onClose }: TaskFieldSheetProps): ReactNode {
  const account = useAccount();
  const commit = useCommit();
  const commands = useTaskCommands();
  const { requirePro } = useProGate();
  const rule = useRow('recurrence', task.recurrenceId);
  const sheetProps = { visible: true, onClose };
  const { id } = task;

  function saveEdit(edit: TaskEdit): void {
    commit((context) => updateTask(context, id, edit));
  }

  function saveAssignee(assigneeId: string | null): void {
    if (assigneeId === task.assigneeId) return;
    if (isProAssignment(account.getContext(), { projectId: task.projectId, assigneeId }))
      requirePro('collaboration', () => saveEdit({ assigneeId }));
    else saveEdit({ assigneeId });
  }

  function clearDeadline(): void {
    const message = t('tasks.stoppedRepeating', { subject: quoteTitle(task.title) });
    commit((context) => setDeadline(context, id, null), rule && { message });
  }

  function saveStatus(status: TaskStatus): void {
    if (status === 'done' && task.status !== 'done') commands.toggleCompletion(id);
    else commit((context) => setStatus(context, id, status));
  }

  switch (field) {
    case 'due':
      return (
        <DateTimeSheet
          {...sheetProps}
          title={t('taskDetail.due')}
          value={getDeadline(task, account.getContext())}
          onChange={(deadline) => commit((context) => setDeadline(context, id, deadline))}
          onClear={clearDeadline}
        />
      );
    case 'plan':
      return (
        <DateTimeSheet
          {...sheetProps}
          title={t('taskDetail.planTitle')}
          value={getPlannedStart(task, account.getContext())}
          onChange={(start) => commit((context) => setPlannedStart(context, id, start))}
          onClear={() => commit((context) => setPlannedStart(context, id, null))}
        />
      );
    case 'estimate':
      return (
        <DurationSheet
          {...sheetProps}
          title={t('taskDetail.estimate')}
          value={task.estimateMin}
          onChange={(estimateMin) => saveEdit({ estimateMin })}
          onClear={() => saveEdit({ estimateMin: null })}
        />
      );
    case 'project':
      return (
        <ProjectSheet
          {...sheetProps}
          value={task.projectId}
          onChange={(projectId) => commands.moveTasks([id], projectId)}
        />
      );
    case 'recurrence':
      return (
        <RecurrenceSheet
          {...sheetProps}
          value={rule ?? null}
          deadline={getDeadline(task, account.getContext())}
          onChange={(nextRule) => commit((context) => setRecurrence(context, id, nextRule))}
          onClear={() => commands.stopRepeating(id)}
        />
      );
    case 'assignee':
      return (
        <AssigneeSheet
          {...sheetProps}
          projectId={task.projectId}
          value={task.assigneeId}
          onChange={saveAssignee}
        />
      );
    case 'priority':
      return (
        <PrioritySheet
          {...sheetProps}
          value={task.priority}
          onChange={(priority) => saveEdit({ priority })}
        />
      );
    case 'tags':
      return <TagSheet {...sheetProps} value={task.tags} onChange={(tags) => saveEdit({ tags })} />;
    case 'status':
      return <StatusSheet {...sheetProps} value={task.status} onChange={saveStatus} />;
  }
}
