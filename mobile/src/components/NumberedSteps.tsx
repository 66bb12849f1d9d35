import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { Badge } from './Badge';
import { Text } from './Text';

export function NumberedSteps({ steps }: { steps: readonly string[] }): ReactNode {
  return (
    <View style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <Badge tone="accent" label={index + 1} style={styles.number} />
          <Text style={styles.text}>{step}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  number: { minWidth: 24, minHeight: 24, justifyContent: 'center' },
  text: { flex: 1 },
});
