import type { Agenda } from '@nowlane/core';
import { t, type Formatter } from '../../i18n';

/** Returns "You finished 4 tasks and focused for 50 min." */
export function formatDaySummary({ completed, progress }: Agenda, formatter: Formatter): string {
  const count = completed.length;
  if (progress.focusMin === 0) return t('today.allDone.summary', { count });
  const duration = formatter.formatLongDuration(progress.focusMin);
  return t('today.allDone.summaryWithFocus', { count, duration });
}
