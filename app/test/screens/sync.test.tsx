import {randomUUID as id} from 'node:crypto';
import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
  waitFor,
} from '@testing-library/react-native';
import * as Keychain from 'react-native-keychain';
import App from '../../App';
import {StoreProvider} from '../../src/context/StoreProvider';
import {i18n} from '../../src/locales';
import {vault} from '../../src/services/device/vault';
import {usePhase, useRecords, useSave} from '../../src/store/hooks';
import {testMarket} from '../store/support/market';

jest.mock('react-native-keychain', () => {
  const kept = new Map();
  return {
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only'},
    getGenericPassword: async ({service}) => kept.get(service) ?? false,
    setGenericPassword: jest.fn(async (username, password, {service}) =>
      kept.set(service, {username, password}),
    ),
    resetGenericPassword: async ({service}) => kept.delete(service),
  };
});

const market = testMarket();

const press = async name =>
  fireEvent.press(await screen.findByRole('button', {name}));

function InStall({children}) {
  return usePhase().phase === 'ready' && children;
}

test('a phone reopens with the token in its keychain, and a refused transfer is knowingly discarded', async () => {
  const stall = await market.newStall();
  const phone = await market.newPhone();
  phone.device.vault = vault;
  await market.signIn(phone, stall.ownerEmail);
  await phone.open(stall.id);
  await phone.do.save('cashEntry', stall.transfer(30000));
  await phone.kill();
  expect(Keychain.setGenericPassword.mock.calls[0][2].accessible).toBe(
    'this device only',
  );

  render(<App device={phone.device} />);
  await press('Sync: 1 refused');
  await press(/The account does not hold that much/);
  await press('Discard');
  await screen.findByText(/will never be in the books/);
  await press('Discard');
  expect(await screen.findByText('All synced')).toBeVisible();
  expect(phone.storedText).not.toContain('|queue|');
});

test('a keychain that stays broken leads to Sign-in, and the queue is kept', async () => {
  const stall = await market.newStall();
  const phone = await stall.phoneOf(['owner']);
  phone.goOffline();
  await phone.do.save('ticket', stall.ticket());
  await phone.kill();
  phone.device.vault.read = () => Promise.reject(new Error('Key lost'));

  render(<App device={phone.device} />);
  await screen.findByText(/storage cannot be read/);
  await press('Try again');
  expect(await screen.findByLabelText('Email')).toBeVisible();
  expect(phone.storedText).toContain('|queue|');
});

test('a stock keeper who is made a cashier loses the purchases at once, and gains the tab with the fresh load', async () => {
  const stall = await market.newStall();
  const phone = await stall.phoneOf(['stock']);
  await phone.kill();
  render(<App device={phone.device} />);
  fireEvent.press(await screen.findByRole('tab', {name: 'Selling'}));
  await screen.findByText(/Hill Farm/);

  phone.link.fate = ({method}) => (method === 'GET' ? 'pass' : 'loseRequest');
  await stall.patch(`/members/${phone.memberId}`, {roles: ['cashier']});
  await waitFor(() => expect(screen.queryByText(/Hill Farm/)).toBeNull());
  fireEvent.press(screen.getByRole('tab', {name: 'Home'}));
  expect(screen.queryByRole('tab', {name: 'Cashier'})).toBeNull();
  expect(screen.queryByText(i18n.t('common.crashed'))).toBeNull();

  phone.goOnline();
  expect(await screen.findByRole('tab', {name: 'Cashier'})).toBeVisible();
});

test('a list joins older pages to what the phone holds, and offline shows what it holds', async () => {
  const stall = await market.newStall();
  const occurredAt = new Date(
    market.server.clock.now() - 2 * 86_400_000,
  ).toISOString();
  const payments = [{accountId: stall.cashId, cents: 200}];
  const unpaid = stall.ticket('1', {occurredAt});
  const paid = Array.from({length: 60}, () =>
    stall.ticket('1', {occurredAt, payments}),
  );
  await stall.post('/batch', {
    items: [unpaid, ...paid].map(body => ({path: '/tickets', body})),
  });
  const phone = await stall.phoneOf(['owner']);
  const pending = stall.ticket();
  phone.link.fate = ({path}) =>
    path.endsWith('/batch') ? 'unavailable' : 'pass';
  await phone.do.save('ticket', pending);
  await phone.kill();

  const {result, rerender} = renderHook(
    filter => ({...useRecords('ticket', filter), ...useSave()}),
    {
      initialProps: {},
      wrapper: ({children}) => (
        <StoreProvider device={phone.device}>
          <InStall>{children}</InStall>
        </StoreProvider>
      ),
    },
  );
  const expectListed = tickets =>
    waitFor(() =>
      expect(result.current.items.map(item => item.id)).toEqual(
        tickets.map(ticket => ticket.id),
      ),
    );
  const all = [pending, ...paid.toReversed(), unpaid];
  await expectListed(all.slice(0, 51));
  act(() => result.current.loadMore());
  await expectListed(all);

  const {voidRecord, items} = result.current;
  await act(() => voidRecord(items[1], {id: id(), reason: 'Returned'}));
  await expectListed(all);
  expect(result.current.items[1]).toMatchObject({
    status: 'void',
    sync: 'pending',
  });

  phone.goOffline();
  rerender({customerId: stall.customerId});
  await waitFor(() =>
    expect(result.current).toMatchObject({partial: true, error: null}),
  );
  await expectListed([pending, all[1], unpaid]);
});
