import {CommonActions, useNavigationState} from '@react-navigation/native';
import {ListRow, type IconName} from '../../../components';
import {
  useCanOpen,
  useNav,
  type RouteName,
  type RouteParams,
} from '../../../navigation';

/** Makes a row that leads to a page, or `false` if the roles don't open it, so that its `Group` leaves it out. */
export function useLink() {
  const navigation = useNav();
  const canOpen = useCanOpen();
  const opened = useNavigationState(state => state.routes[1]);
  return <Name extends RouteName>(
    name: Name,
    icon: IconName,
    title: string,
    params?: RouteParams[Name],
  ) =>
    canOpen(name) && (
      <ListRow
        key={title}
        {...{icon, title}}
        chevron
        selected={
          opened?.name === name &&
          (!params || JSON.stringify(params) === JSON.stringify(opened.params))
        }
        onPress={() =>
          navigation.dispatch(CommonActions.navigate(name, params))
        }
      />
    );
}
