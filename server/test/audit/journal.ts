import {execFileSync, spawnSync} from 'node:child_process';
import Papa from 'papaparse';
import {total} from './auditor/arithmetic';
import {rows} from './review';

export const hasHledger = !spawnSync('hledger', ['--version']).error;

/** Each account and its balance, as hledger reads the journal. */
function hledgerBalances(input) {
  const args = ['-f', '-', 'balance', '--flat', '--no-total', '-O', 'csv'];
  const env = {...process.env, LC_ALL: 'C.UTF-8'};
  const csv = execFileSync('hledger', args, {input, env, encoding: 'utf8'});
  return Papa.parse(csv.trim(), {header: true}).data.map(row => ({
    account: row.account,
    cents: Math.round(Number(row.balance) * 100),
  }));
}

/** A name's words, less the spacing, punctuation and namesake's code that a journal changes. */
const wordsOf = name =>
  name
    .replace(/ #\w+$/, '')
    .match(/[\p{L}\d]+/gu)
    .join(' ');

const groups = {
  customer: ['assets:customers:', 1],
  supplier: ['liabilities:suppliers:', -1],
  consignor: ['liabilities:consignors:', -1],
  fund: ['assets:funds:', 1],
};

export async function journal(world) {
  const {auditor, books} = world;
  const balances = hledgerBalances(await world.read('/export/journal'));
  const under = prefix =>
    balances.filter(row => row.account.startsWith(prefix));
  const sumUnder = prefix => total(under(prefix).map(row => row.cents));

  const named = [];
  for (const path of ['/contacts', '/fund-accounts']) {
    for await (const {kind, name, balanceCents} of rows(world, path)) {
      const [prefix, sign] = groups[kind] ?? groups.fund;
      if (balanceCents !== 0) {
        named.push(`${prefix}${wordsOf(name)} ${sign * balanceCents}`);
      }
    }
  }
  const walkIns = [...books.entries.values()].filter(
    ({item}) => item?.ticket && !item.tab.customerId,
  );
  const found = Object.values(groups).flatMap(([prefix]) =>
    under(prefix).map(
      row =>
        `${prefix}${wordsOf(row.account.slice(prefix.length))} ${row.cents}`,
    ),
  );
  auditor.compare(
    'hledger',
    {
      named: found.sort(),
      count: found.length,
      walkIns: sumUnder('assets:walk-in'),
      stock: sumUnder('assets:stock'),
      profit: -sumUnder('income') - sumUnder('expenses'),
    },
    {
      named: named.sort(),
      count: named.length,
      walkIns: total(walkIns.map(({item}) => item.left)),
      stock: total([...books.lots.values()].map(lot => lot.cents)),
      profit: (await world.read('/reports/profit-and-loss')).profitCents,
    },
  );
}
