import type {LinkingOptions, ParamListBase} from '@react-navigation/native';
import {keysOf} from '../utils/keysOf';
import {screens} from './screens';
import {stackOf, tabs} from './tabs';

const pagePaths = Object.fromEntries(
  keysOf(screens).map(name => [name, screens[name].path]),
);

/** An address is the tab's path, then the page's: /selling/tickets/ID. */
export const linking: LinkingOptions<ParamListBase> = {
  prefixes: [],
  config: {
    screens: Object.fromEntries(
      keysOf(tabs).map(tab => [
        stackOf(tab),
        {
          path: tabs[tab].path,
          initialRouteName: tab,
          screens: {[tab]: '', ...pagePaths},
        },
      ]),
    ),
  },
};
