import type { ReactNode } from 'react';
import { CheckboxIndicator } from './CheckboxIndicator';
import type { Option, OptionValue } from './OptionSheet';
import { PickerFooter } from './PickerFooter';
import { Sheet, type SheetBaseProps } from './Sheet';
import { SheetRow } from './SheetRow';

type MultiOptionSheetProps<Value> = SheetBaseProps & {
  subtitle?: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
  /** Content below the options. */
  children?: ReactNode;
};

/** A multiple choice: every toggle calls `onChange`, and the sheet stays open. */
export function MultiOptionSheet<Value extends OptionValue>({
  options,
  values,
  onChange,
  children,
  ...props
}: MultiOptionSheetProps<Value>): ReactNode {
  return (
    <Sheet {...props} footer={<PickerFooter onClear={() => onChange([])} onDone={props.onClose} />}>
      {options.map(({ value, label, description, ...row }) => {
        const isSelected = values.includes(value);
        return (
          <SheetRow
            key={String(value)}
            {...row}
            role="checkbox"
            aria-checked={isSelected}
            title={label}
            subtitle={description}
            trailing={<CheckboxIndicator checked={isSelected} />}
            onPress={() =>
              onChange(isSelected ? values.filter((other) => other !== value) : [...values, value])
            }
          />
        );
      })}
      {children}
    </Sheet>
  );
}
