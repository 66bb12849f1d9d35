import { getSeriesId } from '@nowlane/core';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { InlineButton } from '../../components/InlineButton';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { useToday } from '../../store/hooks';
import type { HabitEntry } from './useHabits';
import { useSetHabitDay } from './useSetHabitDay';

function CheckInRow({ habit, history }: HabitEntry): ReactNode {
  const today = useToday();
  const setHabitDay = useSetHabitDay(habit);
  const { title } = habit;
  const state = history.days.get(today);
  const isSkipped = state === 'skipped';

  function getSubtitle(): string {
    if (isSkipped) return t('habits.skippedToday');
    if (state === 'doneByMember') return t('habits.states.doneByMember');
    return history.currentStreak > 0
      ? t('habits.streak', { count: history.currentStreak })
      : t('habits.noStreak');
  }

  return (
    <ListRow
      title={title}
      subtitle={getSubtitle()}
      leading={
        <Checkbox
          label={t('tasks.completeTask', { title })}
          checked={state === 'done' || state === 'doneByMember'}
          disabled={state === 'doneByMember'}
          onChange={(checked) => setHabitDay(today, checked ? 'done' : null)}
        />
      }
      trailing={
        (state === 'open' || isSkipped) && (
          <InlineButton
            color="textSecondary"
            label={t(isSkipped ? 'habits.unskip' : 'habits.skip')}
            aria-label={t(isSkipped ? 'habits.unskipToday' : 'habits.skipToday', { title })}
            onPress={() => setHabitDay(today, isSkipped ? null : 'skipped')}
          />
        )
      }
    />
  );
}

export function TodayCheckIns({ entries }: { entries: readonly HabitEntry[] }): ReactNode {
  const today = useToday();
  const todayEntries = entries.filter(({ history }) => history.days.has(today));
  const states = todayEntries
    .map(({ history }) => history.days.get(today))
    .filter((state) => state !== 'skipped');
  const progress = {
    doneCount: states.filter((state) => state !== 'open').length,
    totalCount: states.length,
  };

  return (
    <>
      <SectionHeader
        title={t('habits.today')}
        detail={states.length > 0 ? t('habits.todayProgress', progress) : undefined}
      />
      {todayEntries.length > 0 ? (
        <ListCard>
          {todayEntries.map((entry) => (
            <CheckInRow key={getSeriesId(entry.habit)} {...entry} />
          ))}
        </ListCard>
      ) : (
        <Card>
          <Text color="textSecondary">{t('habits.nothingToday')}</Text>
        </Card>
      )}
    </>
  );
}
