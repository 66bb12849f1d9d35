import { getSeriesId } from '@nowlane/core';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { useScrollContentStyle } from '../../components/useScrollContentStyle';
import { VirtualList } from '../../components/VirtualList';
import type { ScreenProps } from '../../config/routes';
import { t } from '../../i18n';
import { useQuickAdd, useQuickAddDefaults } from '../quickAdd/useQuickAdd';
import { HabitCard } from './HabitCard';
import { TodayCheckIns } from './TodayCheckIns';
import { useHabits } from './useHabits';

const HABIT_DEFAULTS = { isHabit: true };

const SUGGESTIONS = [
  { name: 'water', icon: 'droplet' },
  { name: 'walk', icon: 'wind' },
  { name: 'plants', icon: 'sun' },
] as const;

function HabitsEmptyState(): ReactNode {
  const { openQuickAdd } = useQuickAdd();
  return (
    <EmptyState
      illustration="habit"
      title={t('habits.empty.title')}
      message={t('habits.empty.message')}
    >
      <ListCard>
        {SUGGESTIONS.map(({ name, icon }) => {
          const text = t(`habits.suggestions.${name}`);
          return (
            <ListRow
              key={name}
              icon={icon}
              title={text}
              onPress={() => openQuickAdd({ ...HABIT_DEFAULTS, text })}
            />
          );
        })}
        <ListRow
          icon="plus"
          color="accent"
          title={t('habits.empty.custom')}
          onPress={() => openQuickAdd(HABIT_DEFAULTS)}
        />
      </ListCard>
    </EmptyState>
  );
}

export function HabitsScreen({ navigation }: ScreenProps<'Habits'>): ReactNode {
  const entries = useHabits();
  const contentStyle = useScrollContentStyle();
  const { openQuickAdd } = useQuickAdd();
  useQuickAddDefaults(HABIT_DEFAULTS);
  const isEmpty = entries.length === 0;

  return (
    <Screen
      scrollable={isEmpty}
      padded={isEmpty}
      header={
        <ScreenHeader
          title={t('navigation.Habits')}
          onBack={navigation.goBack}
          actions={
            <IconButton
              icon="plus"
              label={t('habits.add')}
              onPress={() => openQuickAdd(HABIT_DEFAULTS)}
            />
          }
        />
      }
    >
      {isEmpty ? (
        <HabitsEmptyState />
      ) : (
        <VirtualList
          data={entries}
          keyExtractor={({ habit }) => getSeriesId(habit)}
          renderItem={({ item }) => <HabitCard {...item} />}
          contentContainerStyle={contentStyle}
          ListHeaderComponent={
            <>
              <TodayCheckIns entries={entries} />
              <SectionHeader title={t('habits.history')} />
            </>
          }
        />
      )}
    </Screen>
  );
}
