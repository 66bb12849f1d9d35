import { restoreTask } from '@nowlane/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { useDeviceValue, useRow } from '../../store/hooks';
import { useCommit } from '../undo/useCommit';
import { defineNotesDraft } from './drafts';

/** A task that is deleted, is in a deleted project, or is not on this device. */
export function UnavailableTask({ taskId }: { taskId: string }): ReactNode {
  const commit = useCommit();
  const task = useRow('task', taskId);
  const project = useRow('project', task?.projectId ?? null);
  const [draft] = useDeviceValue(defineNotesDraft(taskId));

  const unsavedNotes = draft && draft.text !== draft.baseText && (
    <View>
      <SectionHeader title={t('taskDetail.notes.unsaved')} />
      <Card>
        <Text selectable>{draft.text}</Text>
      </Card>
    </View>
  );

  if (!task || !project) {
    return (
      <EmptyState
        illustration="search"
        title={t('taskDetail.missingTitle')}
        message={t('taskDetail.missingMessage')}
      >
        {unsavedNotes}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      illustration="trash"
      title={t('taskDetail.deletedTitle')}
      message={
        project.deleted
          ? t('taskDetail.projectDeletedMessage', { project: project.name })
          : task.title
      }
      actionLabel={project.deleted ? undefined : t('taskDetail.restore')}
      actionIcon="rotate-ccw"
      onAction={() =>
        commit((context) => restoreTask(context, taskId), { message: t('taskDetail.restored') })
      }
    >
      {unsavedNotes}
    </EmptyState>
  );
}
