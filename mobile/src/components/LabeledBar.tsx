import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { ProgressBar, type ProgressSegment } from './ProgressBar';
import { Text } from './Text';

type LabeledBarProps = ProgressSegment & { label: string; value: string };

/** One row of a horizontal bar chart. */
export function LabeledBar({ label, value, ...segment }: LabeledBarProps): ReactNode {
  return (
    <View accessible style={styles.container}>
      <View style={styles.labels}>
        <Text color="textSecondary" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        <Text variant="row">{value}</Text>
      </View>
      <ProgressBar {...segment} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  labels: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
