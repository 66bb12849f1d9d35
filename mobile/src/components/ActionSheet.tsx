import type { ReactNode } from 'react';
import type { IconName } from './Icon';
import { Sheet, type SheetBaseProps } from './Sheet';
import { SheetRow } from './SheetRow';

export type SheetAction = {
  label: string;
  description?: string;
  icon?: IconName;
  destructive?: boolean;
  disabled?: boolean;
  /** Non-interactive content at the end of the row, such as a `Badge`. */
  trailing?: ReactNode;
  onPress: () => void;
};

type ActionSheetProps = SheetBaseProps & { subtitle?: string; actions: readonly SheetAction[] };

/** A menu. It calls `onClose` before the action, so that the action can open another sheet. */
export function ActionSheet({ actions, ...props }: ActionSheetProps): ReactNode {
  return (
    <Sheet {...props}>
      {actions.map(({ label, description, destructive, onPress, ...row }, index) => (
        <SheetRow
          key={index}
          {...row}
          title={label}
          subtitle={description}
          color={destructive ? 'danger' : undefined}
          onPress={() => {
            props.onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
