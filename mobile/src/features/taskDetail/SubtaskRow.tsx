import type { Subtask } from '@nowlane/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { Checkbox } from '../../components/Checkbox';
import { Divider } from '../../components/Divider';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import { playHaptic, ROW_PADDING, useTheme } from '../../theme';
import { SubtaskEditor } from './SubtaskEditor';
import { subtaskStyles } from './subtaskStyles';

export const DRAG_DELAY_MS = 250;

type SubtaskRowProps = {
  subtask: Subtask;
  isFirst: boolean;
  isLast: boolean;
  isEditing: boolean;
  onEdit: (subtaskId: string | null) => void;
  onCheck: (subtaskId: string, done: boolean) => void;
  onMove: (subtaskId: string, direction: 'up' | 'down') => void;
};

/** A tap on the title renames the subtask, and a long press drags it. */
export const SubtaskRow = memo(function SubtaskRow({
  subtask,
  isFirst,
  isLast,
  isEditing,
  onEdit,
  onCheck,
  onMove,
}: SubtaskRowProps): ReactNode {
  const { colors } = useTheme();
  const startDrag = useReorderableDrag();
  const isRaised = useIsActive() || isEditing;
  const { id, title, done } = subtask;

  return (
    <View testID="subtask" style={isRaised && { backgroundColor: colors.surfaceRaised }}>
      <View style={subtaskStyles.row}>
        <Checkbox
          label={t('tasks.completeTask', { title })}
          checked={done}
          onChange={(checked) => onCheck(id, checked)}
        />
        {isEditing ? (
          <SubtaskEditor subtask={subtask} onClose={() => onEdit(null)} />
        ) : (
          <>
            <Touchable
              accessibilityHint={t('taskDetail.subtasks.renameHint')}
              delayLongPress={DRAG_DELAY_MS}
              onPress={() => onEdit(id)}
              onLongPress={() => {
                playHaptic('medium');
                startDrag();
              }}
              style={subtaskStyles.text}
            >
              <Text color={done ? 'textSecondary' : 'text'} style={done && styles.doneTitle}>
                {title}
              </Text>
            </Touchable>
            <IconButton
              variant="plain"
              icon="arrow-up"
              iconSize={18}
              label={t('taskDetail.subtasks.moveUp', { title })}
              disabled={isFirst}
              onPress={() => onMove(id, 'up')}
            />
            <IconButton
              variant="plain"
              icon="arrow-down"
              iconSize={18}
              label={t('taskDetail.subtasks.moveDown', { title })}
              disabled={isLast}
              onPress={() => onMove(id, 'down')}
            />
          </>
        )}
      </View>
      <Divider inset={ROW_PADDING} />
    </View>
  );
});

const styles = StyleSheet.create({ doneTitle: { textDecorationLine: 'line-through' } });
