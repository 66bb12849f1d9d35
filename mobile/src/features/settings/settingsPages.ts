import type { ComponentType } from 'react';
import type { IconName } from '../../components/Icon';
import type { settings } from '../../i18n/en/settings';
import { FocusSettingsSection } from '../focus/FocusSettingsSection';
import { ReminderSettingsSection } from '../reminders/ReminderSettingsSection';
import { PlanningSettingsSection } from '../planning/PlanningSettingsSection';
import { DateTimeSection } from './DateTimeSection';

/** `name` is also the last segment of the page's link. */
type SettingsPage = { name: keyof typeof settings.pages; icon: IconName; Section: ComponentType };

export const SETTINGS_PAGES: readonly SettingsPage[] = [
  { name: 'focus', icon: 'target', Section: FocusSettingsSection },
  { name: 'reminders', icon: 'bell', Section: ReminderSettingsSection },
  { name: 'planning', icon: 'sunrise', Section: PlanningSettingsSection },
  { name: 'time', icon: 'globe', Section: DateTimeSection },
];
