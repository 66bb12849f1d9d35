// These screens form one chunk, which the web build loads after the first screen has painted.
export { InvitationScreen } from '../features/sharing/InvitationScreen';
export { MoreScreen } from '../features/more/MoreScreen';
export { SettingsScreen } from '../features/settings/SettingsScreen';
