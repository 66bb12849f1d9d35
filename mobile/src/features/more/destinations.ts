import type { IconName } from '../../components/Icon';
import type { StackParamList } from '../../config/routes';
import type { navigation } from '../../i18n/en/navigation';

export type Destination = { route: keyof StackParamList & keyof typeof navigation; icon: IconName };

/** The screens that More lists, one card per group. */
export const DESTINATION_GROUPS: Destination[][] = [
  [
    { route: 'Projects', icon: 'folder' },
    { route: 'Focus', icon: 'target' },
    { route: 'Habits', icon: 'repeat' },
    { route: 'Insights', icon: 'bar-chart-2' },
    { route: 'Templates', icon: 'copy' },
  ],
  [
    { route: 'Integrations', icon: 'link' },
    { route: 'ImportExport', icon: 'download' },
    { route: 'RecentlyDeleted', icon: 'trash-2' },
    { route: 'Settings', icon: 'settings' },
  ],
];
