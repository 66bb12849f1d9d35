import {
  getDateParts,
  listDateGroups,
  type AccountContext,
  type DateGroup,
  type TaskFilter,
} from '@nowlane/core';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { t, useFormatter } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';
import { useQuickAdd } from '../quickAdd/useQuickAdd';
import { TaskList, type TaskSection } from '../tasks/TaskList';

const OVERDUE_ROW_LIMIT = 3;

type DateListViewProps = {
  filter: TaskFilter;
  /** Replaces the empty state while `filter` has criteria. */
  noMatchState: ReactElement | null;
};

export function DateListView({ filter, noMatchState }: DateListViewProps): ReactNode {
  const formatter = useFormatter();
  const { openQuickAdd } = useQuickAdd();
  const groups = useAccountQuery(
    useCallback((context: AccountContext) => listDateGroups(context, filter), [filter]),
  );

  function getHeading(group: DateGroup): Omit<TaskSection, 'tasks'> {
    switch (group.type) {
      case 'overdue':
        return {
          key: group.type,
          title: t('views.overdue'),
          showCount: true,
          limit: OVERDUE_ROW_LIMIT,
        };
      case 'day':
        return {
          key: group.date,
          title: formatter.formatRelativeDay(group.date),
          detail: formatter.formatDayMonth(group.date),
          impliedDate: group.date,
        };
      case 'month': {
        const { month, day } = getDateParts(group.date);
        const title =
          day === 1
            ? formatter.formatMonthYear(group.date)
            : t('views.laterInMonth', { month: formatter.formatMonth(month, 'long') });
        return { key: group.date, title };
      }
      case 'undated':
        return { key: group.type, title: t('views.undated'), showCount: true };
      case 'completed':
        return { key: group.type, title: t('views.completedEarlier'), showCount: true };
    }
  }

  return (
    <TaskList
      sections={groups.map((group) => ({
        ...getHeading(group),
        tasks: group.tasks,
        collapse: 'expanded',
      }))}
      empty={
        noMatchState ?? (
          <EmptyState
            illustration="checklist"
            title={t('views.emptyTitle')}
            message={t('views.emptyMessage')}
            actionLabel={t('views.emptyAction')}
            onAction={() => openQuickAdd()}
          />
        )
      }
    />
  );
}
