import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTheme } from 'react-native-paper';

import { PasswordResetScreen } from '@screens/Auth/PasswordResetScreen';
import { SignInScreen } from '@screens/Auth/SignInScreen';

const Stack = createNativeStackNavigator();

export function SignedOutNavigator() {
  return (
    <NavigationContainer theme={useTheme().navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="PasswordReset">
          {({ navigation, route }) => (
            <PasswordResetScreen initialEmail={route.params.email} onClose={navigation.goBack} />
          )}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
