import {
  fromLocalDateTime,
  getDefaultEndAt,
  getElapsedSec,
  stopSession,
  toInstant,
  toLocalDateTime,
  type FocusSession,
  type InstantInput,
  type Task,
} from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { DateTimeSheet, type DateTimeValue } from '../../components/DateTimeSheet';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useSnackbar } from '../../components/SnackbarProvider';
import { t, useFormatter } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';
import { useCommit } from '../undo/useCommit';
import { ControlRow } from './ControlRow';
import { FocusLayout } from './FocusLayout';

type ForgottenViewProps = { session: FocusSession; task: Task | undefined };

/** Asks for the real end of a work session that was left running. */
export function ForgottenView({ session, task }: ForgottenViewProps): ReactNode {
  const commit = useCommit();
  const { showSnackbar } = useSnackbar();
  const { timeZone, formatDateTime, formatLongDuration } = useFormatter();
  const now = useAccountQuery((context) => toInstant(context.now));
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const plannedEndAt = getDefaultEndAt(session, Date.now());

  function stopTimerAt(endedAt: InstantInput): void {
    const duration = formatLongDuration(getElapsedSec(session, endedAt) / 60);
    commit((context) => stopSession(context, endedAt), {
      message: t('focus.stopped', { duration }),
    });
  }

  function submitEndTime({ date, time }: DateTimeValue): void {
    const endedAt = time && fromLocalDateTime(date, time, timeZone);
    if (endedAt && endedAt > session.startedAt && endedAt <= now) return stopTimerAt(endedAt);
    showSnackbar({
      message: t('focus.forgotten.outOfRange', {
        start: formatDateTime(session.startedAt),
        end: formatDateTime(now),
      }),
    });
  }

  return (
    <FocusLayout
      overline={t('focus.title')}
      footer={
        <>
          <ControlRow
            controls={[
              {
                label: t('focus.forgotten.pick'),
                icon: 'clock',
                onPress: () => setIsPickerVisible(true),
              },
              { label: t('focus.forgotten.now'), onPress: () => stopTimerAt(Date.now()) },
            ]}
          />
          <Button
            label={t('focus.forgotten.planned', {
              duration: formatLongDuration(session.plannedSec / 60),
            })}
            onPress={() => stopTimerAt(plannedEndAt)}
          />
        </>
      }
    >
      <EmptyState
        illustration="bell"
        title={t('focus.forgotten.title')}
        message={t('focus.forgotten.message')}
      >
        <ListCard>
          <ListRow
            icon="clock"
            title={task?.title ?? t('focus.title')}
            subtitle={t('focus.forgotten.started', { time: formatDateTime(session.startedAt) })}
            value={formatLongDuration(getElapsedSec(session, now) / 60)}
          />
        </ListCard>
      </EmptyState>
      <DateTimeSheet
        timeRequired
        visible={isPickerVisible}
        title={t('focus.forgotten.title')}
        presets={[]}
        minDate={toLocalDateTime(session.startedAt, timeZone).date}
        maxDate={toLocalDateTime(now, timeZone).date}
        value={toLocalDateTime(plannedEndAt, timeZone)}
        onChange={submitEndTime}
        onClose={() => setIsPickerVisible(false)}
      />
    </FocusLayout>
  );
}
