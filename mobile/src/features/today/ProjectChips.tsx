import { listProjects } from '@nowlane/core';
import { memo, type ReactNode } from 'react';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { t } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';

type ProjectChipsProps = { projectId: string | null; onChange: (projectId: string | null) => void };

export const ProjectChips = memo(function ProjectChips({
  projectId,
  onChange,
}: ProjectChipsProps): ReactNode {
  const projects = useAccountQuery(({ rows }) => listProjects(rows));
  return (
    <ChipRow scrollable>
      <Chip label={t('today.allProjects')} selected={!projectId} onPress={() => onChange(null)} />
      {projects.map(({ id, name, colour }) => (
        <Chip
          key={id}
          label={name}
          dotColor={colour}
          selected={id === projectId}
          onPress={() => onChange(id === projectId ? null : id)}
        />
      ))}
    </ChipRow>
  );
});
