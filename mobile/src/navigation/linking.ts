import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { StackParamList } from '../config/routes';

export const linking: LinkingOptions<StackParamList> = {
  prefixes: [createURL('/')],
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
