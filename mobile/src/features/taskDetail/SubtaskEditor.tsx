import { deleteSubtask, LIMITS, renameSubtask, type Subtask } from '@nowlane/core';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type BlurEvent } from 'react-native';
import { GrowingTextInput } from '../../components/GrowingTextInput';
import { IconButton } from '../../components/IconButton';
import { t } from '../../i18n';
import { quoteTitle } from '../tasks/taskLabels';
import { useCommit } from '../undo/useCommit';
import { useVisibleEditor } from './DetailScrollView';
import { subtaskStyles } from './subtaskStyles';
import { useAutosavedTitle } from './useAutosavedTitle';

type SubtaskEditorProps = { subtask: Subtask; onClose: () => void };

/** In the browser, a button takes the focus from the input before it receives its press. */
function isFocusKeptInside(event: BlurEvent): boolean {
  const container: unknown = event.currentTarget;
  if (Platform.OS !== 'web' || !(container instanceof Node)) return false;
  return (
    'relatedTarget' in event &&
    event.relatedTarget instanceof Node &&
    container.contains(event.relatedTarget)
  );
}

/** Renames or deletes a subtask. It closes, which saves the title, when the focus leaves it. */
export function SubtaskEditor({ subtask: { id, title }, onClose }: SubtaskEditorProps): ReactNode {
  const commit = useCommit();
  const { editorRef, ...focusHandlers } = useVisibleEditor();
  const { text, changeText } = useAutosavedTitle(title, (nextTitle) =>
    commit((context) => renameSubtask(context, id, nextTitle)),
  );

  function closeOnFocusLoss(event: BlurEvent): void {
    if (!isFocusKeptInside(event)) onClose();
  }

  function removeSubtask(): void {
    onClose();
    commit((context) => deleteSubtask(context, id), {
      message: t('tasks.deleted', { subject: quoteTitle(title) }),
    });
  }

  return (
    <View ref={editorRef} collapsable={false} onBlur={closeOnFocusLoss} style={styles.editor}>
      <GrowingTextInput
        {...focusHandlers}
        autoFocus
        aria-label={t('taskDetail.subtasks.name')}
        enterKeyHint="done"
        scrollEnabled={false}
        maxLength={LIMITS.titleLength}
        value={text}
        onChangeText={changeText}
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
