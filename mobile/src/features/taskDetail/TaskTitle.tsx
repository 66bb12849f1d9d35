import { LIMITS, updateTask, type Task } from '@nowlane/core';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Checkbox } from '../../components/Checkbox';
import { GrowingTextInput } from '../../components/GrowingTextInput';
import { Text } from '../../components/Text';
import type { TextInputHandle } from '../../components/TextInput';
import { t } from '../../i18n';
import { MAX_HEADING_FONT_SCALE, SPACING, TYPOGRAPHY, useTheme } from '../../theme';
import { PRIORITY_STYLES } from '../tasks/priorityStyles';
import { useTaskCommands } from '../tasks/useTaskCommands';
import { useCommit } from '../undo/useCommit';
import { useAutosavedTitle } from './useAutosavedTitle';

const LINE_HEIGHT = 28;

function getTitleWarning(text: string): string | null {
  const { length } = text.trim();
  if (length === 0) return t('taskDetail.titleRequired');
  return length > LIMITS.titleLength
    ? t('taskDetail.titleOverflow', { count: LIMITS.titleLength })
    : null;
}

export function TaskTitle({ task }: { task: Task }): ReactNode {
  const { colors } = useTheme();
  const commit = useCommit();
  const { toggleCompletion } = useTaskCommands();
  const inputRef = useRef<TextInputHandle>(null);
  const { text, changeText, finishEditing } = useAutosavedTitle(task.title, (title) =>
    commit((context) => updateTask(context, task.id, { title })),
  );
  const isDone = task.status === 'done';
  const warning = getTitleWarning(text);

  return (
    <View style={styles.row}>
      <View style={styles.checkbox}>
        <Checkbox
          label={t('tasks.completeTask', { title: task.title })}
          checked={isDone}
          size={LINE_HEIGHT}
          color={PRIORITY_STYLES[task.priority]?.color}
          onChange={() => toggleCompletion(task.id)}
        />
      </View>
      <View style={styles.field}>
        <GrowingTextInput
          ref={inputRef}
          aria-label={t('taskDetail.title')}
          placeholder={t('taskDetail.title')}
          enterKeyHint="done"
          scrollEnabled={false}
          maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
          value={text}
          onChangeText={changeText}
          onBlur={finishEditing}
          onSubmit={() => inputRef.current?.blur()}
          style={[styles.input, isDone && [styles.doneInput, { color: colors.textSecondary }]]}
        />
        {warning ? (
          <Text role="alert" variant="caption" color="warning">
            {warning}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, marginBottom: 2 },
  checkbox: { paddingTop: SPACING.sm, zIndex: 1 },
  field: { flex: 1 },
  input: {
    ...TYPOGRAPHY.heading,
    fontSize: 22,
    lineHeight: LINE_HEIGHT,
    paddingHorizontal: 0,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  doneInput: { textDecorationLine: 'line-through' },
});
