import {randomUUID as id} from 'node:crypto';
import {foreseen} from './support/foreseen';
import {testMarket} from './support/market';

const market = testMarket();

describe('a void offline', () => {
  let stall, phone;
  const stock = () => phone.rows.lots.get(`${stall.cabbageId}/own`).qty;
  const aMinuteLater = () => {
    market.server.clock.advance(60_000);
    phone.device.skewMs += 60_000;
    return phone.engine.clock.now();
  };
  const count = countedQty =>
    stall.post('/stocktakes', {
      id: id(),
      lines: [{productId: stall.cabbageId, countedQty}],
    });
  async function countCash(countedCents) {
    const {day, lines} = await stall.get('/settlements/preview');
    const line = lines.find(each => each.accountId === stall.cashId);
    return stall.post('/settlements', {
      id: id(),
      day,
      closesDay: false,
      lines: [{...line, countedCents}],
    });
  }
  async function loseSignal() {
    await phone.do.sendNow();
    phone.goOffline();
    aMinuteLater();
  }
  const voiding = (record, rest = {}) =>
    phone.do.voidRecord(record, {id: id(), reason: 'Mistake', ...rest});
  async function expectServerToAgree() {
    const offline = foreseen(phone.rows);
    phone.goOnline();
    await phone.sent();
    expect(foreseen(phone.rows)).toEqual(offline);
  }

  beforeEach(async () => {
    stall = await market.newStall();
    phone = await stall.phoneOf(['owner']);
  });

  test('of a stocktake also undoes what late tickets corrected, sent or not', async () => {
    const occurredAt = aMinuteLater();
    aMinuteLater();
    const stocktake = await count('80');
    await stall.post('/tickets', stall.ticket('15', {occurredAt}));
    await loseSignal();
    await phone.do.save('ticket', stall.ticket('3', {occurredAt}));
    expect(stock()).toBe('80');

    await voiding(stocktake);
    expect(stock()).toBe('82');
    await expectServerToAgree();
  });

  test('of the later of two stocktakes leaves the earlier one in force', async () => {
    const occurredAt = aMinuteLater();
    aMinuteLater();
    const first = await count('90');
    aMinuteLater();
    const second = await count('70');
    await loseSignal();

    await voiding(second);
    await phone.do.save('ticket', stall.ticket('4', {occurredAt}));
    expect(stock()).toBe('90');
    await voiding(first);
    expect(stock()).toBe('96');
    await expectServerToAgree();
  });

  test('of a settlement also undoes what a late entry corrected', async () => {
    const occurredAt = aMinuteLater();
    aMinuteLater();
    const settlement = await countCash(1000);
    const payments = [{accountId: stall.cashId, cents: 800}];
    await stall.post('/tickets', stall.ticket('4', {occurredAt, payments}));
    await loseSignal();

    await voiding(settlement);
    expect(phone.balanceOf(stall.cashId)).toBe(800);
    await expectServerToAgree();
  });

  test("of a walk-in's ticket pays back what came in after a count", async () => {
    const ticket = await stall.post(
      '/tickets',
      stall.ticket('4', {customerId: null}),
    );
    aMinuteLater();
    await countCash(1000);
    aMinuteLater();
    await stall.post('/cash-entries', {
      id: id(),
      category: 'ticket',
      ticketIds: [ticket.id],
      amountCents: 800,
      toAccountId: stall.cashId,
    });
    await loseSignal();

    await voiding(ticket, {occurredAt: ticket.occurredAt});
    expect(phone.balanceOf(stall.cashId)).toBe(1000);
    await expectServerToAgree();
  });
});
