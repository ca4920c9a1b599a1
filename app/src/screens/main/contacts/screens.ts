import type {ContactKind} from '@steelyard/ledger';
import type {Correcting, Screens} from '../../../navigation/types';

export type ContactsParams = {
  ContactStatement: {id: string; truckloadId?: string};
  ContactForm: {id?: string; kind?: ContactKind; name?: string} & Correcting;
  AddressBook: {kind: ContactKind};
  AccountOfSales: {id: string};
};

export const contactsScreens: Screens<ContactsParams> = {
  ContactStatement: {
    path: 'contacts/:id',
    needs: 'customers.statements',
    load: () => import('./ContactStatementScreen'),
  },
  ContactForm: {
    path: 'contact-form',
    load: () => import('./ContactFormScreen'),
  },
  AddressBook: {
    path: 'address-book',
    load: () => import('./AddressBookScreen'),
  },
  AccountOfSales: {
    path: 'truckloads/:id/account-of-sales',
    needs: 'cash.keep',
    load: () => import('./accountOfSales/AccountOfSalesScreen'),
  },
};
