import {Screen} from '../components';

export const unbuilt = async () => ({
  default: ({route}: {route: {name: string}}) => <Screen title={route.name} />,
});
