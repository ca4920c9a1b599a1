import {readFile, unlink} from '@dr.pogodin/react-native-fs';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {ok, startStandIn} from '@steelyard/dev';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {Linking, PermissionsAndroid, Platform} from 'react-native';
import Contacts from 'react-native-contacts';
import App from '../../App';
import {newId} from '../../src/store/hooks';
import {memoryDevice} from '../support/memoryDevice';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  readFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-contacts', () => ({
  requestPermission: jest.fn(),
  getAllWithoutPhotos: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  isErrorWithCode: error => 'code' in error,
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
}));

let server;
let postedContacts;
beforeAll(async () => {
  server = await startStandIn();
});
afterAll(() => server.stop());

const tap = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, {name}));
const enter = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const expectPosted = contacts =>
  waitFor(async () => expect(await postedContacts()).toMatchObject(contacts));

beforeEach(async () => {
  jest.clearAllMocks();
  const owner = await server.signIn();
  const {email} = owner.user;
  const {id} = await ok(
    owner.post('/stalls', {
      id: newId(),
      name: 'North',
      city: 'Beijing',
      timeZone: 'Asia/Shanghai',
    }),
  );
  postedContacts = async () =>
    (await ok(owner.get(`/stalls/${id}/contacts`))).items;
  render(<App device={memoryDevice({serverUrl: server.url})} />);
  await enter('Email', email);
  await tap('Send code');
  await screen.findByLabelText('Code');
  await enter('Code', server.mail.codeFor(email));
  await tap(/North/);
  await tap('Contacts', 'tab');
});

function answerAccess(allowed) {
  if (Platform.OS === 'android') {
    jest
      .spyOn(PermissionsAndroid, 'request')
      .mockResolvedValue(allowed ? 'granted' : 'never_ask_again');
  } else {
    Contacts.requestPermission.mockResolvedValue(
      allowed ? 'authorized' : 'denied',
    );
  }
}

test('with access granted, those ticked in the address book become customers, once', async () => {
  answerAccess(true);
  Contacts.getAllWithoutPhotos.mockResolvedValue([
    {
      recordID: '1',
      displayName: Platform.select({android: '王建国'}),
      familyName: '王',
      givenName: '建国',
      phoneNumbers: [
        {label: 'home', number: '010 6552 9988'},
        {label: 'mobile', number: '+86 138-0013-8000'},
      ],
    },
    {recordID: '2', givenName: 'Ann', familyName: 'Lee', phoneNumbers: []},
    {recordID: '3', company: 'Dentist', phoneNumbers: []},
    {recordID: '4', givenName: null, phoneNumbers: []},
  ]);
  await tap(/From the address book/);
  await tap(/王建国/, 'checkbox');
  await tap(/Ann Lee/, 'checkbox');
  expect(screen.getAllByRole('checkbox')).toHaveLength(3);
  await tap('Add 2 to Customers');
  await expectPosted([
    {kind: 'customer', name: 'Ann Lee', phone: null},
    {kind: 'customer', name: '王建国', phone: '+86 138-0013-8000'},
  ]);

  await tap('Add');
  await tap(/From the address book/);
  expect(await screen.findByRole('checkbox', {name: /王建国/})).toBeDisabled();
  expect(screen.getByRole('checkbox', {name: /Dentist/})).toBeEnabled();

  const dial = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await tap('Back');
  await tap(/王建国/);
  await tap('Call');
  expect(dial).toHaveBeenCalledWith('tel:+8613800138000');
});

test('with access denied, the address book is not read and typing still works', async () => {
  answerAccess(false);
  await tap(/From the address book/);
  expect(
    await screen.findByText(/may not read the address book/),
  ).toBeVisible();
  expect(Contacts.getAllWithoutPhotos).not.toHaveBeenCalled();

  await tap('Type it in');
  await enter('Name', '老王');
  await tap('Save');
  await expectPosted([{kind: 'customer', name: '老王'}]);
});

test('a GBK file from the document picker is imported whole, and its copy removed', async () => {
  const localUri = 'file:///caches/1/import';
  // 姓名,欠款 / 老王,80
  const gbk = Buffer.from('d0d5c3fb2cc7b7bfee0d0ac0cfcdf52c3830', 'hex');
  readFile.mockImplementation(async (_, encoding) => gbk.toString(encoding));
  keepLocalCopy.mockResolvedValue([{status: 'success', localUri}]);
  pick.mockResolvedValue([
    {uri: 'content://1', name: '欠款.csv', size: gbk.length},
  ]);

  await tap(/From a spreadsheet/);
  await tap('Choose a file');
  await tap('Import 1 row');
  await expectPosted([{name: '老王', balanceCents: 8000}]);
  expect(unlink).toHaveBeenCalledWith(localUri);
});
