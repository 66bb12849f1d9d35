import {
  deleteReminder,
  hasFollowUps,
  LIMITS,
  listQueuedGeofences,
  setFollowUpEnabled,
  toEpochMs,
  type Reminder,
  type Task,
} from '@nowlane/core';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { t, useFormatter, type Formatter } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';
import { LocationPermissionBanner } from '../locationReminders/LocationPermissionBanner';
import { useCommit } from '../undo/useCommit';
import { AddReminderOptions } from './AddReminderOptions';
import { NotificationPermissionBanner } from './NotificationPermissionBanner';
import { formatReminder } from './reminderLabels';

type ReminderSheetProps = {
  task: Task;
  reminders: readonly Reminder[];
  onAddLocation: () => void;
  onClose: () => void;
};

function formatStatus(
  reminder: Reminder,
  isQueued: boolean,
  { formatDateTime }: Formatter,
): string | undefined {
  const { type, sent, snoozedUntil, offsetMin, fireAt } = reminder;
  if (snoozedUntil && toEpochMs(snoozedUntil) > Date.now())
    return t('reminders.snoozedUntil', { time: formatDateTime(snoozedUntil) });
  if (type === 'location' && sent) return t('locationReminders.alreadySent');
  if (isQueued) return t('locationReminders.queued', { limit: LIMITS.activeLocationReminders });
  if (offsetMin === null) return undefined;
  return fireAt ? formatDateTime(fireAt) : t('reminders.needsDeadline');
}

export function ReminderSheet({
  task,
  reminders,
  onAddLocation,
  onClose,
}: ReminderSheetProps): ReactNode {
  const commit = useCommit();
  const formatter = useFormatter();
  const isFollowUpEnabled = useAccountQuery(({ rows }) => hasFollowUps(rows, task.id));
  const queuedIds = useAccountQuery(({ rows }) => listQueuedGeofences(rows).map(({ id }) => id));

  function renderReminder(reminder: Reminder): ReactNode {
    const label = formatReminder(reminder, task, formatter);
    return (
      <ListRow
        key={reminder.id}
        icon={reminder.type === 'location' ? 'map-pin' : 'bell'}
        title={label}
        subtitle={formatStatus(reminder, queuedIds.includes(reminder.id), formatter)}
        trailing={
          <IconButton
            variant="plain"
            icon="x"
            label={t('reminders.removeLabel', { label })}
            onPress={() =>
              commit((context) => deleteReminder(context, reminder.id), {
                message: t('reminders.removed'),
              })
            }
          />
        }
      />
    );
  }

  return (
    <Sheet visible title={t('reminders.title')} onClose={onClose}>
      {reminders.length > 0 && (
        <>
          <NotificationPermissionBanner />
          {reminders.some(({ type }) => type === 'location') && <LocationPermissionBanner />}
          <ListCard>
            {reminders.map(renderReminder)}
            {reminders.some(({ type }) => type === 'time') && (
              <SwitchRow
                icon="repeat"
                title={t('reminders.followUp')}
                subtitle={t('reminders.followUpDetail')}
                value={isFollowUpEnabled}
                onChange={(value) =>
                  commit((context) => setFollowUpEnabled(context, task.id, value))
                }
              />
            )}
          </ListCard>
          <SectionHeader title={t('reminders.addTitle')} />
        </>
      )}
      {reminders.length < LIMITS.remindersPerTask ? (
        <AddReminderOptions task={task} onAddLocation={onAddLocation} />
      ) : (
        <Banner message={t('reminders.limitReached', { count: LIMITS.remindersPerTask })} />
      )}
    </Sheet>
  );
}
