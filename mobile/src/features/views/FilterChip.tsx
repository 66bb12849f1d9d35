import { useState, type ReactNode } from 'react';
import { Chip } from '../../components/Chip';
import { MultiOptionSheet } from '../../components/MultiOptionSheet';
import type { Option, OptionValue } from '../../components/OptionSheet';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { abbreviateTitle, INLINE_NAME_LENGTH } from '../tasks/taskLabels';

type FilterChipProps<Value> = {
  title: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
  /** Shown in the sheet when there are no options. */
  emptyText?: string;
};

/** A chip that names its selected options and opens a sheet to change them. */
export function FilterChip<Value extends OptionValue>({
  emptyText,
  ...props
}: FilterChipProps<Value>): ReactNode {
  const { title, options, values } = props;
  const [isOpen, setIsOpen] = useState(false);
  const [firstOption, ...otherOptions] = options.filter(({ value }) => values.includes(value));
  const firstLabel = firstOption && abbreviateTitle(firstOption.label, INLINE_NAME_LENGTH);
  const valueLabel =
    firstLabel && otherOptions.length > 0
      ? t('views.filterValues', { value: firstLabel, count: otherOptions.length })
      : firstLabel;

  return (
    <>
      <Chip
        dropdown
        label={valueLabel ?? title}
        aria-label={valueLabel ? t('views.filterValue', { name: title, value: valueLabel }) : title}
        variant={valueLabel ? 'accent' : 'default'}
        dotColor={firstOption?.dotColor}
        onPress={() => setIsOpen(true)}
      />
      <MultiOptionSheet {...props} visible={isOpen} onClose={() => setIsOpen(false)}>
        {options.length === 0 && <Text color="textSecondary">{emptyText}</Text>}
      </MultiOptionSheet>
    </>
  );
}
