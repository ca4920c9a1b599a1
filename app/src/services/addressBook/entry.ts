export interface AddressBookEntry {
  id: string;
  name: string;
  phone: string | null;
}
