import {limits} from '@steelyard/ledger';
import {PermissionsAndroid, Platform} from 'react-native';
import Contacts, {type Contact} from 'react-native-contacts';
import type {AddressBookEntry} from './entry';

export const hasAddressBook: boolean = true;

async function isAllowed(): Promise<boolean> {
  if (Platform.OS === 'android') {
    const answer = await PermissionsAndroid.request(
      PermissionsAndroid.PERMISSIONS.READ_CONTACTS,
    );
    return answer === PermissionsAndroid.RESULTS.GRANTED;
  }
  return ['authorized', 'limited'].includes(await Contacts.requestPermission());
}

const chinese = /[\u3400-\u9fff]/;

/** iOS gives only the parts of a name, and a Chinese one begins with the family's. */
function nameOf({
  displayName,
  givenName,
  middleName,
  familyName,
  company,
}: Contact) {
  const spelled = chinese.test(`${familyName}${givenName}`)
    ? [familyName, middleName, givenName].join('')
    : [givenName, middleName, familyName].filter(Boolean).join(' ');
  return displayName || spelled || company || '';
}

const cut = (text: string, mostChars: number) =>
  [...text.trim()].slice(0, mostChars).join('');

function toEntry(contact: Contact): AddressBookEntry {
  const {phoneNumbers} = contact;
  const phone =
    phoneNumbers.find(({label}) => label === 'mobile') ?? phoneNumbers[0];
  return {
    id: contact.recordID,
    name: cut(nameOf(contact), limits.nameChars),
    phone: phone ? cut(phone.number, limits.phoneChars) : null,
  };
}

/** Asks for access the first time. Gives null if it is denied. */
export async function readAddressBook(): Promise<AddressBookEntry[] | null> {
  if (!(await isAllowed())) {
    return null;
  }
  return (await Contacts.getAllWithoutPhotos())
    .map(toEntry)
    .filter(({name}) => name);
}
