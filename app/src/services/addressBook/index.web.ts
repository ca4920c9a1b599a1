import type {AddressBookEntry} from './entry';

/** A computer's browser gives no access to one. */
export const hasAddressBook: boolean = false;

export const readAddressBook = async (): Promise<AddressBookEntry[] | null> =>
  null;
