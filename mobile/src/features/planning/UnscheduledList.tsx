import type { UnscheduledItem } from '@nowlane/core';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { t, useFormatter } from '../../i18n';
import { useRow } from '../../store/hooks';

const MAX_ROW_COUNT = 20;

function UnscheduledRow({ taskId, durationMin, reason }: UnscheduledItem): ReactNode {
  const task = useRow('task', taskId);
  const project = useRow('project', task?.projectId ?? null);
  const duration = useFormatter().formatDuration(durationMin);
  return (
    <ListRow
      title={task?.title ?? ''}
      dotColor={project?.colour}
      subtitle={t(`planning.schedule.reasons.${reason}`, { duration })}
    />
  );
}

type UnscheduledListProps = { items: readonly UnscheduledItem[]; maxRowCount?: number };

/** The tasks that the scheduler could not place, each with the reason. */
export function UnscheduledList({
  items,
  maxRowCount = MAX_ROW_COUNT,
}: UnscheduledListProps): ReactNode {
  const hiddenCount = items.length - maxRowCount;
  return (
    <ListCard>
      {items.slice(0, maxRowCount).map((item) => (
        <UnscheduledRow key={item.taskId} {...item} />
      ))}
      {hiddenCount > 0 && (
        <ListRow color="textSecondary" title={t('tasks.showMore', { count: hiddenCount })} />
      )}
    </ListCard>
  );
}
