import {
  getRow,
  isOverdue,
  type AccountContext,
  type Instant,
  type LocalDate,
  type Task,
} from '@nowlane/core';
import type { ChipProps } from '../../components/Chip';
import type { IconName } from '../../components/Icon';
import { t, type Formatter } from '../../i18n';
import { describeRecurrenceShort } from '../taskFields/describeRecurrence';
import { getPriorityLabel } from '../taskFields/priority';

export type TaskField =
  | 'due'
  | 'plan'
  | 'estimate'
  | 'project'
  | 'recurrence'
  | 'assignee'
  | 'priority'
  | 'tags'
  | 'status';

function buildChip(
  icon: IconName | undefined,
  field: string,
  value: string | null | undefined,
  placeholder = field,
): ChipProps {
  return value
    ? {
        icon,
        variant: 'accent',
        label: value,
        'aria-label': t('taskDetail.fieldValue', { field, value }),
      }
    : { icon, variant: 'muted', label: placeholder };
}

/** Returns how each field of `task` appears as a chip. The variant of an unset field is `muted`. */
export function buildFieldChips(
  task: Task,
  context: AccountContext,
  formatter: Formatter,
): Record<TaskField, ChipProps> {
  function formatDate(instant: Instant | null, date: LocalDate | null): string | null {
    return instant ? formatter.formatDateTime(instant) : date && formatter.formatRelativeDay(date);
  }

  const { rows } = context;
  const project = getRow(rows, 'project', task.projectId);
  const rule = getRow(rows, 'recurrence', task.recurrenceId);
  const assignee =
    getRow(rows, 'user', task.assigneeId) ??
    project?.members.find(({ id }) => id === task.assigneeId);
  const dueText = formatDate(task.dueAt, task.dueDate);

  return {
    due: dueText
      ? {
          icon: 'calendar',
          variant: isOverdue(task, context) ? 'warning' : 'accent',
          label: t('tasks.due', { date: dueText }),
        }
      : buildChip('calendar', t('taskDetail.due'), null),
    plan: buildChip(
      'clock',
      t('taskDetail.plan'),
      formatDate(task.scheduledStart, task.plannedDate),
    ),
    estimate: buildChip(
      'watch',
      t('taskDetail.estimate'),
      task.estimateMin ? formatter.formatDuration(task.estimateMin) : null,
    ),
    project: {
      ...buildChip(undefined, t('taskFields.project'), project?.name),
      dotColor: project?.colour,
    },
    recurrence: buildChip('repeat', t('taskDetail.repeat'), rule && describeRecurrenceShort(rule)),
    assignee: buildChip(
      'user',
      t('taskDetail.assignee'),
      assignee?.displayName,
      t('taskDetail.assign'),
    ),
    priority: buildChip(
      'flag',
      t('taskFields.priority'),
      task.priority > 0 ? getPriorityLabel(task.priority) : null,
    ),
    tags: buildChip('tag', t('taskFields.tags'), task.tags.join(t('format.listSeparator'))),
    status: {
      ...buildChip('columns', t('taskFields.status'), t(`board.statuses.${task.status}`)),
      variant: task.status === 'todo' ? 'muted' : 'accent',
    },
  };
}
