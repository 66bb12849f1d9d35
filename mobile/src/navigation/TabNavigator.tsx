import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import type { TabParamList } from '../config/routes';
import { TodayScreen } from '../features/today/TodayScreen';
import { deferScreen } from './deferScreen';
import { FloatingBarInset } from './FloatingBarInset';
import { PausedWhenHidden } from './PausedWhenHidden';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

const SCREENS = (
  <>
    <Tab.Screen name="Today" component={TodayScreen} />
    <Tab.Screen name="Views" component={deferScreen('ViewsScreen')} />
    <Tab.Screen name="Calendar" component={deferScreen('CalendarScreen')} />
    <Tab.Screen name="More" component={deferScreen('MoreScreen')} />
  </>
);

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <PausedWhenHidden routeKey={route.key}>
          <FloatingBarInset routeName={route.name}>
            <ErrorBoundary>{children}</ErrorBoundary>
          </FloatingBarInset>
        </PausedWhenHidden>
      )}
    >
      {SCREENS}
    </Tab.Navigator>
  );
}
