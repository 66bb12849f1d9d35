import { getSeriesId } from '@nowlane/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import type { ScreenProps } from '../../config/routes';
import { t } from '../../i18n';
import { SPACING, useLayout } from '../../theme';
import { useProGate } from '../entitlement/useProGate';
import { HabitSummaryCard } from '../habits/HabitSummaryCard';
import { useHabits } from '../habits/useHabits';
import { BestHoursChart } from './BestHoursChart';
import { CompletedChart, FocusChart } from './DailyCharts';
import { EstimateSection, ProjectFocusSection } from './FocusBreakdown';
import { StatisticTiles } from './StatisticTiles';
import { useInsights } from './useInsights';

const FREE_RANGE_DAYS = 7;
const PRO_RANGE_DAYS = 30;
const MAX_HABIT_COUNT = 2;
/** Below this width, at the default text size, the range chips do not fit beside the title. */
const MIN_INLINE_CHIPS_WIDTH = 375;

function HabitsSection(): ReactNode {
  const navigation = useNavigation();
  const entries = useHabits().slice(0, MAX_HABIT_COUNT);
  if (entries.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t('navigation.Habits')}
        actionLabel={t('insights.allHabits')}
        onAction={() => navigation.navigate('Habits')}
      />
      <View style={styles.habits}>
        {entries.map((entry) => (
          <HabitSummaryCard key={getSeriesId(entry.habit)} {...entry} />
        ))}
      </View>
    </>
  );
}

export function InsightsScreen({ navigation }: ScreenProps<'Insights'>): ReactNode {
  const { width, fontScale } = useLayout();
  const { hasPro, requirePro } = useProGate();
  const [isProRangeSelected, setIsProRangeSelected] = useState(false);
  const isProRange = isProRangeSelected && hasPro;
  const dayCount = isProRange ? PRO_RANGE_DAYS : FREE_RANGE_DAYS;
  const insights = useInsights(dayCount);
  const hasInlineChips = width / fontScale >= MIN_INLINE_CHIPS_WIDTH;

  const rangeChips = (
    <>
      <Chip
        label={t('common.dayCount', { count: FREE_RANGE_DAYS })}
        selected={!isProRange}
        onPress={() => setIsProRangeSelected(false)}
      />
      <Chip
        label={t('common.dayCount', { count: PRO_RANGE_DAYS })}
        icon={hasPro ? undefined : 'lock'}
        selected={isProRange}
        onPress={() => requirePro('insightsHistory', () => setIsProRangeSelected(true))}
      />
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('navigation.Insights')}
          onBack={navigation.goBack}
          actions={hasInlineChips && rangeChips}
        />
      }
    >
      {!hasInlineChips && <ChipRow>{rangeChips}</ChipRow>}
      {insights.completedCount === 0 && insights.focusSec < 60 ? (
        <EmptyState
          illustration="chart"
          title={t('insights.empty.title')}
          message={t('insights.empty.message')}
        />
      ) : (
        <>
          <StatisticTiles insights={insights} />
          <CompletedChart insights={insights} />
          <HabitsSection />
          <FocusChart insights={insights} />
          <ProjectFocusSection projects={insights.projects} />
          <BestHoursChart insights={insights} />
          <EstimateSection estimates={insights.estimates} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  habits: { gap: SPACING.md },
});
