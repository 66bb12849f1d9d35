import { getWeekday, type DayActivity, type Insights } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dot } from '../../components/Dot';
import { Text } from '../../components/Text';
import { t, useFormatter } from '../../i18n';
import { SPACING, useTheme } from '../../theme';
import type { Bar } from './BarChart';
import { ChartSection, MAX_LABELED_BAR_COUNT } from './ChartSection';

/** Adds the date to each bar of `createBar`. A long range has one axis label per week. */
function useDayBars(days: readonly DayActivity[], createBar: (day: DayActivity) => Bar): Bar[] {
  const { formatWeekday, formatAxisDate, formatRelativeDay } = useFormatter();
  return days.map((day, index) => {
    const { valueLabel, ...bar } = createBar(day);
    const description = t('insights.chart.value', {
      label: formatRelativeDay(day.date, 'past'),
      value: bar.description,
    });
    if (days.length <= MAX_LABELED_BAR_COUNT)
      return {
        ...bar,
        description,
        valueLabel,
        axisLabel: formatWeekday(getWeekday(day.date), 'narrow'),
      };
    const hasAxisLabel = (days.length - 1 - index) % 7 === 3;
    return { ...bar, description, axisLabel: hasAxisLabel ? formatAxisDate(day.date) : undefined };
  });
}

export function CompletedChart({ insights }: { insights: Insights }): ReactNode {
  const bars = useDayBars(insights.days, ({ completedCount }) => ({
    value: completedCount,
    valueLabel: String(completedCount),
    description: t('common.taskCount', { count: completedCount }),
  }));
  return <ChartSection key={bars.length} title={t('insights.completedPerDay')} bars={bars} />;
}

export function FocusChart({ insights }: { insights: Insights }): ReactNode {
  const { colors } = useTheme();
  const { formatDuration } = useFormatter();
  const bars = useDayBars(insights.days, ({ focusSec, overtimeSec }) => {
    const focusMin = Math.round(focusSec / 60);
    const overtimeMin = Math.round(overtimeSec / 60);
    const duration = formatDuration(focusMin);
    return {
      value: focusMin,
      overtimeValue: overtimeMin,
      valueLabel: String(focusMin),
      description:
        overtimeMin > 0
          ? t('insights.withOvertime', { duration, overtime: formatDuration(overtimeMin) })
          : duration,
    };
  });
  const totalOvertimeMin = Math.round(insights.overtimeSec / 60);
  if (bars.every(({ value }) => value === 0)) return null;

  return (
    <ChartSection key={bars.length} title={t('insights.focusMinutes')} bars={bars}>
      {totalOvertimeMin > 0 && (
        <View style={styles.legend}>
          <Dot color={colors.danger} />
          <Text variant="caption" color="textSecondary" style={styles.legendText}>
            {t('insights.totalOvertime', { duration: formatDuration(totalOvertimeMin) })}
          </Text>
        </View>
      )}
    </ChartSection>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  legendText: { flexShrink: 1 },
});
