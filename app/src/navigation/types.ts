import type {Permission} from '@steelyard/ledger';
import type {ReactNode} from 'react';

export interface ScreenEntry {
  /** Its address in the browser, after the tab's. Params that it doesn't name go in the query. */
  path: string;
  /** Any one of these opens it, by a tap or by a link. */
  needs?: Permission | readonly Permission[];
  /** In a wide window it takes the list's room too. A tab may name the one segment that does. */
  fillsWindow?: boolean | string;
  load: () => Promise<{default: (props: never) => ReactNode}>;
}

export type Screens<Params> = Record<keyof Params, ScreenEntry>;

/** Pending sync opens a form with the id of the refused record that it is to correct. */
export type Correcting = {correctId?: string};

export type AuthParams = {
  SignIn: undefined;
  Server: undefined;
  StallPicker: undefined;
  OpeningStall: undefined;
};
