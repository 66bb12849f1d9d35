import type { IconName } from '../../components/Icon';
import type { StackParamList } from '../../config/routes';
import type { navigation } from '../../i18n/en/navigation';

export type Destination = {
  route: Exclude<keyof StackParamList & keyof typeof navigation, 'Invitation' | 'SettingsPage'>;
  icon: IconName;
  sidebarSection: 'main' | 'projects' | 'more';
};

/** The screens that More lists, one card per group. */
export const DESTINATION_GROUPS: Destination[][] = [
  [
    { route: 'Projects', icon: 'folder', sidebarSection: 'projects' },
    { route: 'Focus', icon: 'target', sidebarSection: 'more' },
    { route: 'Habits', icon: 'repeat', sidebarSection: 'main' },
    { route: 'Insights', icon: 'bar-chart-2', sidebarSection: 'main' },
    { route: 'Templates', icon: 'copy', sidebarSection: 'main' },
  ],
  [
    { route: 'Integrations', icon: 'link', sidebarSection: 'more' },
    { route: 'ImportExport', icon: 'download', sidebarSection: 'more' },
    { route: 'RecentlyDeleted', icon: 'trash-2', sidebarSection: 'more' },
    { route: 'Settings', icon: 'settings', sidebarSection: 'main' },
  ],
];

export const DESTINATIONS = DESTINATION_GROUPS.flat();
