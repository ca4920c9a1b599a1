import {readFile} from '@dr.pogodin/react-native-fs';
import {NavigationContainer} from '@react-navigation/native';
import {startStandIn} from '@steelyard/dev';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import Share from 'react-native-share';
import Svg from 'react-native-svg';
import {printerDriver as printer} from '../../../dev/src/printer';
import {readPaper} from '../../../dev/src/printer/paper';
import {AppearanceProvider} from '../../src/context/AppearanceProvider';
import {StoreProvider} from '../../src/context/StoreProvider';
import {
  SheetsProvider,
  useHandoverSheet,
  useSheets,
  useTicketSheet,
} from '../../src/screens/main/sheets';
import {Pairing} from '../../src/screens/main/sheets/Pairing';
import {setPrinterDriver} from '../../src/services/printer';
import {
  newId,
  useCall,
  useCurrent,
  useSave,
  useSession,
  useSessionActions,
  useToday,
} from '../../src/store/hooks';
import {memoryDevice} from '../support/memoryDevice';

jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('@dr.pogodin/react-native-fs', () => {
  const files = new Map();
  return {
    CachesDirectoryPath: '/caches',
    exists: async () => false,
    mkdir: async () => {},
    writeFile: async (path, base64) => files.set(path, base64),
    readFile: async path => files.get(path),
  };
});

let server;
let session;
let till;

function Till() {
  till = {
    ...useSave(),
    ...useSheets(),
    call: useCall(),
    read: useCurrent(),
    today: useToday(),
    ticketSheet: useTicketSheet(),
    handoverSheet: useHandoverSheet(),
  };
  return <Pairing driver={printer} />;
}

function Phone() {
  session = useSessionActions();
  return (
    useSession().phase === 'ready' && (
      <NavigationContainer>
        <SheetsProvider>
          <Till />
        </SheetsProvider>
      </NavigationContainer>
    )
  );
}

beforeAll(async () => {
  server = await startStandIn();
  setPrinterDriver(printer);
  // Only a real phone can turn the picture into a PNG.
  jest.spyOn(Svg.prototype, 'render').mockImplementation(function () {
    this.toDataURL = done => done('iVBORw0KGgo=');
    return null;
  });
});
afterAll(() => server.stop());

let customerId;
let productId;

beforeEach(async () => {
  Object.assign(printer, {jobs: [], switchedOn: true});
  server.switches.clear();
  [session, customerId, productId] = [undefined, newId(), newId()];
  render(
    <StoreProvider device={memoryDevice({serverUrl: server.url})}>
      <AppearanceProvider>
        <Phone />
      </AppearanceProvider>
    </StoreProvider>,
  );
  await waitFor(() => expect(session).toBeDefined());
  await act(async () => {
    const email = `${newId()}@example.com`;
    await session.requestCode({email, language: 'en'});
    await session.signIn({email, code: server.mail.codeFor(email)});
    await session.createStall({id: newId(), name: 'North', city: 'Beijing'});
  });
  await screen.findByText('No printer yet');
  await act(async () => {
    await till.call('createContact', {
      body: {id: customerId, kind: 'customer', name: '老王'},
    });
    await till.call('createProduct', {
      body: {id: productId, name: '白菜', unit: 'jin', defaultPriceCents: 200},
    });
  });
});

async function pair() {
  fireEvent.press(screen.getByText('Search for printers'));
  fireEvent.press(await screen.findByText('Recording printer'));
  await screen.findByText('Paired with this device');
}

const print = (id, options) =>
  till.print(till.ticketSheet(till.read('records').get(id), options));

async function sellOnCreditAndPrint(qty) {
  const id = newId();
  await act(async () => {
    await till.save('ticket', {
      id,
      customerId,
      lines: [{productId, qty, unitPriceCents: 200}],
    });
    await print(id);
  });
  return id;
}

const lastPaper = () =>
  readPaper(printer.jobs.at(-1)).lines.map(line =>
    line.trim().replace(/ +/g, ' ').replace(/_+/, '_'),
  );

test('a credit ticket shows the whole debt and a line to sign, and says when it is pending, a reprint or void', async () => {
  await pair();
  const first = await sellOnCreditAndPrint('30');
  await waitFor(() =>
    expect(till.read('records').get(first).sync).toBeUndefined(),
  );
  server.switches.fail({with: 'timeout', path: '/batch', times: 100});
  await sellOnCreditAndPrint('20');
  expect(lastPaper()).toEqual(
    expect.arrayContaining([
      'PENDING SYNC',
      '白菜 20 jin 2.00 40.00',
      'On credit 40.00',
      'Total debt 100.00',
      'Signature _',
    ]),
  );

  await act(async () => {
    await till.voidRecord(till.read('records').get(first), {
      id: newId(),
      reason: 'Wrong buyer',
    });
    await print(first, {reprint: true});
  });
  expect(lastPaper()).toEqual(
    expect.arrayContaining([
      'Ticket 1',
      'VOID',
      'REPRINT',
      'Voided Wrong buyer',
    ]),
  );
  expect(lastPaper()).not.toContain('Signature _');
});

test('with no printer, or one that is off, the ticket is kept, the error shown and the image offered', async () => {
  await sellOnCreditAndPrint('10');
  await screen.findByText(/No printer is paired/);
  fireEvent.press(screen.getByLabelText('Close'));

  await pair();
  printer.switchedOn = false;
  const id = await sellOnCreditAndPrint('30');
  await screen.findByText(/The printer does not answer/);
  await waitFor(() => expect(till.read('records').get(id).number).toBe(2));

  fireEvent.press(screen.getByText('Share image'));
  await waitFor(() => expect(Share.open).toHaveBeenCalled());
  const [{url, type}] = Share.open.mock.lastCall;
  expect(type).toBe('image/png');
  expect(await readFile(decodeURI(url).replace('file://', ''))).toBe(
    'iVBORw0KGgo=',
  );
});

test('the handover sheet shows cash that is short, and has lines to sign', async () => {
  await pair();
  const [accountId] = till.read('accounts').keys();
  const id = newId();
  await act(async () => {
    await till.save('opening', {id: newId(), accountId, amountCents: 100_000});
    const lines = [{accountId, expectedCents: 100_000, countedCents: 99_000}];
    await till.call('createSettlement', {body: {id, day: till.today, lines}});
    await till.print(
      till.handoverSheet(await till.call('readHandover', {params: {id}})),
    );
  });
  expect(lastPaper()).toEqual(
    expect.arrayContaining([
      'Expected 1,000.00',
      'Counted 990.00',
      'Short 10.00',
      'Cashier _',
      'Received by _',
    ]),
  );
});
