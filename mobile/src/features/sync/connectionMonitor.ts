import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Account } from '../../store/account';
import { statusChanged } from '../../store/status';

/** Syncs at launch, on reconnect and on foreground, and stores pending edits on background. */
export function startConnectionMonitor({
  store,
  liveChannel,
  requestSync,
  flushStore,
}: Account): () => void {
  function resumeSync(): void {
    liveChannel.connect();
    void requestSync();
  }

  // Sync requests measure reachability, so NetInfo need not poll its third-party default address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let wasConnected = true;
  const unsubscribeNetwork = NetInfo.addEventListener((network) => {
    const isConnected = network.isConnected !== false;
    if (isConnected === wasConnected) return;
    wasConnected = isConnected;
    if (isConnected) return resumeSync();
    liveChannel.disconnect();
    store.dispatch(statusChanged({ isOffline: true }));
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') resumeSync();
    else void flushStore();
  });
  resumeSync();

  return () => {
    unsubscribeNetwork();
    appStateSubscription.remove();
  };
}
