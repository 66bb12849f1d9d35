import { useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { isDetailRoute } from '../config/routes';
import { useLayout } from '../theme';
import { deferScreen } from './deferScreen';
import { PausableStore } from './PausableStore';
import { ScreenLayout, type ScreenLayoutProps } from './ScreenLayout';
import { SplitStack as Stack } from './SplitStack';
import { TabNavigator } from './TabNavigator';

// No screen uses a modal presentation: iOS cannot present the app's sheets from beneath one.
const SCREENS = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="Templates" component={deferScreen('TemplatesScreen')} />
    <Stack.Screen
      name="Focus"
      component={deferScreen('FocusScreen')}
      options={{ animation: 'slide_from_bottom' }}
    />
    <Stack.Screen name="Habits" component={deferScreen('HabitsScreen')} />
    <Stack.Screen name="Insights" component={deferScreen('InsightsScreen')} />
    <Stack.Screen name="TaskDetail" component={deferScreen('TaskDetailScreen')} />
    <Stack.Screen name="Invitation" component={deferScreen('InvitationScreen')} />
    <Stack.Screen name="Search" component={deferScreen('SearchScreen')} />
    <Stack.Screen name="Projects" component={deferScreen('ProjectsScreen')} />
    <Stack.Screen name="ProjectDetail" component={deferScreen('ProjectDetailScreen')} />
    <Stack.Screen name="Integrations" component={deferScreen('IntegrationsScreen')} />
    <Stack.Screen name="ImportExport" component={deferScreen('ImportExportScreen')} />
    <Stack.Screen name="RecentlyDeleted" component={deferScreen('RecentlyDeletedScreen')} />
    <Stack.Screen name="Paywall" component={deferScreen('PaywallScreen')} />
    <Stack.Screen name="Reminders" component={deferScreen('RemindersScreen')} />
    <Stack.Screen name="PlanDay" component={deferScreen('PlanDayScreen')} />
    <Stack.Screen name="WrapUp" component={deferScreen('WrapUpScreen')} />
    <Stack.Screen name="Settings" component={deferScreen('SettingsScreen')} />
    <Stack.Screen name="SettingsPage" component={deferScreen('SettingsPageScreen')} />
  </>
);

function StackScene({ route, children }: ScreenLayoutProps): ReactNode {
  // The screen directly beneath the top one stays current, because a back gesture reveals it.
  const isPaused = useNavigationState(({ routes }) =>
    routes
      .filter((other) => !isDetailRoute(other))
      .slice(0, -2)
      .some(({ key }) => key === route.key),
  );
  return (
    <PausableStore isPaused={isPaused}>
      <ScreenLayout route={route}>{children}</ScreenLayout>
    </PausableStore>
  );
}

export function StackNavigator(): ReactNode {
  const { hasSidebar } = useLayout();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: hasSidebar ? 'fade' : 'default' }}
      screenLayout={({ route, children }) => <StackScene route={route}>{children}</StackScene>}
    >
      {SCREENS}
    </Stack.Navigator>
  );
}
