import type { IconName } from '../components/Icon';
import type { TabParamList } from '../config/routes';

export const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Today: 'sun',
  Views: 'columns',
  Calendar: 'calendar',
  More: 'grid',
};
