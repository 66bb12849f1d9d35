import type { PushMessage } from '@nowlane/core';
import { registerDevice } from '../../api/devices';
import type { ReconcilerGroup } from '../../services/reconcilerGroup';
import type { Services } from '../../services/services';
import type { Account } from '../../store/account';
import type { AccountManager } from '../../store/accountManager';
import { subscribeToState } from '../../store/subscribeToState';
import { applyGeofenceEvent, createGeofenceTarget } from '../locationReminders/geofenceMonitor';
import { applyResponse } from './alertResponses';
import { ALERT_STATUS } from './alertStatus';
import { reconcileAlerts, type AlertProcessState } from './reconcileAlerts';

export type AlertServices = Pick<
  Services,
  'notifier' | 'createPush' | 'geofencing' | 'backgroundSync'
>;

/** Registers the device each time the live channel connects, and receives its pushes. */
function startPush(
  account: Account,
  { createPush, notifier }: AlertServices,
  onMessage: (message: PushMessage) => void,
): () => void {
  const push = createPush(account.liveChannel);
  let isActive = true;

  async function sendRegistration(): Promise<void> {
    const registration = await push.register();
    if (registration) await registerDevice(account.http, registration);
  }

  const cleanups = [
    account.liveChannel.subscribe(({ type }) => {
      if (type === 'ready') sendRegistration().catch(() => undefined);
    }),
    push.onReceive(async (message) => {
      // The rows tell whether the alert still applies, and give it its buttons.
      await account.requestSync();
      if (isActive) onMessage(message);
    }),
    push.onOpen(({ alert }) => void applyResponse(account, notifier, { alert, action: 'open' })),
  ];
  return () => {
    isActive = false;
    for (const runCleanup of cleanups) runCleanup();
  };
}

/** Keeps notifications and geofences current, and handles the events for which the OS wakes the app. */
export function startAlerts(
  accountManager: AccountManager,
  { addTarget, handleOsEvent }: ReconcilerGroup,
  services: AlertServices,
): void {
  const { notifier, geofencing, backgroundSync } = services;
  const state: AlertProcessState = { pushesById: new Map(), hasScheduledAll: false };
  const alertReconciler = addTarget({
    applyState: (account) => reconcileAlerts(account, notifier, state),
    clearState() {
      state.pushesById.clear();
      return notifier.clearAll();
    },
  });
  if (geofencing) addTarget(createGeofenceTarget(geofencing));

  accountManager.addAccountEffect((account) =>
    subscribeToState(
      account.store,
      () => account.getDeviceValue(ALERT_STATUS).permission,
      alertReconciler.reconcileNow,
    ),
  );
  accountManager.addAccountEffect((account) =>
    startPush(account, services, (message) => {
      state.pushesById.set(message.alert.id, message);
      void alertReconciler.reconcileNow();
    }),
  );
  accountManager.addAccountEffect(() => {
    void backgroundSync?.setEnabled(true);
    return () => void backgroundSync?.setEnabled(false);
  });

  notifier.setResponseHandler(async (response) => {
    await handleOsEvent((account) => applyResponse(account, notifier, response));
  });
  geofencing?.setEventHandler(async (event) => {
    await handleOsEvent((account) => applyGeofenceEvent(account, event));
  });
  backgroundSync?.setHandler(() => handleOsEvent());
}
