import {formatCents, sum} from '@steelyard/ledger';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useNav, useOpenTab} from '../../../navigation';
import {
  useAccounts,
  useCan,
  useContacts,
  useHeldRecords,
  useLots,
  useSalesDay,
  useToday,
} from '../../../store/hooks';
import {leftOn, owingTicketsOf} from '../cashier/debts';
import {totalsOf} from '../contacts/balances';
import {isInUse, totalCents} from '../funds/accounts';
import {isBelowZero, isStocked} from '../selling/stock/lotRows';
import {
  LargestAccounts,
  LargestDebts,
  LatestTickets,
  LotsToWatch,
} from './lists';
import {Tile} from './Tile';

export function SalesTile() {
  const {t} = useTranslation();
  const can = useCan();
  const openTab = useOpenTab();
  const sales = useSalesDay(useToday());
  return (
    <Tile
      icon="receipt-text-outline"
      title={t('home.sales')}
      figure={formatCents(sales.totalCents)}
      notes={[t('sales.ticketCount', {count: sales.ticketCount})]}
      onPress={() =>
        can('tab.sales')
          ? openTab('Selling', {segment: 'sales'})
          : openTab('Cashier', {segment: 'receipts'})
      }>
      <LatestTickets />
    </Tile>
  );
}

/** The total of Contacts. Unpaid walk-ins are on nobody's balance, so they are told beside it. */
export function ReceivablesTile() {
  const {t} = useTranslation();
  const can = useCan();
  const openTab = useOpenTab();
  const customers = useContacts('customer');
  const tickets = useHeldRecords('ticket');
  const {netCents, offsetCents, aboveZero} = useMemo(
    () => totalsOf(customers),
    [customers],
  );
  const walkInCents = useMemo(
    () => sum(owingTicketsOf(tickets, null).map(leftOn)),
    [tickets],
  );
  return (
    <Tile
      icon="account-cash-outline"
      title={t('home.receivables')}
      figure={formatCents(netCents)}
      notes={[
        t('home.customers', {count: aboveZero}),
        offsetCents > 0 &&
          t('contacts.afterOffset', {amount: formatCents(offsetCents)}),
        walkInCents > 0 &&
          t('home.walkIns', {amount: formatCents(walkInCents)}),
      ]}
      onPress={() =>
        can('tab.contacts')
          ? openTab('Contacts', {segment: 'customer'})
          : openTab('Cashier', {segment: 'receipts'})
      }>
      <LargestDebts customers={customers} />
    </Tile>
  );
}

export function FundsTile() {
  const {t} = useTranslation();
  const navigation = useNav();
  const accounts = useAccounts().filter(
    account => isInUse(account) && account.balanceCents !== undefined,
  );
  return (
    <Tile
      icon="wallet-outline"
      title={t('home.funds')}
      figure={formatCents(totalCents(accounts))}
      notes={[t('home.accounts', {count: accounts.length})]}
      onPress={() => navigation.navigate('FundAccounts')}>
      <LargestAccounts accounts={accounts} />
    </Tile>
  );
}

export function StockTile() {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const lots = useLots().filter(isStocked);
  const onHand = lots.filter(lot => !isBelowZero(lot));
  const belowZero = lots.length - onHand.length;
  const products = new Set(onHand.map(lot => lot.productId));
  const truckloads = new Set(onHand.flatMap(lot => lot.truckloadId ?? []));
  return (
    <Tile
      icon="package-variant-closed"
      title={t('home.stock')}
      figure={t('home.products', {count: products.size})}
      notes={[
        t('home.truckloads', {count: truckloads.size}),
        belowZero > 0 && t('home.belowZero', {count: belowZero}),
      ]}
      onPress={() => openTab('Selling', {segment: 'stock'})}>
      <LotsToWatch lots={lots} />
    </Tile>
  );
}
