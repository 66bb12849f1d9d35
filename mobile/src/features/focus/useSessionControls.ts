import {
  extendSession,
  getElapsedSec,
  pauseSession,
  resumeSession,
  stopSession,
  type FocusSession,
} from '@nowlane/core';
import { t, useFormatter } from '../../i18n';
import { useCommit } from '../undo/useCommit';
import type { Control } from './ControlRow';

const EXTENSION_MIN = 5;

export function useSessionControls(
  session: FocusSession,
): Record<'pause' | 'stop' | 'extend', Control> {
  const commit = useCommit();
  const { formatLongDuration } = useFormatter();

  function stopTimer(): void {
    const elapsedMin = getElapsedSec(session, Date.now()) / 60;
    const message =
      session.kind === 'work' && elapsedMin >= 1
        ? t('focus.stopped', { duration: formatLongDuration(elapsedMin) })
        : t('focus.stoppedEarly');
    commit(stopSession, { message });
  }

  return {
    pause: session.pausedAt
      ? { label: t('focus.actions.resume'), icon: 'play', onPress: () => commit(resumeSession) }
      : { label: t('focus.actions.pause'), icon: 'pause', onPress: () => commit(pauseSession) },
    stop: { label: t('focus.actions.stop'), icon: 'square', onPress: stopTimer },
    extend: {
      label: t('focus.actions.extend', { minutes: EXTENSION_MIN }),
      onPress: () => commit((context) => extendSession(context, EXTENSION_MIN)),
    },
  };
}
