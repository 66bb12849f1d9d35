import { useEffect, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Draggable } from '../../../components/drag/Draggable';
import { useDragState, useGrid } from './gridContext';
import type { DragItem } from './gridController';

type GridDraggableProps = {
  item: DragItem;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
};

/** A drag source within a `TimeGrid`, its header or its footer. */
export function GridDraggable({ item, style, ...props }: GridDraggableProps): ReactNode {
  const { controller, pointer } = useGrid();
  const { id } = item;
  const isDragged = useDragState((state) => state?.item.id === id);

  // A sync can remove the source in mid-drag, and its gesture then never reports an end.
  useEffect(
    () => () => {
      if (controller.getState()?.item.id === id) controller.endDrag(null);
    },
    [controller, id],
  );

  return (
    <Draggable
      {...props}
      pointer={pointer}
      style={[style, isDragged && styles.dragged]}
      onDragStart={(start) => controller.startDrag(item, start)}
      onDragMove={controller.moveDrag}
      onDragEnd={controller.endDrag}
    />
  );
}

const styles = StyleSheet.create({
  dragged: { opacity: 0.35 },
});
