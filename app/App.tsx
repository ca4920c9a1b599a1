import type {ComponentProps} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {ErrorBoundary} from './src/components';
import {AppearanceProvider} from './src/context/AppearanceProvider';
import {AppFrame} from './src/context/AppFrame';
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
        <StoreProvider device={device}>
          <AppearanceProvider>
            <AppFrame>
              <ConfirmProvider>
                <ToastProvider>
                  <DeviceGate>
                    <AppNavigator />
                  </DeviceGate>
                </ToastProvider>
              </ConfirmProvider>
            </AppFrame>
          </AppearanceProvider>
        </StoreProvider>
      </GestureHandlerRootView>
    </ErrorBoundary>
  );
}
