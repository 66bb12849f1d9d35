import { listProjects } from '@nowlane/core';
import type { ReactNode } from 'react';
import { OptionSheet } from '../../components/OptionSheet';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';
import type { FieldSheetProps } from './fieldSheet';

export function ProjectSheet({
  title = t('taskFields.project'),
  ...props
}: FieldSheetProps<string | null, string>): ReactNode {
  const projects = useAccountQuery(({ rows }) => listProjects(rows));
  const options = projects.map(({ id, name, colour, memberIds }) => ({
    value: id,
    label: name,
    dotColor: colour,
    description: memberIds.length > 1 ? t('taskFields.sharedProject') : undefined,
  }));
  return (
    <OptionSheet {...props} title={title} options={options}>
      {options.length === 0 && <Text color="textSecondary">{t('taskFields.noProjects')}</Text>}
    </OptionSheet>
  );
}
