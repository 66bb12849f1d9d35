import {
  addDays,
  applyLeftoverDecision,
  getAgenda,
  getWrapUpTasks,
  runForEach,
  type Agenda,
  type LeftoverDecision,
} from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../config/routes';
import { t, useFormatter, type Formatter } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';
import { playHaptic } from '../../theme';
import { TaskRow } from '../tasks/TaskRow';
import { formatDaySummary } from '../today/daySummary';
import { ProgressRings } from '../today/ProgressRings';
import { useCommit } from '../undo/useCommit';
import { PagedSection } from './PagedSection';
import { StepTitle } from './PlanStepScreen';
import { WrapUpRow } from './WrapUpRow';

const COMPLETED_ROW_COUNT = 5;

function formatSubtitle(agenda: Agenda, formatter: Formatter): string {
  const { focusMin } = agenda.progress;
  if (agenda.completed.length > 0) return formatDaySummary(agenda, formatter);
  if (focusMin === 0) return t('planning.wrapUp.nothingDone');
  return t('planning.wrapUp.focusOnly', { duration: formatter.formatLongDuration(focusMin) });
}

export function WrapUpScreen({ navigation }: ScreenProps<'WrapUp'>): ReactNode {
  const commit = useCommit();
  const formatter = useFormatter();
  const agenda = useAccountQuery(getAgenda);
  const { unfinished, remaining } = useAccountQuery(getWrapUpTasks);
  const [decisions, setDecisions] = useState<Record<string, LeftoverDecision>>({});
  const tomorrow = addDays(formatter.today, 1);
  const count = unfinished.length;
  const moveLabel =
    count === 2 ? t('planning.wrapUp.moveBoth') : t('planning.wrapUp.moveAll', { count });

  function getDecision(taskId: string): LeftoverDecision {
    return decisions[taskId] ?? { type: 'plan', date: tomorrow };
  }

  const movesAllToTomorrow =
    count > 0 &&
    unfinished
      .map(({ id }) => getDecision(id))
      .every((decision) => decision.type === 'plan' && decision.date === tomorrow);

  function finishDay(): void {
    commit(
      (context) =>
        runForEach(context, unfinished, (current, { id }) =>
          applyLeftoverDecision(current, id, getDecision(id)),
        ),
      {
        message: movesAllToTomorrow
          ? t('planning.movedToTomorrow', { count })
          : t('planning.wrapUp.finished'),
      },
    );
    playHaptic('success');
    navigation.goBack();
  }

  return (
    <Screen
      testID="wrap-up-screen"
      header={
        <ScreenHeader backIcon="x" backLabel={t('common.close')} onBack={navigation.goBack} />
      }
      footer={
        <Button
          icon="moon"
          label={movesAllToTomorrow ? moveLabel : t('planning.wrapUp.finish')}
          onPress={finishDay}
        />
      }
    >
      <StepTitle
        title={t('planning.wrapUp.heading')}
        subtitle={formatSubtitle(agenda, formatter)}
      />
      <ProgressRings progress={agenda.progress} />
      {agenda.completed.length + count + remaining.length === 0 && (
        <EmptyState illustration="allDone" title={t('planning.wrapUp.nothingOpen')} />
      )}
      <PagedSection
        title={t('planning.wrapUp.done')}
        items={agenda.completed}
        initialRowCount={COMPLETED_ROW_COUNT}
        renderRow={({ id, title }) => (
          <ListRow key={id} title={title} leading={<Icon name="check" color="success" />} />
        )}
      />
      <PagedSection
        title={t('planning.wrapUp.open')}
        items={unfinished}
        renderRow={(task) => (
          <WrapUpRow
            key={task.id}
            task={task}
            decision={getDecision(task.id)}
            onChange={(decision) => setDecisions({ ...decisions, [task.id]: decision })}
          />
        )}
      />
      <PagedSection
        title={t('planning.wrapUp.ahead')}
        items={remaining}
        renderRow={({ id }) => <TaskRow key={id} taskId={id} impliedDate={formatter.today} />}
      />
    </Screen>
  );
}
