import {randomUUID as id} from 'node:crypto';
import {
  selectStallState,
  selectStrandedCount,
  selectWaitingCount,
} from '../../src/store/selectors/session';
import {startLink} from './support/link';
import {testMarket, type TestStall} from './support/market';

const market = testMarket();

describe('a clerk with a ticket waiting', () => {
  let stall: TestStall;
  let clerk;
  const token = async () => (await clerk.device.vault.read()).token;

  beforeEach(async () => {
    stall = await market.newStall();
    clerk = await stall.phoneOf(['sales', 'stock']);
    clerk.goOffline();
    await clerk.do.save('ticket', stall.ticket());
  });

  test('is taken to Sign-in by a 401, and back to work with the queue whole', async () => {
    await market.server.client(await token()).delete('/auth/sessions/current');
    clerk.goOnline();
    await clerk.until(() => clerk.phase === 'signedOut');
    expect(clerk.state.session.expired).toBe(true);

    await market.signIn(clerk, clerk.email);
    await clerk.until(
      () => clerk.phase === 'ready' && clerk.queue.length === 0,
    );
    expect(await stall.postedTickets()).toHaveLength(1);
  });

  test("signs out: the stall's rows go, and the next user neither sees nor sends the ticket", async () => {
    const author = clerk.state.session.user;
    expect(selectWaitingCount(clerk.state)).toBe(1);
    await clerk.do.signOut();
    expect(await clerk.device.vault.read()).toBeNull();
    expect(clerk.storedText).not.toMatch(/Old Wang|North Stall/);

    clerk.goOnline();
    await market.signIn(clerk, stall.ownerEmail);
    await clerk.open(stall.id);
    await clerk.do.sendNow();
    expect([clerk.tickets, await stall.postedTickets()]).toEqual([[], []]);

    const ownerToken = await token();
    await clerk.do.signOut();
    expect((await market.server.client(ownerToken).get('/me')).status).toBe(
      401,
    );
    await market.signIn(clerk, clerk.email);
    await clerk.until(() => selectWaitingCount(clerk.state) === 0);
    expect(await stall.postedTickets()).toMatchObject([{createdBy: author.id}]);
  });

  test('switches stall, reopens there, and the ticket is sent all the same', async () => {
    const other = await market.newStall(clerk.email);
    clerk.link.down = false;
    clerk.link.fate = ({path}) =>
      path.includes(stall.id) ? 'loseRequest' : 'pass';
    await clerk.do.refreshStalls();
    await clerk.open(other.id);
    await clerk.restart();
    expect([
      clerk.mirror.head.stall.id,
      selectWaitingCount(clerk.state),
    ]).toEqual([other.id, 1]);

    clerk.goOnline();
    await clerk.until(() => selectWaitingCount(clerk.state) === 0);
    expect([
      clerk.tickets.length,
      (await stall.postedTickets()).length,
    ]).toEqual([0, 1]);
  });

  test('loses a role: what it showed leaves the device, and the queue stays', async () => {
    expect(clerk.storedText).toMatch(/unitCostCents/);
    await stall.patch(`/members/${clerk.memberId}`, {roles: ['sales']});
    clerk.goOnline();
    await clerk.do.sendNow();

    expect(clerk.mirror.head.stall.roles).toEqual(['sales']);
    expect(clerk.storedText).not.toMatch(/unitCostCents|valueCents/);
    expect([...clerk.rows.records.values()]).toMatchObject([{number: 1}]);
    expect(clerk.balanceOf(stall.customerId)).toBe(6000);
  });

  test('loses a role on a signal too poor for a fresh load: what it showed goes at once, and selling goes on', async () => {
    await stall.patch(`/members/${clerk.memberId}`, {
      roles: ['sales', 'cashier'],
    });
    clerk.goOnline();
    clerk.link.fate = ({method}) => (method === 'GET' ? 'pass' : 'loseRequest');
    await expect(clerk.do.sendNow()).rejects.toMatchObject({code: 'offline'});

    expect(clerk.mirror.head.stall.roles).toEqual(['sales']);
    expect(
      clerk.storedText +
        JSON.stringify([...clerk.rows.lots, ...clerk.rows.records]),
    ).not.toMatch(/unitCostCents|valueCents/);
    await clerk.restart();
    await clerk.do.save('ticket', stall.ticket());
    expect(clerk.balanceOf(stall.customerId)).toBe(12000);

    clerk.goOnline();
    await clerk.sent();
    expect(clerk.mirror.head.stall.roles).toEqual(['sales', 'cashier']);
    expect(clerk.balanceOf(stall.supplierId)).toBe(12000);
  });

  test('is removed: the stall leaves the device, and the ticket is kept and counted', async () => {
    await stall.patch(`/members/${clerk.memberId}`, {status: 'removed'});
    clerk.goOnline();
    await clerk.until(() => clerk.phase === 'pickStall');
    await clerk.do.refreshStalls();

    expect(clerk.storedText).not.toMatch(/Old Wang/);
    expect(selectStrandedCount(clerk.state)).toBe(1);
  });

  test('gets "no permission" for a change that is not theirs to make, and nothing changes', async () => {
    clerk.goOnline();
    const change = {params: {id: stall.customerId}, body: {archived: true}};
    await expect(clerk.do.call('updateContact', change)).rejects.toMatchObject({
      code: 'forbidden',
      status: 403,
    });
    expect(clerk.rows.contacts.get(stall.customerId).archived).toBe(false);
  });

  test('has a token that is in no state, and goes to no other server', async () => {
    const secret = await token();
    const other = await startLink(market.server.url);
    expect(clerk.storedText + JSON.stringify(clerk.state)).not.toContain(
      secret,
    );
    await clerk.do.setServer(other.url);
    await clerk.do.requestCode({email: clerk.email});
    await other.stop();

    expect(other.calls.map(call => call.token)).toEqual([undefined, undefined]);
  });

  test('puts another aside, which survives a restart and goes once it is saved', async () => {
    const draft = {
      id: id(),
      form: 'ticket',
      keptAt: clerk.engine.clock.now(),
      value: {qty: '5'},
    };
    await clerk.engine.openStall.local.keepDraft(draft);
    await clerk.restart();
    expect(selectStallState(clerk.state).drafts).toEqual([draft]);

    await clerk.do.save('ticket', stall.ticket('5', {id: draft.id}));
    await clerk.engine.openStall.local.keepDraft(draft);
    await clerk.restart();
    expect(selectStallState(clerk.state).drafts).toEqual([]);
  });
});
