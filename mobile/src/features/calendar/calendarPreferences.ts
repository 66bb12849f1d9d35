import type { DeviceValue } from '../../store/deviceValues';

export const PERIODS = ['day', 'threeDays', 'week'] as const;

export type Period = (typeof PERIODS)[number];

export const PERIOD_DAY_COUNTS: Record<Period, number> = { day: 1, threeDays: 3, week: 7 };

export type CalendarPreferences = {
  period: Period;
  showsCompleted: boolean;
  showsPreviews: boolean;
};

export const CALENDAR_PREFERENCES: DeviceValue<CalendarPreferences> = {
  key: 'calendarPreferences',
  defaultValue: { period: 'week', showsCompleted: true, showsPreviews: true },
};

/** `null` until the user chooses: the tray is then collapsed in a short window. */
export const IS_TRAY_COLLAPSED: DeviceValue<boolean | null> = {
  key: 'calendarTrayCollapsed',
  defaultValue: null,
};
