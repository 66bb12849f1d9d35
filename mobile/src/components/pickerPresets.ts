import {
  addDays,
  getWeekStart,
  MONDAY,
  SATURDAY,
  type LocalDate,
  type LocalTime,
} from '@nowlane/core';
import { t } from '../i18n/i18n';

export type DatePreset = { label: string; date: LocalDate };

export const DEFAULT_TIME: LocalTime = '09:00';
export const TIME_PRESETS: readonly LocalTime[] = [DEFAULT_TIME, '12:00', '15:00', '18:00'];
export const DURATION_PRESETS_MIN: readonly number[] = [5, 10, 15, 20, 25, 30, 45, 60, 90, 120];

/** "Weekend" and "Next week" are the first Saturday and the first Monday after `today`. */
export function listDatePresets(today: LocalDate): DatePreset[] {
  return [
    { label: t('format.today'), date: today },
    { label: t('format.tomorrow'), date: addDays(today, 1) },
    { label: t('pickers.weekend'), date: addDays(getWeekStart(today, SATURDAY), 7) },
    { label: t('pickers.nextWeek'), date: addDays(getWeekStart(today, MONDAY), 7) },
  ];
}
