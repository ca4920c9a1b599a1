import {randomUUID as id} from 'node:crypto';
import {addDays} from '@steelyard/ledger';
import {nextDayChosen} from '../../src/store/state/session';
import {testMarket, type TestStall} from './support/market';

const market = testMarket();
let stall: TestStall;
let owner, clerk, ticket, close;

async function decide(decision: 'approve' | 'decline') {
  await owner.until(() => owner.waitingApprovals.length > 0);
  await owner.do.call(decision, {params: {id: owner.waitingApprovals[0].id}});
}

// The day is closed while the clerk's ticket is still on the phone.
beforeEach(async () => {
  stall = await market.newStall();
  owner = await stall.phoneOf(['owner']);
  clerk = await stall.phoneOf(['sales', 'cashier']);
  ticket = stall.ticket('30');
  clerk.goOffline();
  await clerk.do.save('ticket', ticket);
  close = await stall.closeToday();
});

test("a ticket for a closed day goes to an Owner with its receipt, and is posted in the clerk's name", async () => {
  const receipt = {
    id: id(),
    category: 'ticket',
    ticketIds: [ticket.id],
    amountCents: 6000,
    toAccountId: stall.cashId,
    nextDay: true,
  };
  await clerk.do.save('cashEntry', receipt);
  clerk.goOnline();
  await clerk.do.sendNow();
  expect(clerk.queue.map(entry => entry.sync)).toEqual([
    'approval',
    'approval',
  ]);
  expect(clerk.waitingApprovals.map(each => each.requests.length)).toEqual([2]);
  expect(clerk.tickets[0].status).toBe('paid');

  await decide('approve');
  await clerk.sent();
  expect(clerk.tickets).toMatchObject([
    {
      number: 1,
      status: 'paid',
      createdBy: clerk.state.session.user.id,
      approvedBy: stall.owner.user.id,
    },
  ]);
});

test('an Owner is asked once, though the reply is lost and the phone restarts', async () => {
  clerk.goOnline();
  clerk.link.fate = ({path}) =>
    path.endsWith('/batch') ? 'pass' : 'loseReply';
  await owner.until(() => owner.waitingApprovals.length > 0);
  await clerk.restart();
  clerk.goOnline();
  await clerk.do.sendNow();

  expect((await stall.get('/approvals')).items).toHaveLength(1);
});

test('a declined ticket stays on the phone, which hears of it even after a change of roles', async () => {
  clerk.goOnline();
  await clerk.do.sendNow();
  clerk.goOffline();
  await decide('decline');
  await stall.patch(`/members/${clerk.memberId}`, {roles: ['sales']});
  expect(clerk.balanceOf(stall.customerId)).toBe(6000);

  clerk.goOnline();
  await clerk.until(() => clerk.queue[0].sync === 'refused');
  expect(clerk.queue).toMatchObject([
    {id: ticket.id, rejection: {by: 'owner'}},
  ]);
  expect(clerk.balanceOf(stall.customerId)).toBe(0);
});

test('a ticket entered for the next day is posted while the earlier one waits', async () => {
  market.server.clock.advance(60_000);
  clerk.goOnline();
  await clerk.do.sendNow();
  clerk.engine.store.dispatch(nextDayChosen(close.day));
  await clerk.do.save('ticket', stall.ticket('5'));
  expect(clerk.tickets[0].day).toBe(addDays(close.day, 1));
  await clerk.do.sendNow();

  expect(clerk.tickets).toMatchObject([
    {day: addDays(close.day, 1), number: 1},
    {day: close.day, sync: 'approval'},
  ]);
});
