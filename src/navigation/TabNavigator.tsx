import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { AccountScreen } from '@/features/account/screens/AccountScreen';
import { OrdersScreen } from '@/features/orders/screens/OrdersScreen';
import { ProjectsScreen } from '@/features/projects/screens/ProjectsScreen';

import type { TabParamList } from './routeTypes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Builds" component={ProjectsScreen} />
      <Tab.Screen name="Orders" component={OrdersScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
