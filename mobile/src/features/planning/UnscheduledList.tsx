import type { UnscheduledItem } from '@nowlane/core';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { t, useFormatter } from '../../i18n';
import { useRow } from '../../store/hooks';
import { PagedSection } from './PagedSection';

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

/** The tasks that the scheduler could not place, each with the reason. */
export function UnscheduledList({ items }: { items: readonly UnscheduledItem[] }): ReactNode {
  return (
    <PagedSection
      items={items}
      renderRow={(item) => <UnscheduledRow key={item.taskId} {...item} />}
    />
  );
}
