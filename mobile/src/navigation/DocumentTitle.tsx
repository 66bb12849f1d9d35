import { getRow, type Rows } from '@nowlane/core';
import type { ReactNode } from 'react';
import { getCurrentRoute, useCurrentRouteName, useNavigationValue } from '../config/navigationRef';
import { getRouteParams, type NamedRoute } from '../config/routes';
import { t } from '../i18n';
import { navigation } from '../i18n/en/navigation';
import { useAccountQuery } from '../store/hooks';

function isTitledRouteName(name: string): name is keyof typeof navigation {
  return name in navigation;
}

function getScreenTitle(rows: Rows, route: NamedRoute): string | undefined {
  const taskId = getRouteParams(route, 'TaskDetail')?.taskId ?? null;
  const projectId = getRouteParams(route, 'ProjectDetail')?.projectId ?? null;
  return isTitledRouteName(route.name)
    ? t(`navigation.${route.name}`)
    : (getRow(rows, 'task', taskId)?.title ?? getRow(rows, 'project', projectId)?.name);
}

/** For the browser only: React moves the element to the document's head. */
export function DocumentTitle(): ReactNode {
  const name = useCurrentRouteName() ?? '';
  const params = useNavigationValue(() => getCurrentRoute()?.params);
  const title = useAccountQuery(({ rows }) => getScreenTitle(rows, { name, params }));
  return <title>{title ? t('navigation.documentTitle', { title }) : t('common.appName')}</title>;
}
