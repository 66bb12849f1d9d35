import { listAssignees, listProjects, listTags, type TaskFilter } from '@nowlane/core';
import { memo, type ReactNode } from 'react';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { t } from '../../i18n';
import { useAccount, useAccountQuery } from '../../store/hooks';
import { useLayout } from '../../theme';
import { FilterChip } from './FilterChip';

const KINDS = ['personal', 'work'] as const;

type FilterBarProps = { filter: TaskFilter; onChange: (filter: TaskFilter) => void };

export const FilterBar = memo(function FilterBar({ filter, onChange }: FilterBarProps): ReactNode {
  const { userId } = useAccount();
  const { isWide } = useLayout();
  const projects = useAccountQuery(({ rows }) => listProjects(rows));
  const assignees = useAccountQuery(({ rows }) => listAssignees(rows));
  const usedTags = useAccountQuery(({ rows }) => listTags(rows));
  // A selected tag stays listed after its last use, so that it can be deselected.
  const tags = Array.from(new Set([...usedTags, ...filter.tags]));

  return (
    <ChipRow scrollable={!isWide}>
      {KINDS.map((kind) => (
        <Chip
          key={kind}
          label={t(`projects.kinds.${kind}`)}
          selected={filter.kind === kind}
          onPress={() =>
            onChange({ ...filter, kind: filter.kind === kind ? null : kind, projectIds: [] })
          }
        />
      ))}
      <FilterChip
        title={t('views.project')}
        options={projects.map(({ id, name, colour }) => ({
          value: id,
          label: name,
          dotColor: colour,
        }))}
        values={filter.projectIds}
        onChange={(projectIds) => onChange({ ...filter, projectIds, kind: null })}
        emptyText={t('views.noProjects')}
      />
      <FilterChip
        title={t('views.tag')}
        options={tags.map((tag) => ({ value: tag, label: tag }))}
        values={filter.tags}
        onChange={(selectedTags) => onChange({ ...filter, tags: selectedTags })}
        emptyText={t('views.noTags')}
      />
      <FilterChip
        title={t('views.assignee')}
        options={[
          ...assignees.map(({ id, displayName: name }) => ({
            value: id,
            label: id === userId ? t('taskFields.currentUser', { name }) : name,
          })),
          { value: null, label: t('taskFields.unassigned') },
        ]}
        values={filter.assigneeIds}
        onChange={(assigneeIds) => onChange({ ...filter, assigneeIds })}
      />
      <Chip
        label={t('views.showCompleted')}
        selected={filter.showCompleted}
        onPress={() => onChange({ ...filter, showCompleted: !filter.showCompleted })}
      />
    </ChipRow>
  );
});
