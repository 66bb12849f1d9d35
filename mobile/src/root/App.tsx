import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { GestureRoot } from '../components/GestureRoot';
import { SignInScreen } from '../features/auth/SignInScreen';
import { StorageLockedScreen } from '../features/sync/StorageLockedScreen';
import { StorageUnreadableScreen } from '../features/sync/StorageUnreadableScreen';
import { ServicesContext, type Services } from '../services/services';
import type { AccountManager, SessionState } from '../store/accountManager';
import { AccountManagerContext } from '../store/hooks';
import { ThemeProvider, useAppFonts } from '../theme';
import { QueryProvider } from './QueryProvider';
import { SignedInApp } from './SignedInApp';

function SessionContent({ session }: { session: SessionState }): ReactNode {
  if (session.status === 'signedIn')
    return <SignedInApp key={session.account.userId} account={session.account} />;
  return (
    <ThemeProvider preference="system">
      <QueryProvider>
        {session.status === 'signedOut' && <SignInScreen reason={session.reason} />}
        {session.status === 'storageLocked' && <StorageLockedScreen />}
        {session.status === 'storageUnreadable' && <StorageUnreadableScreen />}
      </QueryProvider>
    </ThemeProvider>
  );
}

type AppProps = { services: Services; accountManager: AccountManager };

export function App({ services, accountManager }: AppProps): ReactNode {
  const session = useSyncExternalStore(accountManager.subscribe, accountManager.getState);
  const isReady = useAppFonts() && session.status !== 'loading';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <GestureRoot style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ErrorBoundary>
          <ServicesContext value={services}>
            <AccountManagerContext value={accountManager}>
              {isReady && <SessionContent session={session} />}
            </AccountManagerContext>
          </ServicesContext>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
