import { fromLocalDateTime, toLocalDateTime, type DraftField } from '@nowlane/core';
import type { ReactNode } from 'react';
import { DateSheet } from '../../components/DateSheet';
import { DateTimeSheet } from '../../components/DateTimeSheet';
import { DurationSheet } from '../../components/DurationSheet';
import { TimeSheet } from '../../components/TimeSheet';
import { t, useFormatter } from '../../i18n';
import { useSettings } from '../../store/hooks';
import { AssigneeSheet } from '../taskFields/AssigneeSheet';
import { PrioritySheet } from '../taskFields/PrioritySheet';
import { ProjectSheet } from '../taskFields/ProjectSheet';
import { RecurrenceSheet } from '../taskFields/RecurrenceSheet';
import { StatusSheet } from '../taskFields/StatusSheet';
import { TagSheet } from '../taskFields/TagSheet';
import { DraftReminderPicker, type DraftPickerProps } from './DraftReminderPicker';

const NO_RECURRENCE = { recurrence: null, isHabit: false };

/** The open sheet that edits `field`. */
export function DraftPicker({
  field,
  ...props
}: DraftPickerProps & { field: DraftField }): ReactNode {
  const { values, onPick, onClose } = props;
  const { timeZone } = useFormatter();
  const { defaultProjectId } = useSettings();
  const projectId = values.projectId ?? defaultProjectId;
  const deadline = values.dueDate ? { date: values.dueDate, time: values.dueTime } : null;
  const sheetProps = { visible: true, onClose };

  switch (field) {
    case 'dueDate':
      return (
        <DateTimeSheet
          {...sheetProps}
          title={t('quickAdd.picker.dueDate')}
          value={deadline}
          onChange={({ date, time }) => onPick({ dueDate: date, dueTime: time })}
          onClear={() => onPick({ ...NO_RECURRENCE, dueDate: null, dueTime: null })}
        />
      );
    case 'dueTime':
      return (
        <TimeSheet
          {...sheetProps}
          title={t('quickAdd.picker.dueTime')}
          value={values.dueTime}
          onChange={(dueTime) => onPick({ dueTime })}
          onClear={() => onPick({ dueTime: null })}
        />
      );
    case 'plannedDate':
      return (
        <DateSheet
          {...sheetProps}
          title={t('quickAdd.picker.plannedDate')}
          value={values.plannedDate}
          onChange={(plannedDate) => onPick({ plannedDate })}
        />
      );
    case 'scheduledStart':
      return (
        <DateTimeSheet
          {...sheetProps}
          title={t('quickAdd.picker.scheduledStart')}
          timeRequired
          value={values.scheduledStart ? toLocalDateTime(values.scheduledStart, timeZone) : null}
          onChange={({ date, time }) =>
            onPick({ scheduledStart: time && fromLocalDateTime(date, time, timeZone) })
          }
        />
      );
    case 'recurrence':
    case 'isHabit':
      return (
        <RecurrenceSheet
          {...sheetProps}
          value={values.recurrence}
          deadline={deadline}
          onChange={(recurrence) => onPick({ recurrence, dueDate: null, dueTime: recurrence.time })}
          onClear={() => onPick({ ...NO_RECURRENCE, dueDate: values.dueDate })}
        />
      );
    case 'estimateMin':
      return (
        <DurationSheet
          {...sheetProps}
          title={t('quickAdd.picker.estimateMin')}
          value={values.estimateMin}
          onChange={(estimateMin) => onPick({ estimateMin })}
          onClear={() => onPick({ estimateMin: null })}
        />
      );
    case 'reminderOffsetMin':
      return <DraftReminderPicker {...props} />;
    case 'projectId':
      return (
        <ProjectSheet
          {...sheetProps}
          value={projectId}
          onChange={(id) => onPick({ projectId: id })}
        />
      );
    case 'assigneeId':
      return (
        <AssigneeSheet
          {...sheetProps}
          projectId={projectId}
          value={values.assigneeId}
          onChange={(assigneeId) => onPick({ assigneeId })}
        />
      );
    case 'priority':
      return (
        <PrioritySheet
          {...sheetProps}
          value={values.priority}
          onChange={(priority) => onPick({ priority })}
        />
      );
    case 'tags':
      return <TagSheet {...sheetProps} value={values.tags} onChange={(tags) => onPick({ tags })} />;
    case 'status':
      return (
        <StatusSheet
          {...sheetProps}
          value={values.status}
          onChange={(status) => onPick({ status })}
        />
      );
  }
}
