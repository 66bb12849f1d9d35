import { t } from '../../i18n';
import { PRIORITY_STYLES } from '../tasks/priorityStyles';

export function getPriorityLabel(priority: number): string {
  return t(`taskFields.priorityLevel.${PRIORITY_STYLES[priority]?.name ?? 'none'}`);
}
