import { buildDelete, type Notification } from '@nowlane/core';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { t } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';
import { useOpenTask } from '../tasks/useOpenTask';
import { useCommit } from '../undo/useCommit';
import { describeInboxEntry } from './alertContent';
import { ReminderListRow } from './ReminderListRow';

type InboxRowProps = {
  entry: Notification;
  isNew: boolean;
  onOpenConflict: (entryId: string) => void;
};

export function InboxRow({ entry, isNew, onOpenConflict }: InboxRowProps): ReactNode {
  const commit = useCommit();
  const openTask = useOpenTask();
  const detail = useAccountQuery(({ rows }) => describeInboxEntry(rows, entry));
  const { id, kind, title, taskId } = entry;

  function openEntry(): void {
    if (kind === 'notesConflict') onOpenConflict(id);
    else if (taskId) openTask(taskId);
  }

  return (
    <ReminderListRow
      icon={kind === 'notesConflict' ? 'file-text' : 'user-check'}
      title={title}
      detail={isNew ? t('reminders.newEntry', { detail }) : detail}
      detailColor={isNew ? 'accent' : undefined}
      onPress={openEntry}
      trailing={
        <IconButton
          variant="plain"
          icon="x"
          label={t('reminders.removeEntry', { title })}
          onPress={() =>
            commit(() => [buildDelete('notification', id)], {
              message: t('reminders.entryRemoved'),
            })
          }
        />
      }
    />
  );
}
