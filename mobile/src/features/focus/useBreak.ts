import { getFocusCycle, getSessionLengthMin } from '@nowlane/core';
import { t } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';
import { useStartSession } from './useStartSession';

/**
 * Returns the break that is due in the cycle.
 *
 * @param taskId The task that is offered when the break ends.
 */
export function useBreak(taskId: string | undefined): { label: string; startBreak: () => void } {
  const startSession = useStartSession();
  const { kind, minutes } = useAccountQuery((context) => {
    const { nextBreakKind } = getFocusCycle(context);
    return { kind: nextBreakKind, minutes: getSessionLengthMin(context.settings, nextBreakKind) };
  });
  return {
    label: t('focus.actions.takeBreak', { minutes }),
    startBreak: () => startSession({ kind, taskId }),
  };
}
