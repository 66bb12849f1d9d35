import type { SheetBaseProps } from './Sheet';

export type PickerSheetProps<Value> = SheetBaseProps & {
  value: Value | null;
  onChange: (value: Value) => void;
  /** Adds a Clear button while `value` is set. */
  onClear?: () => void;
};

type PickerActions<Value> = { commitValue: (value: Value) => void; clearValue?: () => void };

/** Both actions call `onClose` first, so that the caller's handler can open another sheet. */
export function createPickerActions<Value>({
  value,
  onChange,
  onClear,
  onClose,
}: PickerSheetProps<Value>): PickerActions<Value> {
  function commitValue(nextValue: Value): void {
    onClose();
    onChange(nextValue);
  }

  function clearValue(): void {
    onClose();
    onClear?.();
  }

  return { commitValue, clearValue: onClear && value !== null ? clearValue : undefined };
}
