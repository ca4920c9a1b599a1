import {randomUUID} from 'node:crypto';
import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';
import {printerDriver as printer} from '../../../dev/src/printer';
import {failOnLoggedErrors, faultsOnScreen} from '../support/phoneFaults';
import {nativeViews, samplePhone, settled} from '../support/samplePhone';

const phone = samplePhone();
failOnLoggedErrors();

const customerId = randomUUID();
beforeAll(() =>
  phone.post('/contacts', {id: customerId, kind: 'customer', name: '老李'}),
);

async function tap(name, inside = screen) {
  const button = await inside.findByRole('button', {name});
  await act(async () => fireEvent.press(button));
  expect(faultsOnScreen()).toEqual([]);
}

async function typeOnKeypad(keys) {
  for (const key of keys) {
    await tap(key, within(screen.getByLabelText('Keypad')));
  }
}

const windows = () => nativeViews(({type}) => type === 'Modal');

async function sell30At250() {
  await tap('New ticket');
  await settled();
  await tap('Customer: Walk-in');
  await tap(/老李/, within(windows()[0]));
  const [tile] = within(screen.getByLabelText('Goods')).getAllByRole('button');
  fireEvent.press(tile);
  await typeOnKeypad([...'30', 'Next: Price', ...'2.5']);
  await tap('Save');
  await screen.findByText(/^Ticket \d+ saved/);
}

test('a sale goes from the Sales list through the keypad to a posted ticket', async () => {
  await phone.open('Selling');
  await sell30At250();

  const [ticket] = (await phone.get('/tickets')).items;
  expect(ticket).toMatchObject({
    customerId,
    status: 'unpaid',
    totalCents: 7500,
    lines: [{qty: '30', unitPriceCents: 250}],
  });
  expect((await phone.get(`/contacts/${customerId}`)).balanceCents).toBe(7500);

  await tap('Back');
  await tap(RegExp(`Ticket ${ticket.number}\\b`));
  await settled();
  expect(
    screen.getByRole('heading', {name: `Ticket ${ticket.number}`}),
  ).toBeVisible();
  expect(faultsOnScreen()).toEqual([]);
});

test('a print that fails while the next buyer is being picked is shown over the picker', async () => {
  await phone.open('Printer');
  await tap('Search for printers');
  await tap(/Recording printer/);
  await screen.findByText('Paired with this device');
  await tap('Back');
  fireEvent.press(await screen.findByRole('tab', {name: 'Selling'}));
  await sell30At250();

  let giveUp;
  jest
    .spyOn(printer, 'print')
    .mockImplementationOnce(() => new Promise((_, fail) => (giveUp = fail)));
  await tap('Print');
  await waitFor(() => expect(giveUp).toBeDefined());
  await tap('Customer: Walk-in');
  fireEvent.changeText(screen.getByLabelText('Search'), 'wa');
  await act(async () => giveUp(new Error('The link dropped')));
  await screen.findByRole('heading', {name: 'Not printed'});
  await settled();
  // iOS would never present a second window beside the first.
  expect(windows()).toHaveLength(Platform.select({ios: 1, android: 2}));

  await tap('Close', within(windows().at(-1)));
  expect(screen.queryByText('Not printed')).toBeNull();
  expect(screen.getByLabelText('Search')).toHaveDisplayValue('wa');
});

/** Android's Back, or what iOS reports of a swipe back that the screen held off. */
const goBack = () =>
  act(async () =>
    Platform.OS === 'android'
      ? DeviceEventEmitter.emit('hardwareBackPress')
      : nativeViews(
          ({props}) => props.preventNativeDismiss,
        )[0].props.onNativeDismissCancelled({nativeEvent: {dismissCount: 1}}),
  );

test('the phone’s own way back asks before it drops a half-filled form', async () => {
  await phone.open('ContactForm', {kind: 'customer'});
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Name'), '老王'),
  );

  await goBack();
  await screen.findByText('Discard changes?');
  await act(async () => windows()[0].props.onRequestClose());
  expect(windows()).toEqual([]);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('老王');

  await goBack();
  await tap('Discard');
  await screen.findByRole('tab', {name: 'Home'});
  expect(screen.queryByLabelText('Name')).toBeNull();
});
