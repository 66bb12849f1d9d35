import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';

/** A `ListRow` outside a card, whose content aligns with the title of its `Sheet`. */
export function SheetRow({ style, ...props }: ListRowProps): ReactNode {
  return <ListRow chevron={false} {...props} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    marginHorizontal: -SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
  },
});
