import { memo, type ComponentProps, type ReactNode } from 'react';
import { CardSegment } from '../../components/CardSegment';
import type { SegmentPosition } from '../../components/segmentPosition';
import { ExitTransition } from './ExitTransition';
import { TaskRow } from './TaskRow';

type TaskCellProps = ComponentProps<typeof TaskRow> & {
  position: SegmentPosition;
  isExiting: boolean;
};

/** Every edit rebuilds the list's items; a cell renders only when its own values change. */
export const TaskCell = memo(function TaskCell({
  position,
  isExiting,
  ...rowProps
}: TaskCellProps): ReactNode {
  return (
    <CardSegment position={position}>
      <ExitTransition isExiting={isExiting}>
        <TaskRow {...rowProps} />
      </ExitTransition>
    </CardSegment>
  );
});
