import {
  fromLocalDateTime,
  getTaskDurationMin,
  getTaskSpan,
  GRID_STEP_MIN,
  MINUTE_MS,
  toLocalDateTime,
  type LocalDate,
} from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { DateTimeSheet } from '../../components/DateTimeSheet';
import { DurationSheet } from '../../components/DurationSheet';
import { t, useFormatter } from '../../i18n';
import { useAccountQuery, useRow, useSettings } from '../../store/hooks';
import { useStartFocus } from '../focus/useStartFocus';
import { abbreviateTitle } from '../tasks/taskLabels';
import { useTaskCommands } from '../tasks/useTaskCommands';
import { useOpenTask } from '../tasks/useOpenTask';
import { useBlockActions } from './useBlockActions';

const STEP_MS = GRID_STEP_MIN * MINUTE_MS;

type BlockSheetsProps = {
  visible: boolean;
  taskId: string;
  /** The date that the picker proposes for a task without a time. */
  defaultDate: LocalDate;
  onClose: () => void;
};

/** The menu of a task on the calendar, with a picker in place of each drag. */
export function BlockSheets({
  visible,
  taskId,
  defaultDate,
  onClose,
}: BlockSheetsProps): ReactNode {
  const task = useRow('task', taskId);
  const settings = useSettings();
  const nextSlotMs = useAccountQuery(({ now }) => Math.ceil(now.getTime() / STEP_MS) * STEP_MS);
  const { formatDateTime, formatDuration, timeZone } = useFormatter();
  const { moveBlock, resizeBlock, removeBlock } = useBlockActions();
  const openTask = useOpenTask();
  const startFocus = useStartFocus();
  const { toggleCompletion } = useTaskCommands();
  const [picker, setPicker] = useState<'time' | 'length' | null>(null);
  if (!task) return null;

  const span = getTaskSpan(task, { settings, timeZone });
  const durationMin = getTaskDurationMin(task, { settings });
  const duration = formatDuration(durationMin);
  const timeLabel = t(span ? 'calendar.move' : 'calendar.pickTime');
  const start = span ? toLocalDateTime(span.startAt, timeZone) : { date: defaultDate, time: null };
  const defaultTime = toLocalDateTime(nextSlotMs, timeZone).time;
  const actions: SheetAction[] = [
    { icon: 'file-text', label: t('calendar.openTask'), onPress: () => openTask(taskId) },
    { icon: 'clock', label: timeLabel, onPress: () => setPicker('time') },
    { icon: 'watch', label: t('calendar.changeLength'), onPress: () => setPicker('length') },
    { icon: 'play', label: t('focus.actions.start'), onPress: () => startFocus({ taskId }) },
    { icon: 'check', label: t('tasks.complete'), onPress: () => toggleCompletion(taskId) },
  ];
  if (task.scheduledStart) {
    actions.push({
      icon: 'corner-left-down',
      label: t('calendar.unschedule'),
      onPress: () => removeBlock(taskId),
    });
  }

  return (
    <>
      <ActionSheet
        visible={visible}
        title={abbreviateTitle(task.title)}
        subtitle={span ? `${formatDateTime(span.startAt)} · ${duration}` : duration}
        actions={actions}
        onClose={onClose}
      />
      <DateTimeSheet
        timeRequired
        visible={picker === 'time'}
        title={timeLabel}
        value={start}
        defaultTime={defaultTime}
        onChange={({ date, time }) =>
          moveBlock(taskId, fromLocalDateTime(date, time ?? defaultTime, timeZone))
        }
        onClose={() => setPicker(null)}
      />
      <DurationSheet
        visible={picker === 'length'}
        title={t('calendar.changeLength')}
        value={durationMin}
        onChange={(value) => resizeBlock(taskId, value)}
        onClose={() => setPicker(null)}
      />
    </>
  );
}
