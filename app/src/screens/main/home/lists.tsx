import {
  lotKey,
  type Contact,
  type FundAccount,
  type LocalRecord,
  type Lot,
} from '@steelyard/ledger';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Amount, Quantity} from '../../../components';
import {useCanOpen, useNav} from '../../../navigation';
import {useHeldRecords, useProduct, useToday} from '../../../store/hooks';
import {orders} from '../contacts/order';
import {ticketName, useBuyerName, useSource} from '../selling/sales/words';
import {isBelowZero} from '../selling/stock/lotRows';
import {TileRow, TileRows} from './TileRows';

const idOf = ({id}: {id: string}) => id;

function TicketRow({ticket}: {ticket: LocalRecord<'ticket'>}) {
  const {t} = useTranslation();
  const navigation = useNav();
  return (
    <TileRow
      name={useBuyerName(ticket.customerId)}
      note={ticketName(ticket, t)}
      figure={<Amount size="body" cents={ticket.totalCents} />}
      onPress={() => navigation.navigate('Ticket', {id: ticket.id})}
    />
  );
}

export function LatestTickets() {
  const {t} = useTranslation();
  const today = useToday();
  const standing = useHeldRecords('ticket').filter(
    ({day, voided, sync}) => day === today && !voided && sync !== 'refused',
  );
  return (
    <TileRows
      title={t('home.latestTickets')}
      items={standing}
      keyOf={idOf}
      renderItem={ticket => <TicketRow ticket={ticket} />}
    />
  );
}

export function LargestDebts({customers}: {customers: readonly Contact[]}) {
  const {t} = useTranslation();
  const navigation = useNav();
  const canOpen = useCanOpen();
  const debtors = useMemo(
    () =>
      customers
        .filter(({balanceCents = 0}) => balanceCents > 0)
        .sort(orders.balance),
    [customers],
  );
  const open = (id: string) =>
    canOpen('ContactStatement')
      ? navigation.navigate('ContactStatement', {id})
      : navigation.navigate('ReceiptForm', {
          category: 'total_debt',
          contactId: id,
        });
  return (
    <TileRows
      title={t('home.largestDebts')}
      items={debtors}
      keyOf={idOf}
      renderItem={({id, name, balanceCents = 0}) => (
        <TileRow
          name={name}
          figure={<Amount size="body" tone="warning" cents={balanceCents} />}
          onPress={() => open(id)}
        />
      )}
    />
  );
}

export function LargestAccounts({
  accounts,
}: {
  accounts: readonly FundAccount[];
}) {
  const {t} = useTranslation();
  const navigation = useNav();
  const sizeOf = ({balanceCents = 0}: FundAccount) => Math.abs(balanceCents);
  return (
    <TileRows
      title={t('home.largestBalances')}
      items={[...accounts].sort((a, b) => sizeOf(b) - sizeOf(a))}
      keyOf={idOf}
      renderItem={({id, name, balanceCents = 0}) => (
        <TileRow
          name={name}
          figure={<Amount size="body" cents={balanceCents} />}
          onPress={() => navigation.navigate('AccountStatement', {id})}
        />
      )}
    />
  );
}

function LotRow({lot: {productId, truckloadId, qty}}: {lot: Lot}) {
  const navigation = useNav();
  const product = useProduct(productId);
  const [whose] = useSource(truckloadId);
  return (
    product && (
      <TileRow
        name={product.name}
        note={whose}
        figure={<Quantity size="body" qty={qty} unit={product.unit} />}
        onPress={() =>
          navigation.navigate('StockLog', {
            productId,
            truckloadId: truckloadId ?? undefined,
          })
        }
      />
    )
  );
}

/** A lot below zero needs putting right, and a consignor waits for theirs to be sold. */
const urgencyOf = (lot: Lot) =>
  isBelowZero(lot) ? 2 : Number(lot.truckloadId !== null);

export function LotsToWatch({lots}: {lots: readonly Lot[]}) {
  const {t} = useTranslation();
  return (
    <TileRows
      title={t('stock.onHand')}
      items={[...lots].sort((a, b) => urgencyOf(b) - urgencyOf(a))}
      keyOf={lotKey}
      renderItem={lot => <LotRow lot={lot} />}
    />
  );
}
