import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { CalendarScreen } from '@screens/calendar/CalendarScreen';
import { CareScreen } from '@screens/care/CareScreen';
import { HomeScreen } from '@screens/home/HomeScreen';
import { InsightsScreen } from '@screens/insights/InsightsScreen';
import { LogTabScreen } from '@screens/log/LogTabScreen';
import { screenLayout } from './screenLayout';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

const tabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

export function MainTabs(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={tabBar}
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Calendar" component={CalendarScreen} />
      <Tabs.Screen name="Log" component={LogTabScreen} />
      <Tabs.Screen name="Insights" component={InsightsScreen} />
      <Tabs.Screen name="Care" component={CareScreen} />
    </Tabs.Navigator>
  );
}
