import {
  DEFAULT_SNOOZE_MIN,
  MINUTE_MS,
  MINUTES_PER_DAY,
  snoozeAlert,
  toEpochMs,
  type Alert,
} from '@nowlane/core';
import type { ReactNode } from 'react';
import { Sheet } from '../../components/Sheet';
import { SheetRow } from '../../components/SheetRow';
import { t, useFormatter } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';
import { useCommit } from '../undo/useCommit';
import { formatReminderDuration } from './reminderLabels';

const DURATIONS_MIN = [DEFAULT_SNOOZE_MIN, 30, 60, 180, MINUTES_PER_DAY];

export function SnoozeSheet({ alert, onClose }: { alert: Alert; onClose: () => void }): ReactNode {
  const commit = useCommit();
  const formatter = useFormatter();
  const nowMs = useAccountQuery(({ now }) => toEpochMs(now));

  return (
    <Sheet visible title={t('reminders.snoozeTitle')} onClose={onClose}>
      {DURATIONS_MIN.map((durationMin) => {
        const time = formatter.formatDateTime(nowMs + durationMin * MINUTE_MS);
        return (
          <SheetRow
            key={durationMin}
            icon="clock"
            title={formatReminderDuration(durationMin, formatter)}
            value={time}
            onPress={() => {
              onClose();
              commit((context) => snoozeAlert(context, alert, durationMin), {
                message: t('reminders.snoozedUntil', { time }),
              });
            }}
          />
        );
      })}
    </Sheet>
  );
}
