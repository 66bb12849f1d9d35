// These screens form one chunk, which the web build loads after the first screen has painted.
export { CalendarScreen } from '../features/calendar/CalendarScreen';
export { FocusScreen } from '../features/focus/FocusScreen';
export { HabitsScreen } from '../features/habits/HabitsScreen';
export { InsightsScreen } from '../features/insights/InsightsScreen';
export { PaywallScreen } from '../features/paywall/PaywallScreen';
export { IntegrationsScreen } from '../features/integrations/IntegrationsScreen';
export { InvitationScreen } from '../features/sharing/InvitationScreen';
export { MoreScreen } from '../features/more/MoreScreen';
export { ProjectDetailScreen } from '../features/projects/ProjectDetailScreen';
export { ProjectsScreen } from '../features/projects/ProjectsScreen';
export { RecentlyDeletedScreen } from '../features/recentlyDeleted/RecentlyDeletedScreen';
export { SearchScreen } from '../features/search/SearchScreen';
export { SettingsPageScreen } from '../features/settings/SettingsPageScreen';
export { SettingsScreen } from '../features/settings/SettingsScreen';
export { ViewsScreen } from '../features/views/ViewsScreen';
export { TaskDetailScreen } from '../features/taskDetail/TaskDetailScreen';
export { TemplatesScreen } from '../features/templates/TemplatesScreen';
