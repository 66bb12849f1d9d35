import { listSubtasks, setSubtaskDone } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Checkbox } from '../../components/Checkbox';
import { ListCard } from '../../components/ListCard';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';
import { ROW_PADDING, SPACING } from '../../theme';
import { useCommit } from '../undo/useCommit';

/** Shows the first open subtask below the one before it, so a mistaken tap can be reversed. */
export function CurrentSubtaskCard({ taskId }: { taskId: string }): ReactNode {
  const commit = useCommit();
  const subtasks = useAccountQuery(({ rows }) => listSubtasks(rows, taskId));
  if (subtasks.length === 0) return null;
  const position = subtasks.findIndex(({ done }) => !done) + 1 || subtasks.length;
  const shownSubtasks = subtasks.slice(0, position).slice(-2);

  return (
    <ListCard>
      {shownSubtasks.map(({ id, title, done }, index) => (
        <View key={id} style={styles.row}>
          <Checkbox
            label={t('tasks.completeTask', { title })}
            checked={done}
            onChange={(checked) => commit((context) => setSubtaskDone(context, id, checked))}
          />
          <Text
            weight={done ? 'medium' : 'bold'}
            color={done ? 'textSecondary' : 'text'}
            numberOfLines={done ? 1 : 3}
            style={[styles.title, done && styles.done]}
          >
            {title}
          </Text>
          {index === shownSubtasks.length - 1 && (
            <Text variant="caption" color="textSecondary">
              {t('focus.subtask.position', { position, total: subtasks.length })}
            </Text>
          )}
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: 11,
  },
  title: { flex: 1 },
  done: { textDecorationLine: 'line-through' },
});
