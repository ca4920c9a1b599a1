import {
  CommonActions,
  useNavigation,
  useNavigationState,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {RecordKind} from '@steelyard/ledger';
import {useCallback} from 'react';
import {useCan} from '../store/hooks';
import {screens, type PageParams} from './screens';
import {stackOf, tabs, type TabName, type TabParams} from './tabs';

export type RouteParams = TabParams & PageParams;
export type RouteName = keyof RouteParams;
export type RouteProps<Name extends RouteName> = NativeStackScreenProps<
  RouteParams,
  Name
>;

export const routes = {...tabs, ...screens};

export const useNav = () =>
  useNavigation<NativeStackNavigationProp<RouteParams>>();

/** Whether the user's roles open a screen. Hide what leads to it when they don't. */
export function useCanOpen(): (name: RouteName) => boolean {
  const can = useCan();
  return useCallback(
    name => {
      const {needs} = routes[name];
      return !needs || [needs].flat().some(permission => can(permission));
    },
    [can],
  );
}

export const recordPages = {
  purchase: 'Purchase',
  ticket: 'Ticket',
  cashEntry: 'CashEntry',
  stocktake: 'Stocktake',
  stockTransfer: 'StockTransfer',
  opening: 'Opening',
  writeOff: 'WriteOff',
  commissionChange: 'CommissionChange',
  settlement: 'Settlement',
} as const satisfies Record<RecordKind, RouteName>;

export function useOpenRecord() {
  const navigation = useNav();
  return useCallback(
    ({recordKind, id}: {recordKind: RecordKind; id: string}) =>
      navigation.navigate(recordPages[recordKind], {id}),
    [navigation],
  );
}

/** Goes to a tab's first screen. */
export function useOpenTab() {
  const navigation = useNav();
  return useCallback(
    <Tab extends TabName>(tab: Tab, params?: TabParams[Tab]) =>
      navigation.dispatch(
        CommonActions.navigate(stackOf(tab), {screen: tab, params, pop: true}),
      ),
    [navigation],
  );
}

/** The id of what is open beside a tab's list, so that its row can be marked. */
export const useOpenedId = (): string | undefined =>
  useNavigationState(
    state => (state.routes[1]?.params as {id?: string} | undefined)?.id,
  );
