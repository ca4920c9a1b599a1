import type {ContactKind} from '@steelyard/ledger';
import type {Screens} from '../../../navigation/types';
import {unbuilt} from '../../../navigation/unbuilt';

export type FilesParams = {
  Import: {list: 'contacts' | 'products'; kind?: ContactKind};
  Export: undefined;
};

export const filesScreens: Screens<FilesParams> = {
  Import: {path: 'import/:list', needs: 'books.manage', load: unbuilt},
  Export: {path: 'export', needs: 'books.manage', load: unbuilt},
};
