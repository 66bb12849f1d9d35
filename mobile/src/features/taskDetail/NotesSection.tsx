import { setNotes, type Task } from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { useSnackbar } from '../../components/SnackbarProvider';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import { useDeviceValue } from '../../store/hooks';
import { SPACING } from '../../theme';
import { useCommit } from '../undo/useCommit';
import { defineNotesDraft, type NotesDraft } from './drafts';
import { NotesEditor } from './NotesEditor';
import { NotesText } from './NotesText';

export function NotesSection({ task }: { task: Task }): ReactNode {
  const commit = useCommit();
  const { showSnackbar } = useSnackbar();
  const [storedDraft, setStoredDraft] = useDeviceValue(defineNotesDraft(task.id));
  // A draft is stored from the first keystroke, so an untouched editor does not reopen later.
  const [initialDraft, setInitialDraft] = useState<NotesDraft | null>(null);
  const draft = storedDraft ?? initialDraft;

  function openEditor(): void {
    setInitialDraft({ text: task.notes, baseText: task.notes });
  }

  function closeEditor(): void {
    setInitialDraft(null);
    setStoredDraft(null);
  }

  function saveDraft({ text, baseText }: NotesDraft): void {
    const isUnchanged = text === baseText || text === task.notes;
    if (isUnchanged || commit((context) => setNotes(context, task.id, text, baseText)))
      closeEditor();
  }

  function discardDraft(discardedDraft: NotesDraft): void {
    closeEditor();
    if (discardedDraft.text === discardedDraft.baseText) return;
    showSnackbar({
      message: t('taskDetail.notes.discarded'),
      actionLabel: t('common.undo'),
      onAction: () => setStoredDraft(discardedDraft),
    });
  }

  return (
    <View>
      <SectionHeader
        title={t('taskDetail.notes.title')}
        actionLabel={draft ? undefined : t('common.edit')}
        onAction={openEditor}
      />
      {draft ? (
        <NotesEditor
          text={draft.text}
          autoFocus={initialDraft !== null}
          hasConflict={draft.baseText !== task.notes}
          onChangeText={(text) => setStoredDraft({ ...draft, text })}
          onSave={() => saveDraft(draft)}
          onCancel={() => discardDraft(draft)}
        />
      ) : (
        <Card padded={task.notes !== ''}>
          {task.notes ? (
            <NotesText notes={task.notes} />
          ) : (
            <Touchable feedback="highlight" onPress={openEditor} style={styles.placeholder}>
              <Text color="textSecondary">{t('taskDetail.notes.add')}</Text>
            </Touchable>
          )}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ placeholder: { padding: SPACING.lg } });
