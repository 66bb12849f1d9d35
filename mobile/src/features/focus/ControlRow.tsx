import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { playHaptic, SPACING } from '../../theme';

export type Control = { label: string; icon?: IconName; onPress: () => void };

/** Secondary buttons that share a row, and wrap when the text is large. */
export function ControlRow({ controls }: { controls: readonly Control[] }): ReactNode {
  return (
    <View style={styles.row}>
      {controls.map(({ onPress, ...control }, index) => (
        <Button
          key={index}
          {...control}
          compact
          variant="secondary"
          onPress={() => {
            playHaptic('light');
            onPress();
          }}
          style={[styles.button, { minWidth: `${90 / controls.length}%` }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
