import { getDueDate, getPlannedDate, getVisibleTask } from '@nowlane/core';
import type { ReactNode } from 'react';
import { DateSheet } from '../../components/DateSheet';
import { t } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';
import { PrioritySheet } from '../taskFields/PrioritySheet';
import { ProjectSheet } from '../taskFields/ProjectSheet';
import { useTaskActions, type TaskSheetName } from './taskActionsContext';
import { TaskMenu } from './TaskMenu';
import { useTaskCommands } from './useTaskCommands';

export type TaskSheetRequest = { name: TaskSheetName; taskIds: readonly string[] };

type TaskSheetHostProps = TaskSheetRequest & { onClose: () => void };

/** The `menu` and `priority` sheets take exactly one task. */
export function TaskSheetHost({ name, taskIds, onClose }: TaskSheetHostProps): ReactNode {
  const { clearSelection } = useTaskActions();
  const commands = useTaskCommands();
  const task = useAccountQuery(({ rows }) =>
    taskIds.length === 1 ? getVisibleTask(rows, taskIds[0] ?? null) : undefined,
  );
  const date = useAccountQuery((context) =>
    task ? (getPlannedDate(task, context) ?? getDueDate(task, context)) : null,
  );

  switch (name) {
    case 'menu':
      return task && <TaskMenu task={task} date={date} onClose={onClose} />;
    case 'priority':
      return (
        task && (
          <PrioritySheet
            visible
            value={task.priority}
            onChange={(priority) => commands.setPriority(task.id, priority)}
            onClose={onClose}
          />
        )
      );
    case 'reschedule':
      return (
        <DateSheet
          visible
          title={t('tasks.reschedule')}
          value={date}
          onChange={(nextDate) => {
            commands.rescheduleTasks(taskIds, nextDate);
            clearSelection();
          }}
          onClose={onClose}
        />
      );
    case 'project':
      return (
        <ProjectSheet
          visible
          title={t('tasks.moveToProject')}
          value={task?.projectId ?? null}
          onChange={(projectId) => {
            commands.moveTasks(taskIds, projectId);
            clearSelection();
          }}
          onClose={onClose}
        />
      );
  }
}
