import type { ReactNode } from 'react';
import { Icon } from '../../components/Icon';
import { OptionSheet } from '../../components/OptionSheet';
import { t } from '../../i18n';
import type { FieldSheetProps } from './fieldSheet';
import { getPriorityLabel, HIGH_PRIORITY } from './priority';

const PRIORITY_ICONS = [
  { priority: HIGH_PRIORITY, name: 'flag', color: 'warning' },
  { priority: 2, name: 'flag', color: 'accent' },
  { priority: 1, name: 'flag', color: 'textSecondary' },
  { priority: 0, name: 'minus', color: 'textSecondary' },
] as const;

export function PrioritySheet({
  title = t('taskFields.priority'),
  ...props
}: FieldSheetProps<number | null, number>): ReactNode {
  const options = PRIORITY_ICONS.map(({ priority, ...icon }) => ({
    value: priority,
    label: getPriorityLabel(priority),
    leading: <Icon {...icon} />,
  }));
  return <OptionSheet<number> {...props} title={title} options={options} />;
}
