import { addSubtask, LIMITS, runForEach, splitPastedText } from '@nowlane/core';
import { useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHECKBOX_SIZE } from '../../components/CheckboxIndicator';
import { GrowingTextInput } from '../../components/GrowingTextInput';
import { Icon } from '../../components/Icon';
import { InlineButton } from '../../components/InlineButton';
import { Text } from '../../components/Text';
import type { TextInputHandle } from '../../components/TextInput';
import { t } from '../../i18n';
import { useDeviceValue } from '../../store/hooks';
import { FONT_WEIGHTS, ROW_PADDING, SPACING, useTheme } from '../../theme';
import { useCommit } from '../undo/useCommit';
import { useVisibleEditor } from './DetailScrollView';
import { defineSubtaskDraft } from './drafts';
import { subtaskStyles } from './subtaskStyles';

type AddSubtaskFieldProps = {
  taskId: string;
  subtaskCount: number;
  inputRef: RefObject<TextInputHandle | null>;
};

function getLimitError(titles: readonly string[], subtaskCount: number): string | null {
  if (titles.some(({ length }) => length > LIMITS.titleLength))
    return t('taskDetail.subtasks.tooLong', { count: LIMITS.titleLength });
  if (subtaskCount + titles.length > LIMITS.subtasksPerTask)
    return t('taskDetail.subtasks.tooMany', { count: LIMITS.subtasksPerTask });
  return null;
}

/** Enter adds the text and keeps the focus for the next subtask. A pasted list adds one per line. */
export function AddSubtaskField({
  taskId,
  subtaskCount,
  inputRef,
}: AddSubtaskFieldProps): ReactNode {
  const { colors } = useTheme();
  const commit = useCommit();
  const editor = useVisibleEditor();
  const [text, setText] = useDeviceValue(defineSubtaskDraft(taskId));
  const [isFocused, setIsFocused] = useState(false);
  const titles = splitPastedText(text)
    .flatMap((line) => [line, ...line.subtasks])
    .map((line) => line.text);
  const error = getLimitError(titles, subtaskCount);

  function addSubtasks(): void {
    if (titles.length === 0) return inputRef.current?.blur();
    inputRef.current?.focus();
    if (error) return;
    const result = commit((context) =>
      runForEach(context, titles, (current, title) => addSubtask(current, taskId, title)),
    );
    if (result) setText('');
  }

  return (
    <View ref={editor.editorRef} collapsable={false}>
      <View style={styles.row}>
        <Icon name="plus" color="accent" style={styles.icon} />
        <GrowingTextInput
          ref={inputRef}
          aria-label={t('taskDetail.subtasks.add')}
          placeholder={t('taskDetail.subtasks.add')}
          placeholderTextColor={isFocused ? colors.textSecondary : colors.accent}
          enterKeyHint="next"
          scrollEnabled={false}
          value={text}
          onChangeText={setText}
          onSubmit={addSubtasks}
          onFocus={() => {
            setIsFocused(true);
            editor.onFocus();
          }}
          onBlur={() => {
            setIsFocused(false);
            editor.onBlur();
          }}
          style={[
            subtaskStyles.text,
            subtaskStyles.input,
            styles.input,
            !isFocused && !text && FONT_WEIGHTS.semibold,
          ]}
        />
        {titles.length > 0 && (
          <InlineButton
            label={t('common.add')}
            aria-label={t('taskDetail.subtasks.addButton')}
            onPress={addSubtasks}
            style={styles.addButton}
          />
        )}
      </View>
      {error ? (
        <Text role="alert" variant="caption" color="danger" style={styles.error}>
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const TEXT_INSET = ROW_PADDING + CHECKBOX_SIZE + SPACING.md;

// The input extends under the icon, so that the whole row focuses it.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  icon: { position: 'absolute', left: ROW_PADDING + 2, pointerEvents: 'none' },
  input: { paddingLeft: TEXT_INSET },
  addButton: { marginLeft: 0, marginRight: SPACING.sm },
  error: { paddingLeft: TEXT_INSET, paddingRight: ROW_PADDING, paddingBottom: SPACING.md },
});
