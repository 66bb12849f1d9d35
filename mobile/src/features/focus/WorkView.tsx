import { extendSession, getContinuationMin, type FocusSession, type Task } from '@nowlane/core';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { useSettings } from '../../store/hooks';
import { playHaptic } from '../../theme';
import { useTaskCommands } from '../tasks/useTaskCommands';
import { useCommit } from '../undo/useCommit';
import { CaptureField } from './CaptureField';
import { ControlRow, type Control } from './ControlRow';
import { CurrentSubtaskCard } from './CurrentSubtaskCard';
import { WorkHeading } from './FocusHeading';
import { FocusLayout } from './FocusLayout';
import { SessionRing } from './SessionRing';
import { useBreak } from './useBreak';
import { usePlaySound } from './usePlaySound';
import { useSessionControls } from './useSessionControls';

function ContinuationOffer({ minutes }: { minutes: number }): ReactNode {
  const commit = useCommit();
  return (
    <>
      <Text variant="label" color="textSecondary" align="center">
        {t('focus.keepGoing.title')}
      </Text>
      <Button
        icon="play"
        label={t('focus.keepGoing.action', { minutes })}
        onPress={() => commit((context) => extendSession(context, minutes))}
      />
    </>
  );
}

type WorkViewProps = {
  session: FocusSession;
  task: Task | undefined;
  isOvertime: boolean;
};

export function WorkView({ session, task, isOvertime }: WorkViewProps): ReactNode {
  const { toggleCompletion } = useTaskCommands();
  const playSound = usePlaySound();
  const { pause, stop, extend } = useSessionControls(session);
  const { label: breakLabel, startBreak } = useBreak(task?.id);
  const settings = useSettings();
  const continuationMin = isOvertime ? getContinuationMin(session, settings) : null;
  const finishVariant = continuationMin === null ? 'primary' : 'secondary';
  const breakControl: Control = {
    label: t('focus.actions.break'),
    icon: 'coffee',
    onPress: startBreak,
  };

  function finishTask(taskId: string): void {
    playHaptic('success');
    playSound('complete');
    toggleCompletion(taskId);
  }

  return (
    <FocusLayout
      footer={
        <>
          {continuationMin !== null && <ContinuationOffer minutes={continuationMin} />}
          <ControlRow
            controls={isOvertime && task ? [breakControl, pause, stop] : [pause, stop, extend]}
          />
          {task ? (
            <Button
              variant={finishVariant}
              icon="check"
              label={t('focus.actions.complete')}
              onPress={() => finishTask(task.id)}
            />
          ) : (
            <Button variant={finishVariant} icon="coffee" label={breakLabel} onPress={startBreak} />
          )}
        </>
      }
    >
      <WorkHeading task={task} />
      <SessionRing session={session} />
      {task && <CurrentSubtaskCard taskId={task.id} />}
      <CaptureField />
    </FocusLayout>
  );
}
