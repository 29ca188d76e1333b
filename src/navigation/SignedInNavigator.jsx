import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTheme } from 'react-native-paper';

import { useCurrentUser } from '@context/StoreContext';
import { useReminderSchedule } from '@hooks/useReminders';
import { clientRoutes } from '@screens/Clients/routes';
import { historyRoutes } from '@screens/History/routes';
import { homeRoutes } from '@screens/Home/routes';
import { saleRoutes } from '@screens/Sales/routes';
import { settingsRoutes } from '@screens/Settings/routes';
import { simulationRoutes } from '@screens/Simulation/routes';
import { syncRoutes } from '@screens/Sync/routes';
import { teamRoutes } from '@screens/Team/routes';

import { TabNavigator } from './TabNavigator';
import { useReminderNavigation } from './useReminderNavigation';

const Stack = createNativeStackNavigator();

const REP_ROUTES = [
  ...homeRoutes,
  ...clientRoutes,
  ...historyRoutes,
  ...simulationRoutes,
  ...saleRoutes,
  ...syncRoutes,
  ...settingsRoutes,
];
const SUPERVISOR_ROUTES = [...REP_ROUTES, ...teamRoutes];

export function SignedInNavigator() {
  const routes = useCurrentUser().role === 'supervisor' ? SUPERVISOR_ROUTES : REP_ROUTES;
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  useReminderSchedule();
  useReminderNavigation(navigationRef, isReady);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useTheme().navigation}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {routes.map((route) => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
