import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { startTimerMonitor } from '../features/focus/timerMonitor';
import { startEntitlementCache } from '../features/entitlement/entitlementCache';
import { receiveEntry } from '../features/externalEntry/pendingEntries';
import { startAlerts } from '../features/reminders/startAlerts';
import { startConnectionMonitor } from '../features/sync/connectionMonitor';
import { startWidgets } from '../features/widgets/startWidgets';
import { createTimerActivityTarget } from '../features/widgets/timerActivity';
import { createReconcilerGroup } from '../services/reconcilerGroup';
import type { Services } from '../services/services';
import { AccountManager } from '../store/accountManager';
import { startMinuteClock } from './minuteClock';

/**
 * Starts everything that runs without a screen. It is called at module scope, so it also runs when
 * the OS launches the app in the background.
 */
export function startRuntime(services: Services): AccountManager {
  AppState.addEventListener('change', (appState) => focusManager.setFocused(appState === 'active'));

  const accountManager = new AccountManager(services);
  accountManager.addAccountEffect(startMinuteClock);
  accountManager.addAccountEffect((account) => startTimerMonitor(account, services.soundPlayer));
  accountManager.addAccountEffect(startConnectionMonitor);
  accountManager.addAccountEffect((account) => startEntitlementCache(account, services));

  // Before `startAlerts`, which clears the notification response that launched the app.
  services.listenForEntries(receiveEntry);
  const reconcilers = createReconcilerGroup(accountManager);
  startAlerts(accountManager, reconcilers, services);
  const { homeWidgets, liveActivity } = services;
  if (homeWidgets) startWidgets(accountManager, reconcilers, homeWidgets);
  if (liveActivity) reconcilers.addTarget(createTimerActivityTarget(liveActivity));

  void accountManager.restoreSession();
  return accountManager;
}
