import { HOURS_PER_DAY, type Insights } from '@nowlane/core';
import type { ReactNode } from 'react';
import { Text } from '../../components/Text';
import { t, useFormatter } from '../../i18n';
import { ChartSection } from './ChartSection';

const AXIS_LABEL_HOURS = [6, 12, 18];

/** Charts focus time by hour of the day or, for a user who does not use the timer, completions. */
export function BestHoursChart({ insights }: { insights: Insights }): ReactNode {
  const { formatHour, formatDuration } = useFormatter();
  const focusMinByHour = insights.focusSecByHour.map((focusSec) => Math.round(focusSec / 60));
  const hasFocusTime = focusMinByHour.some((focusMin) => focusMin > 0);
  const values = hasFocusTime ? focusMinByHour : insights.completedCountByHour;
  const bestHour = values.indexOf(Math.max(...values));
  if (!values[bestHour]) return null;

  function getHourRange(hour: number): { start: string; end: string } {
    return { start: formatHour(hour), end: formatHour((hour + 1) % HOURS_PER_DAY) };
  }

  const bars = values.map((value, hour) => {
    const taskCount = t('common.taskCount', { count: insights.completedCountByHour[hour] ?? 0 });
    return {
      value,
      axisLabel: AXIS_LABEL_HOURS.includes(hour) ? formatHour(hour) : undefined,
      description: t('insights.chart.value', {
        label: t('format.range', getHourRange(hour)),
        value: hasFocusTime ? `${formatDuration(value)} · ${taskCount}` : taskCount,
      }),
    };
  });

  return (
    <ChartSection title={t('insights.bestHours')} bars={bars} defaultIndex={bestHour}>
      <Text variant="caption" color="textSecondary" align="center">
        {t(
          hasFocusTime ? 'insights.bestFocusHour' : 'insights.bestCompletionHour',
          getHourRange(bestHour),
        )}
      </Text>
    </ChartSection>
  );
}
