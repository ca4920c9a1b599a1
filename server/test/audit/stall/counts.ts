import {lotName} from '../auditor/books';
import {sendNow} from './sending';
import {qtyOf} from './trade';

/** What has rotted is thrown out and the rest is counted, though not always typed right. */
export function takeStock(world) {
  const {dice, goods, spoiled} = world;
  const real = dice.chance(0.8);
  const lines = dice.some(world.lots, 3).map(lot => {
    const name = lotName(lot);
    const rotten = real
      ? Math.min(goods.at(name), dice.pick([0, dice.between(1, 2_000)]))
      : 0;
    goods.add(name, -rotten);
    spoiled.add(name, rotten);
    return {
      ...lot,
      countedQty: qtyOf(real ? goods.at(name) : dice.between(0, 90_000)),
    };
  });
  world.queue({...world.deed('stock', '/stocktakes', {lines}), real});
}

/** Counts what `cash` says the drawers held. A mistyped count is voided some time later. */
export async function settle(
  world,
  {day, cash, role = 'owner', closesDay = true, real = true, all = false},
) {
  const {dice} = world;
  world.now += 1;
  world.server.clock.set(new Date(world.now));
  const preview = await world.read(`/settlements/preview?day=${day}`);
  const lines = preview.lines
    .filter(line => role === 'owner' || line.kind !== 'owner')
    .filter(() => all || dice.chance(0.7))
    .map(({accountId, expectedCents}) => ({
      accountId,
      expectedCents,
      countedCents: real ? cash.get(accountId) : dice.between(0, 900_00),
    }));
  const fields = {day, closesDay, lines, nextDay: false};
  await sendNow(world, {...world.deed(role, '/settlements', fields), real});
  if (closesDay) {
    world.closedDay = day;
  }
}
