import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Sheet, type SheetBaseProps } from './Sheet';
import { SheetRow } from './SheetRow';

export type OptionValue = string | number | boolean | null;

export type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  dotColor?: string;
  leading?: ReactNode;
  disabled?: boolean;
};

type OptionSheetProps<Value> = SheetBaseProps & {
  subtitle?: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: Value) => void;
  /** Content below the options. */
  children?: ReactNode;
};

/** A single choice: selecting an option calls `onClose`, then `onChange`. See `MultiOptionSheet`. */
export function OptionSheet<Value extends OptionValue>({
  options,
  value: selectedValue,
  onChange,
  children,
  ...props
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet {...props}>
      <View role="radiogroup" aria-label={props.title}>
        {options.map(({ value, label, description, ...row }) => {
          const isSelected = value === selectedValue;
          return (
            <SheetRow
              key={String(value)}
              {...row}
              role="radio"
              aria-checked={isSelected}
              title={label}
              subtitle={description}
              color={isSelected ? 'accent' : undefined}
              trailing={isSelected && <Icon name="check" color="accent" />}
              onPress={() => {
                props.onClose();
                onChange(value);
              }}
            />
          );
        })}
      </View>
      {children}
    </Sheet>
  );
}
