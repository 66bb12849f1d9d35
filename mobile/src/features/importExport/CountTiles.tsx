import type { ImportCounts } from '@nowlane/core/import';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { t, useFormatter } from '../../i18n';
import { SPACING } from '../../theme';

const COUNT_NAMES = [
  'newTasks',
  'updatedTasks',
  'subtasks',
  'projects',
  'otherRows',
  'existingTasks',
] as const;

export function CountTiles({ counts }: { counts: ImportCounts }): ReactNode {
  const { locale } = useFormatter();
  return (
    <View style={styles.grid}>
      {COUNT_NAMES.filter((name) => name === 'newTasks' || counts[name] > 0).map((name) => (
        <Card
          key={name}
          accessible
          variant="raised"
          testID={`import-count-${name}`}
          style={styles.tile}
        >
          <Text variant="heading" color={name === 'newTasks' ? 'accent' : 'text'}>
            {counts[name].toLocaleString(locale)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(`importExport.preview.counts.${name}`, { count: counts[name] })}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexGrow: 1, minWidth: '30%', padding: SPACING.md },
});
