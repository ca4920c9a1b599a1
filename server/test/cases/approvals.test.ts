import {at, stallCases} from './stall';

const check = stallCases();

function lateTicket(s) {
  s.settle(0, 5_00);
  return s.answers('day_closed', s.clerk.sellForCash(5_00, at('08:00')));
}

check("an approved record is posted under its author's name", async s => {
  const ticket = lateTicket(s);
  const approval = await s.ask(ticket);
  expect(approval.status).toBe('waiting');
  await s.shows({dailySales: 0});

  const {status, body} = await s.decide('approve', approval);
  expect([status, body]).toMatchObject([
    200,
    {status: 'approved', items: [{status: 201, body: {id: ticket}}]},
  ]);
  s.answers(200, s.clerk.again(ticket));
  await s.decide('approve', approval);
  await s.shows({
    [ticket]: {
      createdBy: await s.userId('clerk'),
      approvedBy: await s.userId('owner'),
    },
    dailySales: 5_00,
    cash: 5_00,
    cashShortCents: 0,
  });
});

check('a declined record is never posted', async s => {
  const approval = await s.ask(lateTicket(s));
  expect((await s.decide('decline', approval)).status).toBe(200);
  expect((await s.decide('approve', approval)).status).toBe(409);
  expect(await s.list('/approvals', 'clerk')).toMatchObject([
    {status: 'declined'},
  ]);
  await s.shows({dailySales: 0});
});

check(
  'an approval and a refusal at the same instant agree with the books',
  async s => {
    const approval = await s.ask(lateTicket(s));
    await Promise.all(
      ['approve', 'decline', 'approve'].map(verdict =>
        s.decide(verdict, approval),
      ),
    );
    const [{status}] = await s.list('/approvals');
    await s.shows({dailySales: {approved: 5_00, declined: 0}[status]});
  },
);

check(
  'only an Owner decides, and staff see only their own requests',
  async s => {
    const approval = await s.ask(lateTicket(s));
    expect((await s.decide('approve', approval, 'clerk')).status).toBe(403);
    expect(await s.list('/approvals', 'cashier')).toEqual([]);
    expect(await s.list('/approvals')).toMatchObject([
      {id: approval.id, status: 'waiting'},
    ]);
  },
);

check('approval lifts the checks on dates, and no other', async s => {
  const ticket = lateTicket(s);
  const expense = s.answers('forbidden', s.clerk.pay('daily', 1_00));
  const approval = await s.ask(expense, ticket);
  await s.change(`/members/${await s.userId('clerk')}`, {roles: ['cashier']});
  const {body} = await s.decide('approve', approval);
  expect(body.items).toMatchObject([{status: 403}, {status: 201}]);
});
