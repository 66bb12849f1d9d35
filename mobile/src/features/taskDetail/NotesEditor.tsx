import { LIMITS } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { GrowingTextInput } from '../../components/GrowingTextInput';
import { t, useFormatter } from '../../i18n';
import { SPACING } from '../../theme';
import { useVisibleEditor } from './DetailScrollView';

type NotesEditorProps = {
  text: string;
  autoFocus: boolean;
  /** The stored notes have changed since editing began. */
  hasConflict: boolean;
  onChangeText: (text: string) => void;
  onSave: () => void;
  onCancel: () => void;
};

export function NotesEditor({
  text,
  autoFocus,
  hasConflict,
  onChangeText,
  onSave,
  onCancel,
}: NotesEditorProps): ReactNode {
  const { locale } = useFormatter();
  const { editorRef, ...focusHandlers } = useVisibleEditor();
  const excessLength = text.length - LIMITS.notesLength;

  return (
    <View ref={editorRef} collapsable={false} style={styles.editor}>
      <Card variant="accent" padded={false}>
        <GrowingTextInput
          {...focusHandlers}
          aria-label={t('taskDetail.notes.title')}
          placeholder={t('taskDetail.notes.add')}
          autoFocus={autoFocus}
          value={text}
          onChangeText={onChangeText}
          style={styles.input}
        />
      </Card>
      {excessLength > 0 && (
        <Banner
          tone="danger"
          message={t('taskDetail.notes.tooLong', {
            limit: LIMITS.notesLength.toLocaleString(locale),
            count: excessLength,
          })}
        />
      )}
      {hasConflict && (
        <Banner
          tone="warning"
          message={t('taskDetail.notes.changedElsewhere')}
          detail={t('taskDetail.notes.changedElsewhereDetail')}
        />
      )}
      <View style={styles.buttons}>
        <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
        <Button
          label={t('common.save')}
          disabled={excessLength > 0}
          onPress={onSave}
          style={styles.saveButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SPACING.sm },
  // The maximum height keeps the text and its buttons above the keyboard.
  input: {
    minHeight: 100,
    maxHeight: 220,
    lineHeight: 23,
    padding: SPACING.lg,
    paddingTop: SPACING.lg,
  },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.sm },
  saveButton: { minWidth: 96 },
});
