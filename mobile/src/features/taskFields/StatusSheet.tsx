import { TASK_STATUSES, type TaskStatus } from '@nowlane/core';
import type { ReactNode } from 'react';
import { OptionSheet } from '../../components/OptionSheet';
import { t } from '../../i18n';
import type { FieldSheetProps } from './fieldSheet';

export function StatusSheet({
  title = t('taskFields.status'),
  ...props
}: FieldSheetProps<TaskStatus>): ReactNode {
  const options = TASK_STATUSES.map((value) => ({ value, label: t(`board.statuses.${value}`) }));
  return <OptionSheet {...props} title={title} options={options} />;
}
