import type { HabitProgress } from '@nowlane/core';
import { t } from '../../i18n';

/** Returns "11 of 13 days · 1 skipped", or an empty string when all counts are 0. */
export function formatHabitProgress({ doneCount, dueCount, skippedCount }: HabitProgress): string {
  return [
    dueCount > 0 && t('habits.doneOfDue', { doneCount, count: dueCount }),
    skippedCount > 0 && t('habits.skippedCount', { count: skippedCount }),
  ]
    .filter(Boolean)
    .join(' · ');
}
