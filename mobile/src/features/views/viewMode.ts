import type { DeviceValue } from '../../store/deviceValues';

export const VIEW_MODES = ['list', 'board', 'project'] as const;

export type ViewMode = (typeof VIEW_MODES)[number];

export const VIEW_MODE: DeviceValue<ViewMode> = { key: 'viewMode', defaultValue: 'list' };
