import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useLayout } from '@/hooks/use-layout';
import { ClientsScreen } from '@/screens/clients/clients-screen';
import { ContractsScreen } from '@/screens/contracts/contracts-screen';
import { ListsScreen } from '@/screens/lists/lists-screen';
import { MarketScreen } from '@/screens/market/market-screen';
import { TodayScreen } from '@/screens/today/today-screen';

import type { TabParamList } from './param-lists';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { isWide } = useLayout();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Clients" component={ClientsScreen} />
      <Tab.Screen name="Market" component={MarketScreen} />
      <Tab.Screen name="Lists" component={ListsScreen} />
      <Tab.Screen name="Contracts" component={ContractsScreen} />
    </Tab.Navigator>
  );
}
