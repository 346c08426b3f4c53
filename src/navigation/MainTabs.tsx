import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { DashboardScreen } from '../screens/Dashboard/DashboardScreen';
import { LabelsScreen } from '../screens/Labels/LabelsScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { ScanScreen } from '../screens/Scan/ScanScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import type { TabParamList } from '../types/navigation';
import { FloatingTabBar } from './FloatingTabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function MainTabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Scan" component={ScanScreen} />
      <Tab.Screen name="Labels" component={LabelsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
