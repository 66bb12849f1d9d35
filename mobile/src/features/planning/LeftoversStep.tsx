import {
  addDays,
  applyDayAssignments,
  applyLeftoverDecision,
  SPREAD_DAY_COUNT,
  spreadOverWeek,
  type DayAssignment,
  type LeftoverDecision,
  type Task,
} from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { t, useFormatter, type Formatter } from '../../i18n';
import { useAccount } from '../../store/hooks';
import { SPACING, useLayout } from '../../theme';
import { useCalendarEvents } from '../calendar/useCalendarEvents';
import { abbreviateTitle } from '../tasks/taskLabels';
import { DecisionButtons } from './DecisionButtons';
import { LeftoverCard } from './LeftoverCard';
import { PlanNotices } from './PlanNotices';
import { PlanStepScreen, StepTitle } from './PlanStepScreen';
import type { PlanFlow } from './usePlanFlow';

/** Returns "Today: 2 · Tomorrow: 1". */
function formatDayCounts(assignments: readonly DayAssignment[], formatter: Formatter): string {
  const dates = assignments.map(({ date }) => date).sort();
  return Array.from(new Set(dates), (date) =>
    t('planning.leftovers.results.dayCount', {
      day: formatter.formatRelativeDay(date),
      count: dates.lastIndexOf(date) - dates.indexOf(date) + 1,
    }),
  ).join(' · ');
}

export function LeftoversStep({ flow, task }: { flow: PlanFlow; task: Task }): ReactNode {
  const { date, leftovers } = flow;
  const count = leftovers.length;
  const account = useAccount();
  const formatter = useFormatter();
  const { isShort } = useLayout();
  const events = useCalendarEvents(date, addDays(date, SPREAD_DAY_COUNT - 1));

  function decideTask(decision: LeftoverDecision): void {
    flow.commitDecision((context) => applyLeftoverDecision(context, task.id, decision), {
      message: t(`planning.leftovers.results.${decision.type}`, {
        title: abbreviateTitle(task.title),
        day: decision.type === 'plan' ? formatter.formatRelativeDay(decision.date) : '',
      }),
      taskId: task.id,
    });
  }

  function spreadTasks(): void {
    const assignments = spreadOverWeek(account.getContext(), leftovers, date, events);
    flow.commitDecision((context) => applyDayAssignments(context, assignments), {
      message: t('planning.leftovers.results.spread', { count }),
      detail: formatDayCounts(assignments, formatter),
    });
  }

  const actions = (
    <View style={styles.actions}>
      <DecisionButtons task={task} date={date} onDecide={decideTask} />
      <Button
        variant="text"
        label={
          count === 2
            ? t('planning.leftovers.spreadBoth')
            : t('planning.leftovers.spread', { count })
        }
        onPress={spreadTasks}
      />
    </View>
  );

  return (
    <PlanStepScreen
      step="leftovers"
      onSkip={() => flow.setStep('choose')}
      footer={!isShort && actions}
    >
      <StepTitle
        title={t('planning.leftovers.title')}
        subtitle={t('planning.leftovers.subtitle', { count })}
      />
      <PlanNotices flow={flow} />
      <View style={styles.cardArea}>
        <LeftoverCard task={task} hasNext={count > 1} />
      </View>
      {isShort && actions}
    </PlanStepScreen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
  cardArea: { flexGrow: 1, justifyContent: 'center', paddingBottom: SPACING.xxl },
});
