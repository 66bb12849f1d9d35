import { t } from '../../i18n';

const PRIORITY_LEVELS = ['none', 'low', 'medium', 'high'] as const;

export const HIGH_PRIORITY = 3;

export function getPriorityLabel(priority: number): string {
  return t(`taskFields.priorityLevel.${PRIORITY_LEVELS[priority] ?? 'none'}`);
}
