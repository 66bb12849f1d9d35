import type { Project } from '@nowlane/core';
import { t } from '../../i18n';

/** Returns labels such as "Work" and "3 members". It omits the kind `other` and one equal to the name. */
export function listProjectLabels({ name, kind, memberIds }: Project): string[] {
  const kindLabel = t(`projects.kinds.${kind}`);
  return [
    ...(kind === 'other' || kindLabel === name ? [] : [kindLabel]),
    ...(memberIds.length > 1 ? [t('projects.memberCount', { count: memberIds.length })] : []),
  ];
}
