import {
  getRow,
  getSnoozeReminderId,
  getVisibleTask,
  isOpen,
  MINUTE_MS,
  type Alert,
} from '@nowlane/core';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useSnackbar } from '../../components/SnackbarProvider';
import { navigationRef, useCurrentRouteName } from '../../config/navigationRef';
import { t, useFormatter } from '../../i18n';
import { useAccount } from '../../store/hooks';
import { useStartFocus } from '../focus/useStartFocus';
import { abbreviateTitle } from '../tasks/taskLabels';
import { latestResponse, type AppliedResponse } from './alertResponses';

/** An older response was handled in the background, and the user has not come to see its result. */
const MAX_RESPONSE_AGE_MS = MINUTE_MS;

function openAlert({ kind, taskId }: Alert): void {
  if (taskId) navigationRef.navigate('TaskDetail', { taskId });
  else if (kind === 'timer') navigationRef.navigate('Focus', undefined, { pop: true });
  else if (kind === 'morningPrompt') navigationRef.navigate('PlanDay');
  else if (kind === 'eveningPrompt') navigationRef.navigate('WrapUp');
  else navigationRef.navigate('Reminders');
}

/** Shows the result of a response to a notification: a screen, or a snackbar with Undo. */
export function AlertResponseNavigator(): null {
  const account = useAccount();
  const startFocus = useStartFocus();
  const { showSnackbar } = useSnackbar();
  const { formatDateTime } = useFormatter();
  const response = useSyncExternalStore(latestResponse.subscribe, latestResponse.getValue);
  const isNavigationReady = useCurrentRouteName() !== undefined;

  const showResult = useEffectEvent(({ alert, action, commit }: AppliedResponse) => {
    const { rows, userId } = account.getContext();
    const task = getVisibleTask(rows, alert.taskId ?? null);
    if (action === 'startFocus' && task && isOpen(task)) return startFocus({ taskId: task.id });
    if (action === 'startFocus' || action === 'open') return openAlert(alert);
    if (!task || commit.changes.length === 0) return;
    const snoozedUntil = getRow(rows, 'reminder', getSnoozeReminderId(userId, alert))?.snoozedUntil;
    showSnackbar({
      message:
        action === 'snooze' && snoozedUntil
          ? t('reminders.snoozedUntil', { time: formatDateTime(snoozedUntil) })
          : t('tasks.completed', { title: abbreviateTitle(task.title) }),
      actionLabel: t('common.undo'),
      onAction: () => account.commit(commit.inverseAction),
    });
  });

  useEffect(() => {
    if (!response || !isNavigationReady) return;
    latestResponse.setValue(null);
    if (Date.now() - response.appliedAtMs < MAX_RESPONSE_AGE_MS) showResult(response);
  }, [response, isNavigationReady]);

  return null;
}
