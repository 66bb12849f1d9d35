import { getFocusCycle, getSessionLengthMin } from '@nowlane/core';
import { t } from '../../i18n';
import { useAccount, useAccountQuery } from '../../store/hooks';
import { startLocalSession } from './localSession';

/**
 * Returns the break that is due in the cycle.
 *
 * @param taskId The task that is offered when the break ends.
 */
export function useBreak(taskId: string | undefined): { label: string; startBreak: () => void } {
  const account = useAccount();
  const { kind, minutes } = useAccountQuery((context) => {
    const { nextBreakKind } = getFocusCycle(context);
    return { kind: nextBreakKind, minutes: getSessionLengthMin(context.settings, nextBreakKind) };
  });
  return {
    label: t('focus.actions.takeBreak', { minutes }),
    startBreak: () => startLocalSession(account, { kind, taskId }),
  };
}
