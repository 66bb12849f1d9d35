import type { ReactNode } from 'react';
import { Icon } from '../../components/Icon';
import { OptionSheet } from '../../components/OptionSheet';
import { t } from '../../i18n';
import { PRIORITY_STYLES } from '../tasks/priorityStyles';
import type { FieldSheetProps } from './fieldSheet';
import { getPriorityLabel } from './priority';

export function PrioritySheet({
  title = t('taskFields.priority'),
  ...props
}: FieldSheetProps<number | null, number>): ReactNode {
  const options = PRIORITY_STYLES.map((style, priority) => ({
    value: priority,
    label: getPriorityLabel(priority),
    leading: <Icon name={style ? 'flag' : 'minus'} color={style?.color ?? 'textSecondary'} />,
  })).reverse();
  return <OptionSheet {...props} title={title} options={options} />;
}
