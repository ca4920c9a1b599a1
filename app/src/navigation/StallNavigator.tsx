import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {NavigationContainer} from '@react-navigation/native';
import {useEffect} from 'react';
import {Calendar} from '../components/dates/Calendar';
import {preloadSheets, SheetsProvider} from '../screens/main/sheets';
import {useWide} from '../theme';
import {keysOf, loadSpeller} from '../utils';
import {guarded} from './guarded';
import {linking} from './linking';
import {TabBar} from './TabBar';
import {stackOf, tabs} from './tabs';
import {TabStack} from './TabStack';
import {useContainerProps} from './useContainerProps';

const Tabs = createBottomTabNavigator();
const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;
const atHome = {routes: [{name: stackOf('Home')}]};

const preloadAfterMs = 1500;

/** Once the first screen shows, fetches the others, so that none waits for a signal later. */
function usePreload() {
  useEffect(() => {
    const timer = setTimeout(() => {
      const parts = [...Object.values(guarded), Calendar];
      void Promise.allSettled([
        ...parts.map(part => part.preload()),
        loadSpeller(),
        preloadSheets(),
      ]);
    }, preloadAfterMs);
    return () => clearTimeout(timer);
  }, []);
}

interface Props {
  /** Whether to open what the browser's address names, or else Home. */
  followAddress: boolean;
  onReady: () => void;
}

export function StallNavigator({followAddress, onReady}: Props) {
  const wide = useWide();
  usePreload();
  return (
    <NavigationContainer
      {...useContainerProps()}
      linking={linking}
      initialState={followAddress ? undefined : atHome}
      onReady={onReady}>
      <SheetsProvider>
        <Tabs.Navigator
          tabBar={tabBar}
          backBehavior="fullHistory"
          screenOptions={{
            headerShown: false,
            tabBarPosition: wide ? 'left' : 'bottom',
          }}>
          {keysOf(tabs).map(tab => (
            <Tabs.Screen key={tab} name={stackOf(tab)}>
              {() => <TabStack tab={tab} />}
            </Tabs.Screen>
          ))}
        </Tabs.Navigator>
      </SheetsProvider>
    </NavigationContainer>
  );
}
