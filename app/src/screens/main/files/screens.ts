import type {ContactKind} from '@steelyard/ledger';
import type {Screens} from '../../../navigation/types';

export type FilesParams = {
  Import: {list: 'contacts' | 'products'; kind?: ContactKind};
  Export: undefined;
};

export const filesScreens: Screens<FilesParams> = {
  Import: {
    path: 'import/:list',
    needs: 'books.manage',
    load: () => import('./ImportScreen'),
  },
  Export: {
    path: 'export',
    needs: 'books.manage',
    load: () => import('./ExportScreen'),
  },
};
