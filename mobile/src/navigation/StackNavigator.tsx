import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { ErrorBoundary } from '../components/ErrorBoundary';
import type { StackParamList } from '../config/routes';
import { deferScreen } from './deferScreen';
import { FloatingBarInset } from './FloatingBarInset';
import { Scene } from './Scene';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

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
    <Stack.Screen name="RecentlyDeleted" component={deferScreen('RecentlyDeletedScreen')} />
    <Stack.Screen name="Paywall" component={deferScreen('PaywallScreen')} />
    <Stack.Screen name="Reminders" component={deferScreen('RemindersScreen')} />
    <Stack.Screen name="PlanDay" component={deferScreen('PlanDayScreen')} />
    <Stack.Screen name="WrapUp" component={deferScreen('WrapUpScreen')} />
    <Stack.Screen name="Settings" component={deferScreen('SettingsScreen')} />
    <Stack.Screen name="SettingsPage" component={deferScreen('SettingsPageScreen')} />
  </>
);

// In a browser, any other presentation applies `display: none` to the screens beneath.
const PRESENTATION = Platform.OS === 'web' ? 'transparentModal' : 'card';

function StackScene({ children }: { children: ReactNode }): ReactNode {
  return <Scene isVisible={useIsFocused()}>{children}</Scene>;
}

export function StackNavigator(): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, presentation: PRESENTATION }}
      screenLayout={({ route, children }) => (
        <FloatingBarInset routeName={route.name}>
          <StackScene>
            <ErrorBoundary>{children}</ErrorBoundary>
          </StackScene>
        </FloatingBarInset>
      )}
    >
      {SCREENS}
    </Stack.Navigator>
  );
}
