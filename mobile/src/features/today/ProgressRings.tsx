import type { DayProgress, ProgressCount } from '@nowlane/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { t, useFormatter } from '../../i18n';
import { ROW_PADDING, SPACING } from '../../theme';

/** Keeps three rings in one row, and the Now card in view. */
const MAX_FONT_SCALE = 1.4;

type LabelledRingProps = { label: string; value: string; progress: number };

const LabelledRing = memo(function LabelledRing({
  label,
  value,
  progress,
}: LabelledRingProps): ReactNode {
  return (
    <View style={styles.ring}>
      <ProgressRing progress={progress} label={label} />
      <View>
        <Text variant="button" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {value}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {label}
        </Text>
      </View>
    </View>
  );
});

function getCountProps(count: ProgressCount): Omit<LabelledRingProps, 'label'> {
  return {
    value: t('today.progress.fraction', count),
    progress: count.doneCount / Math.max(1, count.totalCount),
  };
}

export function ProgressRings({ progress }: { progress: DayProgress }): ReactNode {
  const { tasks, habits, focusMin, focusGoalMin } = progress;
  const { formatDuration } = useFormatter();
  const hasHabits = habits.totalCount > 0;
  return (
    <Card testID="progress-rings" style={[styles.card, !hasHabits && styles.twoRings]}>
      <LabelledRing label={t('today.progress.tasks')} {...getCountProps(tasks)} />
      <LabelledRing
        label={t('today.progress.focus')}
        value={formatDuration(focusMin)}
        progress={focusMin / focusGoalMin}
      />
      {hasHabits && <LabelledRing label={t('today.progress.habits')} {...getCountProps(habits)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.sm,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: SPACING.md,
  },
  twoRings: { justifyContent: 'space-around' },
  ring: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
