import type { ReactNode } from 'react';
import { Platform, StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../theme';

/** Draws the state of a switch; the enclosing row is the control. */
export function SwitchIndicator({ value }: { value: boolean }): ReactNode {
  const { colors } = useTheme();
  const colorProps =
    Platform.OS === 'android'
      ? {
          trackColor: { true: colors.accentBorder },
          thumbColor: value ? colors.accent : colors.textSecondary,
        }
      : { trackColor: { true: colors.accent } };
  return (
    <View aria-hidden style={styles.container}>
      <Switch value={value} {...colorProps} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { pointerEvents: 'none' } });
