// The values of `getWeekday`.
export const SUNDAY = 0;
export const MONDAY = 1;
export const FRIDAY = 5;
export const SATURDAY = 6;
export const WORKDAYS = [1, 2, 3, 4, 5];
export const WEEKEND_DAYS = [SUNDAY, SATURDAY];
export const ALL_WEEKDAYS = [SUNDAY, ...WORKDAYS, SATURDAY];
