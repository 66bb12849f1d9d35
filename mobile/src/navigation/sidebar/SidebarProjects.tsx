import { listProjects } from '@nowlane/core';
import type { ReactNode } from 'react';
import { getMainRoute, useMainRouteName, useNavigationValue } from '../../config/navigationRef';
import { getRouteParams } from '../../config/routes';
import { openDestination, openProject } from '../../features/more/openDestination';
import { t } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';
import { SidebarItem } from './SidebarItem';

function getCurrentProjectId(): string | undefined {
  return getRouteParams(getMainRoute(), 'ProjectDetail')?.projectId;
}

export function SidebarProjects(): ReactNode {
  const projects = useAccountQuery(({ rows }) => listProjects(rows));
  const currentProjectId = useNavigationValue(getCurrentProjectId);
  const routeName = useMainRouteName();

  return (
    <>
      {projects.map(({ id, name, colour }) => (
        <SidebarItem
          key={id}
          label={name}
          dotColor={colour}
          isCurrent={id === currentProjectId}
          onPress={() => openProject(id)}
        />
      ))}
      <SidebarItem
        icon="folder"
        label={t('navigation.allProjects')}
        isCurrent={routeName === 'Projects'}
        onPress={() => openDestination('Projects')}
      />
    </>
  );
}
