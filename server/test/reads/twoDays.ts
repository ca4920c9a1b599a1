import {at, jan} from './support';

/** Trade of every kind on the 6th, which is closed 1.00 short, and on the 7th. */
export async function tradeTwoDays(s) {
  await s.change('', {commissionBps: 1000});
  s.opening(10000);
  s.opening(700, {contactId: s.b});
  s.buy(100, 120, at('02:00', 6));
  s.consign(50, at('02:00', 6));
  s.sell(30, 200, at('05:00', 6));
  const returned = s.sellForCash(300, at('06:00', 6));
  s.onDebt(4000, at('07:00', 6));
  s.pay('daily', 500, at('08:00', 6));
  const settlement = s.settle(13800, 13700, {day: jan(6)});

  s.sellConsigned(20, 250, at('05:00'));
  s.void(returned, at('06:00'));
  s.toBank(2000, at('07:00'));
  s.take('other_in', 80, at('08:00'));
  s.writeOff(50);
  s.stocktake(68);
  await s.send();
  return {settlement};
}
