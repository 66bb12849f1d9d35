// Navigation from the sidebar and the keyboard. Each returns to a screen that is already in the
// stack, which bounds the stack's depth.
import { StackActions } from '@react-navigation/native';
import { navigationRef } from '../../config/navigationRef';
import { getRouteParams, type TabParamList } from '../../config/routes';
import type { Destination } from './destinations';

export function openDestination(route: Destination['route']): void {
  navigationRef.navigate(route, undefined, { pop: true });
}

export function openProject(projectId: string): void {
  const { routes = [] } = navigationRef.getRootState() ?? {};
  const index = routes.findLastIndex(
    (route) => getRouteParams(route, 'ProjectDetail')?.projectId === projectId,
  );
  const popCount = routes.length - 1 - index;
  if (index === -1) navigationRef.dispatch(StackActions.push('ProjectDetail', { projectId }));
  else if (popCount > 0) navigationRef.dispatch(StackActions.pop(popCount));
}

export function openTab(screen: keyof TabParamList): void {
  function selectTab(): void {
    navigationRef.navigate('Tabs', { screen });
  }
  if (!navigationRef.getRootState()?.index) return selectTab();

  // As one state change, the new tab would replace the previous one in the browser's history.
  const removeListener = navigationRef.addListener('state', () => {
    removeListener();
    queueMicrotask(selectTab);
  });
  navigationRef.dispatch(StackActions.popToTop());
}
