import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

type SectionIconButtonProps = { icon: IconName; label: string; onPress: () => void };

/** The last `trailing` control of a `SectionHeader`; its icon aligns with the edge of the card. */
export function SectionIconButton(props: SectionIconButtonProps): ReactNode {
  return <IconButton {...props} variant="plain" iconSize={18} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { marginRight: -SPACING.md },
});
