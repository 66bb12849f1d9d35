import { getRunningSession, getTimerState, getVisibleTask } from '@nowlane/core';
import { useCallback, useState, type ReactNode } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { navigationRef } from '../../config/navigationRef';
import { t } from '../../i18n';
import { useAccount } from '../../store/hooks';
import { isLocalSession } from './localSession';
import { StartFocusContext, type FocusRequest, type StartFocus } from './useStartFocus';
import { useStartSession } from './useStartSession';

type Conflict = { request: FocusRequest; isLocal: boolean; taskTitle: string | undefined };

function openFocus({ taskId }: FocusRequest): void {
  navigationRef.navigate('Focus', taskId ? { taskId } : undefined, { pop: true });
}

export function StartFocusProvider({ children }: { children: ReactNode }): ReactNode {
  const account = useAccount();
  const startSession = useStartSession();
  const [conflict, setConflict] = useState<Conflict | null>(null);

  const startAndOpenFocus = useCallback(
    (request: FocusRequest) => {
      startSession(request);
      openFocus(request);
    },
    [startSession],
  );

  const startFocus = useCallback<StartFocus>(
    (request = {}) => {
      const { rows, now } = account.getContext();
      const session = getRunningSession(rows);
      if (session?.kind !== 'work') return startAndOpenFocus(request);
      // Focus asks for the end of the forgotten session, then offers the requested task.
      if (getTimerState(session, now).isForgotten) return openFocus(request);
      if (session.taskId === (request.taskId ?? null)) return startAndOpenFocus(request);
      setConflict({
        request,
        isLocal: isLocalSession(account, session.id),
        taskTitle: getVisibleTask(rows, session.taskId)?.title,
      });
    },
    [account, startAndOpenFocus],
  );

  return (
    <StartFocusContext value={startFocus}>
      {children}
      {conflict && (
        <ConfirmDialog
          visible
          title={t(conflict.isLocal ? 'focus.conflict.title' : 'focus.conflict.remoteTitle')}
          message={
            conflict.taskTitle
              ? t('focus.conflict.taskMessage', { title: conflict.taskTitle })
              : t('focus.conflict.message')
          }
          confirmLabel={t('focus.conflict.confirm')}
          cancelLabel={t('focus.conflict.cancel')}
          onCancel={() => setConflict(null)}
          onConfirm={() => {
            setConflict(null);
            startAndOpenFocus(conflict.request);
          }}
        />
      )}
    </StartFocusContext>
  );
}
