import type { FocusSession, Task } from '@nowlane/core';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { t } from '../../i18n';
import { CaptureField } from './CaptureField';
import { ControlRow } from './ControlRow';
import { FocusHeading } from './FocusHeading';
import { FocusLayout } from './FocusLayout';
import { NextTaskCard } from './NextTaskCard';
import { SessionRing } from './SessionRing';
import { useSessionControls } from './useSessionControls';
import { useStartFocus } from './useStartFocus';

type BreakViewProps = { session: FocusSession; nextTask: Task | undefined };

export function BreakView({ session, nextTask }: BreakViewProps): ReactNode {
  const startFocus = useStartFocus();
  const { pause, stop, extend } = useSessionControls(session);
  return (
    <FocusLayout
      overline={t('focus.actions.break')}
      footer={
        <>
          <ControlRow controls={[pause, stop, extend]} />
          <Button
            icon="play"
            label={t('focus.actions.backToWork')}
            onPress={() => startFocus({ taskId: nextTask?.id })}
          />
        </>
      }
    >
      <FocusHeading title={t(`focus.kinds.${session.kind}`)} caption={t('focus.breakHint')} />
      <SessionRing session={session} />
      {nextTask && <NextTaskCard task={nextTask} />}
      <CaptureField />
    </FocusLayout>
  );
}
