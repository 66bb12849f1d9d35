import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { TabParamList } from '../config/routes';
import { TodayScreen } from '../features/today/TodayScreen';
import { useLayout } from '../theme';
import { deferScreen } from './deferScreen';
import { PausableStore } from './PausableStore';
import { Scene } from './Scene';
import { ScreenLayout, type ScreenLayoutProps } from './ScreenLayout';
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

function TabScene({ route, children }: ScreenLayoutProps): ReactNode {
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === route.key);
  return (
    <PausableStore isPaused={!isSelected}>
      <Scene isVisible={isSelected}>
        <ScreenLayout route={route}>{children}</ScreenLayout>
      </Scene>
    </PausableStore>
  );
}

export function TabNavigator(): ReactNode {
  const { hasSidebar } = useLayout();
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={(props) => !hasSidebar && <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <TabScene route={route}>{children}</TabScene>}
    >
      {SCREENS}
    </Tab.Navigator>
  );
}
