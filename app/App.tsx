import type {ComponentProps} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ErrorBoundary} from './src/components';
import {AppearanceProvider} from './src/context/AppearanceProvider';
import {ConfirmProvider} from './src/context/ConfirmProvider';
import {StoreProvider} from './src/context/StoreProvider';
import {ToastProvider} from './src/context/ToastProvider';
import {AppNavigator} from './src/navigation/AppNavigator';
import {DeviceGate} from './src/screens/main/sync/DeviceGate';

export default function App({
  device,
}: Pick<ComponentProps<typeof StoreProvider>, 'device'>) {
  return (
    <ErrorBoundary>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <StoreProvider device={device}>
            <AppearanceProvider>
              <ConfirmProvider>
                <ToastProvider>
                  <DeviceGate>
                    <AppNavigator />
                  </DeviceGate>
                </ToastProvider>
              </ConfirmProvider>
            </AppearanceProvider>
          </StoreProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ErrorBoundary>
  );
}
