import { getSearchExcerpt, splitMatchSegments, type SearchExcerpt, type Task } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Checkbox } from '../../components/Checkbox';
import { CHECKBOX_SIZE } from '../../components/CheckboxIndicator';
import { Icon, type IconName } from '../../components/Icon';
import { SegmentedText } from '../../components/SegmentedText';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';
import { ROW_PADDING, SPACING, useTheme } from '../../theme';
import { PRIORITY_STYLES } from '../tasks/priorityStyles';
import { TaskSummary } from '../tasks/TaskSummary';
import { useTaskCommands } from '../tasks/useTaskCommands';
import { useTaskRowState } from '../tasks/useOpenTask';

const FIELD_ICONS: Record<SearchExcerpt['field'], IconName> = {
  tags: 'tag',
  subtask: 'corner-down-right',
  notes: 'file-text',
};

type SearchResultRowProps = {
  task: Task;
  terms: readonly string[];
  onPress: (taskId: string) => void;
};

export function SearchResultRow({ task, terms, onPress }: SearchResultRowProps): ReactNode {
  const { colors } = useTheme();
  const { isOpen, rowProps } = useTaskRowState(task.id);
  const excerpt = useAccountQuery(({ rows }) => getSearchExcerpt(rows, task, terms));
  const { toggleCompletion } = useTaskCommands();
  const isDone = task.status === 'done';
  return (
    <View style={styles.row}>
      <Checkbox
        label={t('tasks.completeTask', { title: task.title })}
        checked={isDone}
        color={PRIORITY_STYLES[task.priority]?.color}
        onChange={() => toggleCompletion(task.id)}
        style={styles.checkbox}
      />
      <Touchable
        {...rowProps}
        testID="search-result"
        feedback="highlight"
        onPress={() => onPress(task.id)}
        style={[styles.body, isOpen && { backgroundColor: colors.accentBackground }]}
      >
        <SegmentedText
          segments={splitMatchSegments(task.title, terms)}
          variant="row"
          color={isDone ? 'textSecondary' : 'text'}
          numberOfLines={2}
          style={isDone && styles.doneTitle}
        />
        {excerpt && (
          <View style={styles.excerpt}>
            <Icon name={FIELD_ICONS[excerpt.field]} size={13} color="textSecondary" />
            <SegmentedText
              segments={splitMatchSegments(excerpt.text, terms)}
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={styles.excerptText}
            />
          </View>
        )}
        <TaskSummary taskId={task.id} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  checkbox: { position: 'absolute', left: ROW_PADDING },
  body: {
    gap: 2,
    paddingVertical: 10,
    paddingLeft: ROW_PADDING + CHECKBOX_SIZE + SPACING.md,
    paddingRight: ROW_PADDING,
  },
  doneTitle: { textDecorationLine: 'line-through' },
  excerpt: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  excerptText: { flex: 1 },
});
