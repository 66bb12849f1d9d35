import { acknowledgeAlert, completeAlertTask, snoozeAlert } from '@nowlane/core';
import type { NotificationResponse, Notifier } from '../../services/notifications/types';
import { createObservableValue } from '../../services/observableValue';
import type { Account } from '../../store/account';
import type { Commit } from '../../store/commitAction';

const CORE_ACTIONS = {
  open: acknowledgeAlert,
  startFocus: acknowledgeAlert,
  snooze: snoozeAlert,
  done: completeAlertTask,
};

export type AppliedResponse = NotificationResponse & { commit: Commit; appliedAtMs: number };

/** Holds a response until `AlertResponseNavigator` is mounted, which is later at a cold start. */
export const latestResponse = createObservableValue<AppliedResponse | null>(null);

/** Applies the response to the rows. It needs no screen. */
export async function applyResponse(
  account: Account,
  notifier: Notifier,
  { alert, action }: NotificationResponse,
): Promise<void> {
  const commit = account.commit((context) => CORE_ACTIONS[action](context, alert));
  latestResponse.setValue({ alert, action, commit, appliedAtMs: Date.now() });
  // Android keeps a notification after one of its buttons is pressed.
  await notifier.dismissDelivered(alert.id);
}
