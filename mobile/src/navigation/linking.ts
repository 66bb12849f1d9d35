import { APP_LINK_PREFIX } from '@nowlane/core';
import type { LinkingOptions } from '@react-navigation/native';
import type { StackParamList } from '../config/routes';
import { subscribeToLinks, takePendingLink } from '../features/externalEntry/pendingEntries';

export const linking: LinkingOptions<StackParamList> = {
  prefixes: [APP_LINK_PREFIX],
  // A browser uses neither: its address stays in place until the navigator is mounted.
  getInitialURL: takePendingLink,
  subscribe: subscribeToLinks,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Today: '', Views: 'views', Calendar: 'calendar', More: 'more' } },
      TaskDetail: 'task/:taskId',
      Focus: 'focus/:taskId?',
      Reminders: 'reminders',
      PlanDay: 'plan',
      WrapUp: 'wrap-up',
      Search: 'search',
      Projects: 'more/projects',
      ProjectDetail: 'project/:projectId',
      RecentlyDeleted: 'more/deleted',
      Templates: 'more/templates',
      Habits: 'more/habits',
      Insights: 'more/insights',
      Integrations: 'more/integrations',
      ImportExport: 'more/data',
      Invitation: 'invitation/:token',
      Paywall: 'pro',
      Settings: 'settings',
      SettingsPage: 'settings/:pageName',
    },
  },
};
