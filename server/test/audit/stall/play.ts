import {lastMomentOf, tradingDay} from '../auditor/auditor';
import {settle, takeStock} from './counts';
import {incidents, voidMistakes} from './incidents';
import {sendQueues} from './sending';
import {setUp} from './setUp';
import {trade} from './trade';
import {World} from './world';

const roundsPerDay = 8;
const roundMs = 2 * 3_600_000;

const voidable = [
  '/purchases',
  '/tickets',
  '/stocktakes',
  '/stock-transfers',
  '/openings',
  '/write-offs',
  '/settlements',
];
const events = [
  ...voidable.flatMap(path => [path, `${path}/void`]),
  ...'/commission-changes /cash-entries/void approved replayed slip'.split(' '),
  ...'ticket total_debt other_in daily truckload purchase consignor other_out transfer'.split(
    ' ',
  ),
  ...'insufficient_funds insufficient_stock more_than_owed'.split(' '),
];

export const yetToHappen = world =>
  events.filter(event => world.tally.at(event) === 0);

async function playRound(world, deeds) {
  const {dice} = world;
  world.now += 1;
  if (dice.chance(0.5)) {
    takeStock(world);
  }
  for (let i = 0; i < deeds; i++) {
    world.now += dice.between(1, Math.floor(roundMs / deeds));
    if (world.troubled(0.2)) {
      await dice.pick(incidents)(world);
    } else {
      trade(world);
    }
  }
  await sendQueues(world);
  voidMistakes(world);
  world.round += 1;
}

async function playDay(world, deedsPerRound) {
  const {dice, cash} = world;
  const day = tradingDay(world.now);
  const closingRound = dice.between(5, roundsPerDay);
  for (let round = 0; round < roundsPerDay; round++) {
    if (round === 1 && world.unsettled) {
      await settle(world, world.unsettled);
    } else if (round === closingRound || (round === 3 && dice.chance(0.5))) {
      const closesDay = round === closingRound;
      await settle(world, {
        day,
        cash,
        closesDay,
        role: 'cashier',
        real: dice.chance(0.7),
      });
    }
    await playRound(world, deedsPerRound);
  }
  // Some days are settled, or settled again, the next morning.
  world.unsettled = dice.chance(0.4) && {day, cash: new Map(cash)};
  world.now = lastMomentOf(day) + 1;
}

/** Every phone finds a signal, every mistake is voided and every drawer is counted. */
async function windUp(world) {
  const day = tradingDay(world.now);
  await settle(world, {day, cash: world.cash, all: true});
  for (let pass = 0; pass < 2; pass++) {
    world.round += 100;
    await sendQueues(world);
    voidMistakes(world);
  }
}

/**
 * Plays at least so many records. A busier stall has more trouble in all, but less
 * for each record, since voids and late records are posted one at a time.
 */
export async function play(server, {records, seed}) {
  const world = new World(server, seed);
  const days = Math.ceil(Math.cbrt(records) * 0.75);
  const deedsPerRound = Math.ceil(records / days / roundsPerDay);
  world.trouble = Math.min(1, 30 / deedsPerRound);
  await setUp(world, 6 + Math.floor(records / 500));
  // Parallel senders make no two runs quite alike, so a rare event is given more time.
  const enough = () => records * (yetToHappen(world).length > 0 ? 4 : 1);
  while (world.tally.at('records') < enough() && !world.auditor.findings[0]) {
    await playDay(world, deedsPerRound);
  }
  await windUp(world);
  return world;
}
