import type { SampleTask } from '@nowlane/core/import';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { t, useFormatter } from '../../i18n';

export function SampleSection({ tasks }: { tasks: readonly SampleTask[] }): ReactNode {
  const { formatDateTime, formatShortDate } = useFormatter();
  if (tasks.length === 0) return null;

  function describeTask({ projectName, dueAt, dueDate, isRecurring }: SampleTask): string {
    return [
      projectName,
      dueAt && formatDateTime(dueAt),
      dueDate && formatShortDate(dueDate),
      isRecurring && t('importExport.preview.repeats'),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <>
      <SectionHeader title={t('importExport.preview.samples')} />
      <ListCard>
        {tasks.map((task, index) => (
          <ListRow key={index} title={task.title} subtitle={describeTask(task)} />
        ))}
      </ListCard>
    </>
  );
}
