// Route types live outside `navigation/` so that features can navigate without importing it.
import type { ProFeature } from '@nowlane/core';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Today: undefined;
  Views: undefined;
  Calendar: undefined;
  More: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  TaskDetail: { taskId: string };
  /** Shows the running timer, or one that is ready to start on `taskId`. */
  Focus: { taskId?: string } | undefined;
  Reminders: undefined;
  PlanDay: undefined;
  WrapUp: undefined;
  Search: undefined;
  Projects: undefined;
  ProjectDetail: { projectId: string };
  RecentlyDeleted: undefined;
  Templates: undefined;
  Habits: undefined;
  Insights: undefined;
  Integrations: undefined;
  ImportExport: undefined;
  Invitation: { token: string };
  Paywall: { feature?: ProFeature } | undefined;
  Settings: undefined;
  SettingsPage: { pageName: string };
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type NamedRoute = { name: string; params?: object };

/** Returns the params of `route` if it is the screen `name`. */
export function getRouteParams<Name extends keyof StackParamList>(
  route: NamedRoute | undefined,
  name: Name,
): StackParamList[Name] | undefined {
  return route?.name === name ? (route.params as StackParamList[Name]) : undefined;
}

/** Returns whether a wide window shows `route` in the detail pane. */
export function isDetailRoute({ name }: NamedRoute): boolean {
  return name === 'TaskDetail';
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's declaration merging
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends StackParamList {}
  }
}
