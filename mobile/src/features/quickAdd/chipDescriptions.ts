import {
  countDaysBetween,
  getTargetProject,
  type AccountContext,
  type DraftField,
  type DraftValues,
  type LocalDate,
} from '@nowlane/core';
import type { IconName } from '../../components/Icon';
import { t, type Formatter } from '../../i18n';
import { formatReminderOffset } from '../reminders/reminderLabels';
import { describeRecurrenceShort } from '../taskFields/describeRecurrence';
import { getPriorityLabel } from '../taskFields/priority';

export type ChipDescription = {
  field: DraftField;
  label: string;
  icon: IconName;
  /** Replaces the icon on a full-size chip. */
  dotColor?: string;
  isIncomplete?: boolean;
};

function formatDueDate(date: LocalDate, formatter: Formatter): string {
  const isAdjacent = Math.abs(countDaysBetween(formatter.today, date)) <= 1;
  return isAdjacent ? formatter.formatRelativeDay(date) : formatter.formatShortDate(date);
}

export function formatPlannedDate(date: LocalDate, { today, formatShortDate }: Formatter): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) return t('quickAdd.plannedToday');
  if (dayOffset === 1) return t('quickAdd.plannedTomorrow');
  return t('quickAdd.plannedDate', { date: formatShortDate(date) });
}

function describeReminder(
  { reminderOffsetMin, dueDate, dueTime }: DraftValues,
  formatter: Formatter,
): ChipDescription {
  const field = 'reminderOffsetMin';
  if (typeof reminderOffsetMin !== 'number')
    return { field, icon: 'bell-off', label: t('quickAdd.noReminder') };
  if (!dueDate)
    return { field, icon: 'bell', label: t('quickAdd.reminderWithoutTime'), isIncomplete: true };
  return {
    field,
    icon: 'bell',
    label: formatReminderOffset(reminderOffsetMin, !dueTime, formatter),
  };
}

/** Returns one description per value that is set, in display order. */
export function describeChips(
  context: AccountContext,
  values: DraftValues,
  formatter: Formatter,
): ChipDescription[] {
  const {
    plannedDate,
    scheduledStart,
    dueDate,
    dueTime,
    recurrence,
    priority,
    estimateMin,
    status,
  } = values;
  const project = getTargetProject(context, values.projectId);
  const assignee = project?.members.find(({ id }) => id === values.assigneeId);
  const chips: ChipDescription[] = [];

  function addChip(field: DraftField, icon: IconName, label: string, dotColor?: string): void {
    chips.push({ field, icon, label, dotColor });
  }

  if (scheduledStart) addChip('scheduledStart', 'clock', formatter.formatDateTime(scheduledStart));
  else if (plannedDate) addChip('plannedDate', 'sun', formatPlannedDate(plannedDate, formatter));
  if (dueDate) addChip('dueDate', 'calendar', formatDueDate(dueDate, formatter));
  if (dueTime) addChip('dueTime', 'clock', formatter.formatTime(dueTime));
  if (recurrence) addChip('recurrence', 'repeat', describeRecurrenceShort(recurrence));
  if (values.isHabit) addChip('isHabit', 'zap', t('quickAdd.habit'));
  if (project && values.projectId) addChip('projectId', 'hash', project.name, project.colour);
  if (priority) addChip('priority', 'flag', getPriorityLabel(priority));
  if (estimateMin) addChip('estimateMin', 'watch', formatter.formatDuration(estimateMin));
  if (values.reminderOffsetMin !== null) chips.push(describeReminder(values, formatter));
  if (assignee) addChip('assigneeId', 'user', assignee.displayName);
  for (const tag of values.tags) addChip('tags', 'tag', tag);
  if (status !== 'todo') addChip('status', 'columns', t(`board.statuses.${status}`));
  return chips;
}
