import type { Subtask } from '@nowlane/core';
import { useMemo, useRef, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { NestedReorderableList } from 'react-native-reorderable-list';
import { useBrowserDragGuard } from '../../components/drag/useBrowserDragGuard';
import { DRAG_DELAY_MS, SubtaskRow } from './SubtaskRow';
import { useReorderHandlers } from './useReorderHandlers';

/** The list's pan must activate after the row's long press, or it would cancel that press. */
const PAN_DELAY_MS = DRAG_DELAY_MS + 30;
const INITIAL_ROW_COUNT = 16;
const DRAGGED_CELL_STYLE = { opacity: 1, transform: [] };

type SubtaskListProps = Pick<ComponentProps<typeof SubtaskRow>, 'onEdit' | 'onCheck' | 'onMove'> & {
  subtasks: Subtask[];
  editedId: string | null;
  /** `target` is the subtask whose index the dragged one takes. */
  onDrop: (subtask: Subtask, target: Subtask) => void;
};

export function SubtaskList({
  subtasks,
  editedId,
  onDrop,
  ...rowHandlers
}: SubtaskListProps): ReactNode {
  const viewRef = useRef<View>(null);
  const { isDragging, cellVersion, listHandlers } = useReorderHandlers(({ from, to }) => {
    const [subtask, target] = [subtasks[from], subtasks[to]];
    if (subtask && target) onDrop(subtask, target);
  });
  useBrowserDragGuard(viewRef, isDragging);

  // In the editor, a long press selects text.
  const isDragEnabled = !subtasks.some(({ id }) => id === editedId);
  const panGesture = useMemo(
    () => Gesture.Pan().enabled(isDragEnabled).activateAfterLongPress(PAN_DELAY_MS),
    [isDragEnabled],
  );

  return (
    <View ref={viewRef}>
      <NestedReorderableList
        {...listHandlers}
        data={subtasks}
        keyExtractor={({ id }) => `${id} ${cellVersion}`}
        renderItem={({ item, index }) => (
          <SubtaskRow
            {...rowHandlers}
            subtask={item}
            isFirst={index === 0}
            isLast={index === subtasks.length - 1}
            isEditing={item.id === editedId}
          />
        )}
        initialNumToRender={INITIAL_ROW_COUNT}
        scrollEnabled={false}
        keyboardShouldPersistTaps="handled"
        shouldUpdateActiveItem
        cellAnimations={DRAGGED_CELL_STYLE}
        dragEnabled={isDragEnabled}
        panGesture={panGesture}
      />
    </View>
  );
}
