import { buildDelete, getVisibleTask, LIMITS, setNotes } from '@nowlane/core';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { useAccountQuery, useRow } from '../../store/hooks';
import { useCommit } from '../undo/useCommit';

type NotesConflictSheetProps = { entryId: string; onClose: () => void };

function NotesVersion({ title, notes }: { title: string; notes: string }): ReactNode {
  return (
    <>
      <SectionHeader title={title} />
      <Card variant="raised">
        <Text selectable>{notes}</Text>
      </Card>
    </>
  );
}

/** Shows the text that lost a merge beside the current notes, and restores it. */
export function NotesConflictSheet({ entryId, onClose }: NotesConflictSheetProps): ReactNode {
  const commit = useCommit();
  const entry = useRow('notification', entryId);
  const task = useAccountQuery(({ rows }) => getVisibleTask(rows, entry?.taskId ?? null));
  if (!entry) return null;

  const combinedNotes = task?.notes ? `${task.notes}\n\n${entry.body}` : null;

  function saveNotes(taskId: string, notes: string): void {
    onClose();
    commit(
      (context) => [...setNotes(context, taskId, notes), buildDelete('notification', entryId)],
      { message: t('reminders.conflict.restored') },
    );
  }

  return (
    <Sheet
      visible
      title={entry.title}
      subtitle={t('reminders.conflict.explanation')}
      onClose={onClose}
      footer={
        task ? (
          <>
            {combinedNotes !== null && combinedNotes.length <= LIMITS.notesLength && (
              <Button
                label={t('reminders.conflict.keepBoth')}
                onPress={() => saveNotes(task.id, combinedNotes)}
              />
            )}
            <Button
              variant="secondary"
              label={t('reminders.conflict.restore')}
              onPress={() => saveNotes(task.id, entry.body)}
            />
          </>
        ) : (
          <Banner message={t('reminders.conflict.taskGone')} />
        )
      }
    >
      <NotesVersion title={t('reminders.conflict.ownVersion')} notes={entry.body} />
      {task?.notes ? (
        <NotesVersion title={t('reminders.conflict.currentVersion')} notes={task.notes} />
      ) : null}
    </Sheet>
  );
}
