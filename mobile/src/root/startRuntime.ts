import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { startTimerMonitor } from '../features/focus/timerMonitor';
import { startEntitlementCache } from '../features/entitlement/entitlementCache';
import { startAlerts } from '../features/reminders/startAlerts';
import { startConnectionMonitor } from '../features/sync/connectionMonitor';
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
  startAlerts(accountManager, services);

  void accountManager.restoreSession();
  return accountManager;
}
