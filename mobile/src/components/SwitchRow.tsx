import type { ReactNode } from 'react';
import { playHaptic } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';
import { SwitchIndicator } from './SwitchIndicator';

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled' | 'style'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactNode {
  function toggleValue(): void {
    playHaptic('selection');
    onChange(!value);
  }

  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      onPress={toggleValue}
      trailing={<SwitchIndicator value={value} />}
    />
  );
}
