import { getProjectProgress, type Project } from '@nowlane/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Dot } from '../../components/Dot';
import { ListRow } from '../../components/ListRow';
import { ProgressRing } from '../../components/ProgressRing';
import { t } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';

/** Returns labels such as "Work" and "3 members". It omits the kind `other` and one equal to the name. */
function listProjectLabels({ name, kind, memberIds }: Project): string[] {
  const kindLabel = t(`projects.kinds.${kind}`);
  return [
    ...(kind === 'other' || kindLabel === name ? [] : [kindLabel]),
    ...(memberIds.length > 1 ? [t('projects.memberCount', { count: memberIds.length })] : []),
  ];
}

export function ProjectRow({ project }: { project: Project }): ReactNode {
  const navigation = useNavigation();
  const { openCount, fraction } = useAccountQuery(({ rows }) =>
    getProjectProgress(rows, project.id),
  );
  const countLabel =
    openCount > 0 ? t('views.openCount', { count: openCount }) : t('projects.noOpenTasks');
  return (
    <ListRow
      leading={
        <View aria-hidden>
          <ProgressRing progress={fraction} size={28} strokeWidth={3} color={project.colour}>
            <Dot color={project.colour} size={10} />
          </ProgressRing>
        </View>
      }
      title={project.name}
      subtitle={[countLabel, ...listProjectLabels(project)].join(' · ')}
      onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
    />
  );
}
