import { useState, type ReactNode } from 'react';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { OptionSheet, type Option, type OptionValue } from '../../components/OptionSheet';
import { t } from '../../i18n';

type OptionRowProps<Value> = {
  title: string;
  /** Explains the setting, under the title of the sheet. */
  hint?: string;
  icon?: IconName;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | undefined;
  onChange: (value: Value) => void;
};

/** A row that shows the selected option and opens the others in a sheet. */
export function OptionRow<Value extends OptionValue>({
  icon,
  hint,
  ...props
}: OptionRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = props.options.find(({ value }) => value === props.value);
  return (
    <>
      <ListRow
        icon={icon}
        title={props.title}
        value={selectedOption?.label ?? t('common.none')}
        disabled={props.options.length === 0}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...props} visible={isOpen} subtitle={hint} onClose={() => setIsOpen(false)} />
    </>
  );
}
