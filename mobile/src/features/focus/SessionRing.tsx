import type { FocusSession } from '@nowlane/core';
import type { ReactNode } from 'react';
import { Text } from '../../components/Text';
import { t, useFormatter } from '../../i18n';
import { TimerRing } from './TimerRing';
import { useTimerDisplay } from './useTimer';

export function SessionRing({ session }: { session: FocusSession }): ReactNode {
  const { formatTime } = useFormatter();
  const { endsAt, isOvertime, ...ring } = useTimerDisplay(session);

  function getCaption(): string {
    if (!endsAt) return t('focus.timer.paused');
    if (!isOvertime) return t('focus.timer.endsAt', { time: formatTime(endsAt) });
    return t(session.kind === 'work' ? 'focus.timer.overtime' : 'focus.timer.breakOver');
  }

  return (
    <TimerRing {...ring}>
      <Text aria-live="polite" variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
        {getCaption()}
      </Text>
    </TimerRing>
  );
}
