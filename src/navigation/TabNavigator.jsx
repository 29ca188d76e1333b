import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ClientListScreen } from '@screens/Clients/ClientListScreen';
import { HomeScreen } from '@screens/Home/HomeScreen';
import { SaleListScreen } from '@screens/Sales/SaleListScreen';
import { SettingsScreen } from '@screens/Settings/SettingsScreen';
import { QuickQuoteScreen } from '@screens/Simulation/QuickQuoteScreen';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Clients" component={ClientListScreen} />
      <Tab.Screen name="Simulate" component={QuickQuoteScreen} />
      <Tab.Screen name="Sales" component={SaleListScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
