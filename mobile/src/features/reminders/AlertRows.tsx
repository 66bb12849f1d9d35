import { completeAlertTask, type Alert } from '@nowlane/core';
import type { ReactNode } from 'react';
import { Checkbox } from '../../components/Checkbox';
import { IconButton } from '../../components/IconButton';
import { t, useFormatter } from '../../i18n';
import { useRow } from '../../store/hooks';
import { abbreviateTitle } from '../tasks/taskLabels';
import { useOpenTask } from '../tasks/useOpenTask';
import { useCommit } from '../undo/useCommit';
import { formatPlaceTrigger } from './reminderLabels';
import { ReminderListRow } from './ReminderListRow';

type MissedAlertRowProps = { alert: Alert; onSnooze: (alert: Alert) => void };

export function MissedAlertRow({ alert, onSnooze }: MissedAlertRowProps): ReactNode {
  const commit = useCommit();
  const openTask = useOpenTask();
  const { formatDateTime } = useFormatter();
  const task = useRow('task', alert.taskId ?? null);
  if (!task) return null;

  const { id, title } = task;
  return (
    <ReminderListRow
      title={title}
      detail={formatDateTime(alert.fireAt)}
      detailColor="warning"
      onPress={() => openTask(id)}
      leading={
        <Checkbox
          label={t('tasks.completeTask', { title })}
          checked={false}
          onChange={() =>
            commit((context) => completeAlertTask(context, alert), {
              message: t('tasks.completed', { title: abbreviateTitle(title) }),
            })
          }
        />
      }
      trailing={
        <IconButton
          variant="plain"
          icon="clock"
          label={t('reminders.snoozeLabel', { title })}
          onPress={() => onSnooze(alert)}
        />
      }
    />
  );
}

export function UpcomingAlertRow({ alert }: { alert: Alert }): ReactNode {
  const openTask = useOpenTask();
  const time = useFormatter().formatDateTime(alert.fireAt);
  const task = useRow('task', alert.taskId ?? null);
  if (!task) return null;

  const isBlock = alert.kind === 'blockStart';
  return (
    <ReminderListRow
      icon={isBlock ? 'calendar' : 'bell'}
      title={task.title}
      detail={isBlock ? t('reminders.blockStartsAt', { time }) : time}
      onPress={() => openTask(task.id)}
    />
  );
}

export function PlaceReminderRow({ reminderId }: { reminderId: string }): ReactNode {
  const openTask = useOpenTask();
  const reminder = useRow('reminder', reminderId);
  const task = useRow('task', reminder?.taskId ?? null);
  if (!reminder || !task) return null;

  return (
    <ReminderListRow
      icon="map-pin"
      title={task.title}
      detail={formatPlaceTrigger(reminder)}
      onPress={() => openTask(task.id)}
    />
  );
}
