import {randomUUID} from 'node:crypto';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {PermissionsAndroid, ScrollView} from 'react-native';
import {Segments} from '../../src/components';
import {guarded} from '../../src/navigation/guarded';
import {routes} from '../../src/navigation/hooks';
import {failOnLoggedErrors, faultsOnScreen} from '../support/phoneFaults';
import {samplePhone, settled} from '../support/samplePhone';

jest.mock('react-native-contacts', () => ({
  requestPermission: async () => 'authorized',
  getAllWithoutPhotos: async () => [
    {recordID: '1', givenName: 'Ann', familyName: 'Lee', phoneNumbers: []},
  ],
}));
jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');

const phone = samplePhone();
failOnLoggedErrors();

const firstOf = async list => (await phone.get(`/${list}`)).items[0];

beforeAll(async () => {
  const {items} = await phone.get('/truckloads');
  await phone.post('/commission-changes', {
    id: randomUUID(),
    truckloadId: items.find(({status}) => status === 'open').id,
    commissionBps: 500,
  });
  const {items: customers} = await phone.get('/contacts?kind=customer');
  await phone.post('/write-offs', {
    id: randomUUID(),
    contactId: customers.find(({balanceCents}) => balanceCents > 0).id,
    amountCents: 1,
    reason: 'Small change',
  });
});

const otherParams = {
  Import: async () => ({list: 'contacts'}),
  AddressBook: async () => ({kind: 'customer'}),
  async ReportRecords() {
    const {day} = await firstOf('tickets');
    return {list: 'ticket', from: day, to: day};
  },
};

/** A page at `tickets/:id` is given the first of the API's `/tickets`. */
async function paramsOf(name) {
  const {path} = routes[name];
  if (name in otherParams) {
    return otherParams[name]();
  }
  return path.includes(':')
    ? {id: (await firstOf(path.split('/:id')[0])).id}
    : undefined;
}

test.each(Object.keys(routes))(
  '%s shows the sample stall without a fault, in each of its segments',
  async name => {
    await phone.open(name, await paramsOf(name));
    const page = screen.UNSAFE_getByType(guarded[name]);
    expect(faultsOnScreen()).toEqual([]);

    const segments = page
      .findAllByType(Segments)
      .flatMap(({props}) => props.options);
    for (const {label} of segments) {
      fireEvent.press(screen.getByRole('tab', {name: label}));
      await settled();
      expect(screen.getByRole('tab', {name: label})).toBeSelected();
      expect({[label]: faultsOnScreen()}).toEqual({[label]: []});
    }
  },
);

test('a stray 0 and a list that swallows taps count as faults', () => {
  render(<ScrollView>{0}</ScrollView>);
  expect(faultsOnScreen()).toEqual([
    'A list swallows taps while the keyboard is up',
    '"0" stands outside a Text',
  ]);
});
