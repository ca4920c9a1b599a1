import {
  NavigationProvider,
  useIsFocused,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, Text} from '../components';
import {RestsWhileHidden} from '../context/RestsWhileHidden';
import {size, space, themedStyles, useWide} from '../theme';
import {keysOf} from '../utils';
import {guarded} from './guarded';
import {routes, type RouteName, type RouteParams} from './hooks';
import {screens} from './screens';
import {StallBar} from './StallBar';
import {tabs, type TabName} from './tabs';

const Stack = createNativeStackNavigator<RouteParams>();
type NavigatorProps = Required<ComponentProps<typeof Stack.Navigator>>;

function FirstScreen({covered}: {covered: boolean}) {
  const route = useRoute();
  const Content = guarded[route.name as TabName];
  return (
    <RestsWhileHidden hidden={covered}>
      <StallBar />
      <Content route={route} navigation={useNavigation()} />
    </RestsWhileHidden>
  );
}

/** In a wide window the first screen stands beside the stack, and this takes its place in it. */
function StackBottom({route}: {route: {name: TabName}}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const pageOpen = useNavigationState(({index}) => index > 0);
  if (!useWide()) {
    return <FirstScreen covered={pageOpen} />;
  }
  return (
    <View style={styles.nothingOpen}>
      <Icon name={tabs[route.name].icon} size={72} color="border" />
      <Text tone="muted">{t('tabs.nothingOpen')}</Text>
    </View>
  );
}

function fillsWindow({name, params}: {name: string; params?: object}) {
  const fills = routes[name as RouteName].fillsWindow;
  return typeof fills === 'string'
    ? fills === (params as {segment?: string} | undefined)?.segment
    : fills;
}

/** The stack keeps its place in the tree at any width, so turning a tablet loses no open form. */
function Panes({
  state,
  descriptors,
  children,
}: Parameters<NavigatorProps['layout']>[0]) {
  const styles = useStyles();
  const wide = useWide();
  const {bottom} = useSafeAreaInsets();
  const first = descriptors[state.routes[0]?.key ?? ''];
  const top = state.routes[state.index];
  const alone = wide && top && fillsWindow(top);
  const pageOpen = state.index > 0;
  return (
    <View style={styles.panes}>
      {wide && first && (
        <View
          role={pageOpen ? 'complementary' : 'main'}
          style={[
            alone ? styles.fill : styles.list,
            alone && pageOpen && styles.hidden,
            {paddingBottom: bottom},
          ]}>
          <NavigationProvider route={first.route} navigation={first.navigation}>
            <FirstScreen covered={Boolean(alone) && pageOpen} />
          </NavigationProvider>
        </View>
      )}
      <View
        role={pageOpen || !wide ? 'main' : undefined}
        style={[styles.fill, alone && !pageOpen && styles.hidden]}>
        {children}
      </View>
    </View>
  );
}

const layout: NavigatorProps['layout'] = props => <Panes {...props} />;

/** What is opened from the list takes the place of what stood beside it. */
const router: NavigatorProps['UNSTABLE_router'] = original => ({
  getStateForAction(state, action, options) {
    const opens = action.type === 'NAVIGATE' || action.type === 'PUSH';
    const fromList = opens && action.source === state.routes[0]?.key;
    return original.getStateForAction(
      fromList ? {...state, index: 0, routes: state.routes.slice(0, 1)} : state,
      action,
      options,
    );
  },
});

export function TabStack({tab}: {tab: TabName}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const hidden = !useIsFocused();
  // A browser would let the Tab key wander through the tabs behind. iOS would drop their views and scroll positions.
  const undrawn = hidden && Platform.OS === 'web';
  return (
    <View style={[styles.fill, undrawn && styles.hidden]}>
      <RestsWhileHidden hidden={hidden}>
        <Stack.Navigator
          initialRouteName={tab}
          layout={layout}
          UNSTABLE_router={router}
          screenOptions={{headerShown: false}}>
          <Stack.Screen
            name={tab}
            component={StackBottom}
            options={{title: t(`tabs.${tab}`)}}
          />
          {keysOf(screens).map(name => (
            <Stack.Screen key={name} name={name} component={guarded[name]} />
          ))}
        </Stack.Navigator>
      </RestsWhileHidden>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  panes: {flex: 1, flexDirection: 'row'},
  fill: {flex: 1},
  list: {width: size.listPane, borderRightWidth: 1, borderColor: colors.border},
  hidden: {display: 'none'},
  nothingOpen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
  },
}));
