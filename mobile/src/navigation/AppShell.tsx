import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { SnackbarProvider } from '../components/SnackbarProvider';
import { navigationRef } from '../config/navigationRef';
import { PendingQuickAddOpener } from '../features/externalEntry/PendingQuickAddOpener';
import { StartFocusProvider } from '../features/focus/StartFocusProvider';
import { KeyboardShortcuts } from '../features/keyboard/KeyboardShortcuts';
import { QuickAddProvider } from '../features/quickAdd/QuickAddProvider';
import { AlertHost } from '../features/reminders/AlertHost';
import { SyncBannerLayout } from '../features/sync/SyncBannerLayout';
import { TaskActionsProvider } from '../features/tasks/TaskActionsProvider';
import { useTheme } from '../theme';
import { DeferredScreenPreloader } from './deferScreen';
import { DocumentTitle } from './DocumentTitle';
import { FloatingTimerPill } from './FloatingBarInset';
import { linking } from './linking';
import { SidebarLayout } from './sidebar/SidebarLayout';
import { StackNavigator } from './StackNavigator';
import { WindowInsets } from './WindowInsets';

/** The navigators, and the providers and overlays that all screens share. */
export function AppShell(): ReactNode {
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <WindowInsets>
        <SnackbarProvider>
          <QuickAddProvider>
            <StartFocusProvider>
              <TaskActionsProvider>
                <SidebarLayout>
                  <AlertHost />
                  <SyncBannerLayout>
                    <StackNavigator />
                  </SyncBannerLayout>
                </SidebarLayout>
                <FloatingTimerPill />
                {Platform.OS === 'web' && <KeyboardShortcuts />}
                {Platform.OS === 'web' && <DocumentTitle />}
              </TaskActionsProvider>
              <DeferredScreenPreloader />
              <PendingQuickAddOpener />
            </StartFocusProvider>
          </QuickAddProvider>
        </SnackbarProvider>
      </WindowInsets>
    </NavigationContainer>
  );
}
