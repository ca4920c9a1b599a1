import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {OpeningStallScreen} from '../screens/auth/OpeningStallScreen';
import {ServerScreen} from '../screens/auth/ServerScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {StallPickerScreen} from '../screens/auth/StallPickerScreen';
import {usePhase} from '../store/hooks';
import type {AuthParams} from './types';
import {useContainerProps} from './useContainerProps';

const Stack = createNativeStackNavigator<AuthParams>();

/** It leaves the browser's address alone, so a link still leads to its screen after sign-in. */
export function AuthNavigator() {
  const {phase} = usePhase();
  return (
    <NavigationContainer {...useContainerProps()}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {phase === 'signedOut' && (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="Server" component={ServerScreen} />
          </>
        )}
        {phase === 'pickStall' && (
          <Stack.Screen name="StallPicker" component={StallPickerScreen} />
        )}
        {(phase === 'loadingStall' || phase === 'ready') && (
          <Stack.Screen name="OpeningStall" component={OpeningStallScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
