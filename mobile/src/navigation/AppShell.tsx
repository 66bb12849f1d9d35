import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { SnackbarProvider } from '../components/SnackbarProvider';
import { navigationRef, useCurrentRouteName } from '../config/navigationRef';
import { StartFocusProvider } from '../features/focus/StartFocusProvider';
import { QuickAddProvider } from '../features/quickAdd/QuickAddProvider';
import { AlertHost } from '../features/reminders/AlertHost';
import { SyncBannerLayout } from '../features/sync/SyncBannerLayout';
import { TaskActionsProvider } from '../features/tasks/TaskActionsProvider';
import { t } from '../i18n';
import { useTheme } from '../theme';
import { DeferredScreenPreloader } from './deferScreen';
import { FloatingBarInset, FloatingTimerPill } from './FloatingBarInset';
import { linking } from './linking';
import { StackNavigator } from './StackNavigator';

function CurrentRouteInset({ children }: { children: ReactNode }): ReactNode {
  return <FloatingBarInset routeName={useCurrentRouteName()}>{children}</FloatingBarInset>;
}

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
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <CurrentRouteInset>
        <SnackbarProvider>
          <QuickAddProvider>
            <StartFocusProvider>
              <TaskActionsProvider>
                <AlertHost />
                <SyncBannerLayout>
                  <StackNavigator />
                </SyncBannerLayout>
                <FloatingTimerPill />
              </TaskActionsProvider>
              <DeferredScreenPreloader />
            </StartFocusProvider>
          </QuickAddProvider>
        </SnackbarProvider>
      </CurrentRouteInset>
    </NavigationContainer>
  );
}
