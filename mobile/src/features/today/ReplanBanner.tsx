import {
  addDays,
  applySchedule,
  computeReplan,
  runForEach,
  setPlannedDate,
  type DaySchedule,
} from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { t } from '../../i18n';
import { useAccount, useToday } from '../../store/hooks';
import { playHaptic, SPACING } from '../../theme';
import { useCalendarEvents } from '../calendar/useCalendarEvents';
import { UnscheduledList } from '../planning/UnscheduledList';
import { useCommitGroup } from '../planning/useCommitGroup';

/** Stays mounted while the banner is hidden, because a replan hides it and then opens the sheet. */
export function ReplanBanner({ isRunningLate }: { isRunningLate: boolean }): ReactNode {
  const account = useAccount();
  const today = useToday();
  const events = useCalendarEvents(today);
  const { commitStep, confirmSteps } = useCommitGroup();
  const [partialSchedule, setPartialSchedule] = useState<DaySchedule | null>(null);
  const unscheduled = partialSchedule?.unscheduled ?? [];

  function finishReplan(message: string = t('today.late.replanned')): void {
    setPartialSchedule(null);
    confirmSteps(message);
  }

  function replanDay(): void {
    const schedule = computeReplan(account.getContext(), events);
    commitStep((context) => applySchedule(context, schedule));
    playHaptic('light');
    if (schedule.unscheduled.length > 0) setPartialSchedule(schedule);
    else finishReplan();
  }

  function moveToTomorrow(): void {
    commitStep((context) =>
      runForEach(context, unscheduled, (current, { taskId }) =>
        setPlannedDate(current, taskId, addDays(today, 1)),
      ),
    );
    finishReplan(t('planning.movedToTomorrow', { count: unscheduled.length }));
  }

  return (
    <>
      {isRunningLate && (
        <Banner
          tone="accent"
          icon="clock"
          message={t('today.late.title')}
          actionLabel={t('today.late.action')}
          onAction={replanDay}
        />
      )}
      {partialSchedule && (
        <Sheet
          visible
          title={t('today.late.overflowTitle', { count: unscheduled.length })}
          subtitle={partialSchedule.blocks.length > 0 ? t('today.late.overflowHint') : undefined}
          onClose={() => finishReplan()}
          footer={
            <View style={styles.actions}>
              <Button label={t('tasks.moveToTomorrow')} onPress={moveToTomorrow} />
              <Button variant="text" label={t('today.late.keep')} onPress={() => finishReplan()} />
            </View>
          }
        >
          <UnscheduledList items={unscheduled} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexGrow: 1, gap: SPACING.xs },
});
