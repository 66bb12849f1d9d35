import type { Task } from '@nowlane/core';
import type { ReactNode } from 'react';
import { getSegmentPosition, type SegmentPosition } from '../../components/segmentPosition';
import type { ColorToken } from '../../theme';
import type { TaskSummaryOptions } from './TaskSummary';

export type TaskSection = TaskSummaryOptions & {
  key: string;
  /** Without a title, the section has no header. */
  title?: string;
  tasks: readonly Pick<Task, 'id'>[];
  /** Appends the number of tasks to the title. */
  showCount?: boolean;
  color?: ColorToken;
  dotColor?: string;
  detail?: string;
  actionLabel?: string;
  onAction?: () => void;
  /** A control at the end of the header. */
  trailing?: ReactNode;
  /** Makes the section collapsible and sets its initial state. */
  collapse?: 'expanded' | 'collapsed';
  /** The number of rows before "N more". */
  limit?: number;
  /** Shown in place of rows. Without it, a section that has no tasks is omitted. */
  emptyText?: string;
};

export type TaskListItem = { key: string; section: TaskSection } & (
  | { type: 'header'; isCollapsed: boolean }
  | { type: 'task'; taskId: string; position: SegmentPosition; isExiting?: boolean }
  | { type: 'limit'; hiddenCount: number }
  | { type: 'empty' }
);

/** The user's changes to a section's initial state. */
export type SectionState = { isCollapsed?: boolean; isUnlimited?: boolean };

export type SectionStates = Readonly<Record<string, SectionState>>;

/** Flattens `sections`, stopping after about `maxItemCount` items so that long lists cost no more. */
export function buildListItems(
  sections: readonly TaskSection[],
  states: SectionStates,
  maxItemCount: number,
): TaskListItem[] {
  const items: TaskListItem[] = [];
  for (const section of sections) {
    const { key, title, tasks, collapse, limit = Infinity, emptyText } = section;
    if (items.length >= maxItemCount) break;
    if (tasks.length === 0 && !emptyText) continue;

    const { isCollapsed = collapse === 'collapsed', isUnlimited = false } = states[key] ?? {};
    if (title) items.push({ type: 'header', key: `${key} header`, section, isCollapsed });
    if (isCollapsed) continue;
    if (tasks.length === 0) items.push({ type: 'empty', key: `${key} empty`, section });

    const hasLimitRow = tasks.length > limit;
    const taskCount = hasLimitRow && !isUnlimited ? limit : tasks.length;
    const loadedTasks = tasks.slice(0, Math.min(taskCount, maxItemCount - items.length));
    loadedTasks.forEach(({ id }, index) => {
      const position = getSegmentPosition(index, taskCount + Number(hasLimitRow));
      items.push({ type: 'task', key: `${key} ${id}`, section, taskId: id, position });
    });
    if (hasLimitRow && loadedTasks.length === taskCount) {
      items.push({
        type: 'limit',
        key: `${key} limit`,
        section,
        hiddenCount: tasks.length - taskCount,
      });
    }
  }
  return items;
}

/** Returns `retainedItems` with `isExiting` set on the tasks that `liveItems` lacks. */
export function markExitingItems(
  retainedItems: readonly TaskListItem[],
  liveItems: readonly TaskListItem[],
): TaskListItem[] {
  const liveKeys = new Set(liveItems.map(({ key }) => key));
  return retainedItems.map((item) =>
    item.type === 'task' && !liveKeys.has(item.key) ? { ...item, isExiting: true } : item,
  );
}
