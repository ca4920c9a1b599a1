import type {ContactKind} from '@steelyard/ledger';
import type {Correcting, Screens} from '../../../navigation/types';
import {unbuilt} from '../../../navigation/unbuilt';

export type ContactsParams = {
  ContactStatement: {id: string; truckloadId?: string};
  ContactForm: {id?: string; kind?: ContactKind; name?: string} & Correcting;
  AccountOfSales: {id: string};
};

export const contactsScreens: Screens<ContactsParams> = {
  ContactStatement: {
    path: 'contacts/:id',
    needs: 'customers.statements',
    load: unbuilt,
  },
  ContactForm: {path: 'contact-form', load: unbuilt},
  AccountOfSales: {
    path: 'truckloads/:id/account-of-sales',
    needs: 'cash.keep',
    load: unbuilt,
  },
};
