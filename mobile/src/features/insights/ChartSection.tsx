import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { playHaptic, SPACING } from '../../theme';
import { BarChart, type Bar } from './BarChart';

/** A chart with more bars has columns that are too narrow for a label or an exact tap. */
export const MAX_LABELED_BAR_COUNT = 7;

type ChartSectionProps = {
  title: string;
  bars: readonly Bar[];
  /** The default is the last bar. */
  defaultIndex?: number;
  /** Shown below the chart. */
  children?: ReactNode;
};

/** A titled bar chart that states the value of the selected bar. */
export function ChartSection({
  title,
  bars,
  defaultIndex = bars.length - 1,
  children,
}: ChartSectionProps): ReactNode {
  const [pressedIndex, setPressedIndex] = useState<number | null>(null);
  const selectedIndex = pressedIndex ?? defaultIndex;
  const description = bars[selectedIndex]?.description;
  const hasStepButtons = bars.length > MAX_LABELED_BAR_COUNT;

  function selectBar(index: number): void {
    playHaptic('selection');
    setPressedIndex(index);
  }

  return (
    <>
      <SectionHeader
        title={title}
        detail={hasStepButtons || pressedIndex === null ? undefined : description}
      />
      <Card style={styles.card}>
        {hasStepButtons && (
          <View style={styles.stepButtons}>
            <IconButton
              variant="plain"
              icon="chevron-left"
              label={t('insights.chart.previous', { title })}
              disabled={selectedIndex === 0}
              onPress={() => selectBar(selectedIndex - 1)}
            />
            <Text aria-live="polite" variant="label" align="center" style={styles.description}>
              {description}
            </Text>
            <IconButton
              variant="plain"
              icon="chevron-right"
              label={t('insights.chart.next', { title })}
              disabled={selectedIndex === bars.length - 1}
              onPress={() => selectBar(selectedIndex + 1)}
            />
          </View>
        )}
        <BarChart label={title} bars={bars} selectedIndex={selectedIndex} onSelect={selectBar} />
        {children}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingHorizontal: SPACING.md },
  stepButtons: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -SPACING.sm,
    marginTop: -SPACING.md,
    marginBottom: -SPACING.md,
  },
  description: { flex: 1 },
});
