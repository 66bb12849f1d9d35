import { useMemo, useRef, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  Gesture,
  GestureDetector,
  PointerType,
  type PanGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from './geometry';
import { useBrowserDragGuard } from './useBrowserDragGuard';

const LONG_PRESS_MS = 280;
const MOUSE_ACTIVATION_DISTANCE = 4;

/** `point` is where the pointer went down in the window, and `grabOffset` the same within the view. */
export type DragStart = { point: Point; grabOffset: Point };

/** The callbacks run on the JavaScript thread. Points are in window coordinates. */
export type DragHandlers = {
  /** Follows the pointer on the UI thread, to position a preview without rendering. */
  pointer?: SharedValue<Point>;
  onDragStart: (start: DragStart) => void;
  onDragMove: (point: Point) => void;
  /** `point` is `null` if the system cancelled the drag. */
  onDragEnd: (point: Point | null) => void;
};

type DraggableProps = DragHandlers & {
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
};

/**
 * Reports a drag that starts after a long press by touch and at once by mouse; taps and scrolling
 * pass through. The view does not move, and must stay mounted until the drag ends. It requires a
 * `GestureHandlerRootView` ancestor.
 */
export function Draggable({
  pointer,
  onDragStart,
  onDragMove,
  onDragEnd,
  disabled = false,
  ...viewProps
}: DraggableProps): ReactNode {
  const viewRef = useRef<View>(null);
  const hasDragStarted = useSharedValue(false);
  const dragStart = useSharedValue<DragStart | null>(null);
  useBrowserDragGuard(viewRef, hasDragStarted);

  const gesture = useMemo(() => {
    function createPan(isForMouse: boolean): PanGesture {
      return Gesture.Pan()
        .enabled(!disabled)
        .maxPointers(1)
        .onTouchesDown((event, stateManager) => {
          if ((event.pointerType === PointerType.MOUSE) !== isForMouse) stateManager.fail();
        })
        .onBegin(({ absoluteX, absoluteY, x, y }) => {
          hasDragStarted.set(false);
          dragStart.set({ point: { x: absoluteX, y: absoluteY }, grabOffset: { x, y } });
        })
        .onStart(({ absoluteX: x, absoluteY: y }) => {
          const start = dragStart.get();
          hasDragStarted.set(true);
          pointer?.set({ x, y });
          if (start) scheduleOnRN(onDragStart, start);
        })
        .onUpdate(({ absoluteX: x, absoluteY: y }) => {
          pointer?.set({ x, y });
          scheduleOnRN(onDragMove, { x, y });
        })
        .onEnd(({ absoluteX: x, absoluteY: y }, success) => {
          scheduleOnRN(onDragEnd, success ? { x, y } : null);
        });
    }
    return Gesture.Race(
      createPan(false).activateAfterLongPress(LONG_PRESS_MS),
      createPan(true).minDistance(MOUSE_ACTIVATION_DISTANCE),
    );
  }, [disabled, dragStart, hasDragStarted, pointer, onDragStart, onDragMove, onDragEnd]);

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation" enableContextMenu={false}>
      <View ref={viewRef} collapsable={false} {...viewProps} />
    </GestureDetector>
  );
}
