import { deleteSubtask, LIMITS, renameSubtask, type Subtask } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GrowingTextInput } from '../../components/GrowingTextInput';
import { IconButton } from '../../components/IconButton';
import { t } from '../../i18n';
import { quoteTitle } from '../tasks/taskLabels';
import { useCommit } from '../undo/useCommit';
import { useVisibleEditor } from './DetailScrollView';
import { subtaskStyles } from './subtaskStyles';
import { useAutosavedTitle } from './useAutosavedTitle';

type SubtaskEditorProps = { subtask: Subtask; onClose: () => void };

/** Stays open on blur, because its buttons take the focus before they receive their press. */
export function SubtaskEditor({ subtask: { id, title }, onClose }: SubtaskEditorProps): ReactNode {
  const commit = useCommit();
  const { editorRef, onFocus, onBlur } = useVisibleEditor();
  const { text, changeText, finishEditing } = useAutosavedTitle(title, (nextTitle) =>
    commit((context) => renameSubtask(context, id, nextTitle)),
  );

  function removeSubtask(): void {
    onClose();
    commit((context) => deleteSubtask(context, id), {
      message: t('tasks.deleted', { subject: quoteTitle(title) }),
    });
  }

  return (
    <View ref={editorRef} collapsable={false} style={styles.editor}>
      <GrowingTextInput
        autoFocus
        aria-label={t('taskDetail.subtasks.name')}
        enterKeyHint="done"
        scrollEnabled={false}
        maxLength={LIMITS.titleLength}
        value={text}
        onChangeText={changeText}
        onFocus={onFocus}
        onBlur={() => {
          onBlur();
          finishEditing();
        }}
        onSubmit={onClose}
        style={[subtaskStyles.text, subtaskStyles.input]}
      />
      <IconButton
        variant="plain"
        icon="trash-2"
        iconSize={18}
        color="danger"
        label={t('taskDetail.subtasks.delete', { title })}
        onPress={removeSubtask}
      />
      <IconButton
        variant="plain"
        icon="check"
        color="accent"
        label={t('taskDetail.subtasks.finishRenaming')}
        onPress={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, flexDirection: 'row', alignItems: 'center' },
});
