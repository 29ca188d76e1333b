import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTheme } from 'react-native-paper';

import { clientRoutes } from '@screens/Clients/routes';
import { historyRoutes } from '@screens/History/routes';
import { saleRoutes } from '@screens/Sales/routes';
import { settingsRoutes } from '@screens/Settings/routes';
import { simulationRoutes } from '@screens/Simulation/routes';
import { syncRoutes } from '@screens/Sync/routes';
import { teamRoutes } from '@screens/Team/routes';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const ROUTES = [
  ...clientRoutes,
  ...historyRoutes,
  ...simulationRoutes,
  ...saleRoutes,
  ...syncRoutes,
  ...teamRoutes,
  ...settingsRoutes,
];

export function SignedInNavigator() {
  return (
    <NavigationContainer theme={useTheme().navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {ROUTES.map((route) => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
