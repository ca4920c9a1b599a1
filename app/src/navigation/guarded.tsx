import type {ComponentType, PropsWithChildren} from 'react';
import {ErrorBoundary, NoPermission, onDemand, Screen} from '../components';
import {keysOf} from '../utils';
import {routes, useCanOpen, type RouteName} from './hooks';
import {tabs} from './tabs';

interface Props {
  route: {params?: object};
  navigation: object;
}

const noParams = {};

function guard(name: RouteName) {
  const Frame = ({children}: PropsWithChildren) => (
    <Screen title={name in tabs ? undefined : ''}>{children}</Screen>
  );
  const Content = onDemand(
    routes[name].load as () => Promise<{default: ComponentType<Props>}>,
    Frame,
  );

  function Guarded(props: Props) {
    const canOpen = useCanOpen();
    // A typed address may bring no params at all.
    const route = {...props.route, params: props.route.params ?? noParams};
    return canOpen(name) ? (
      <ErrorBoundary Frame={Frame}>
        <Content {...props} route={route} />
      </ErrorBoundary>
    ) : (
      <Frame>
        <NoPermission />
      </Frame>
    );
  }
  return Object.assign(Guarded, {preload: Content.preload});
}

/** Each screen behind its permission, fetched on demand, and with its faults kept to itself. */
export const guarded = Object.fromEntries(
  keysOf(routes).map(name => [name, guard(name)]),
) as Record<RouteName, ReturnType<typeof guard>>;
