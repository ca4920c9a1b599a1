import {formatCents, type LocalRecord} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {Card, Fact, Notice, useToast} from '../../../components';
import {useNav, type RouteProps} from '../../../navigation';
import {
  useAccount,
  useRecord,
  useRecords,
  useSave,
  useToday,
} from '../../../store/hooks';
import {RecordScreen} from '../records/RecordScreen';
import {SubjectFacts} from '../records/SubjectFacts';
import type {VoidAnswer} from '../records/VoidDialog';
import {roundOffIdOf, standingCents, type Entry} from './entries';
import {EntryAmount} from './lists/EntryRow';
import {PaidTickets} from './PaidTickets';

interface Props {
  entry: Entry;
  roundOff?: LocalRecord<'writeOff'>;
}

function AccountFact({label, id}: {label: string; id: string | null}) {
  const navigation = useNav();
  const account = useAccount(id);
  return (
    account && (
      <Fact
        label={label}
        value={account.name}
        onPress={
          account.balanceCents === undefined
            ? undefined
            : () => navigation.navigate('AccountStatement', {id: account.id})
        }
      />
    )
  );
}

function Facts({entry, roundOff}: Props) {
  const {t} = useTranslation();
  const navigation = useNav();
  const {kind, contactId, truckloadId, returnedCents} = entry;
  const isTransfer = kind === 'transfer';
  return (
    <Card
      title={isTransfer ? undefined : t(`cashCategories.${entry.category}`)}>
      <EntryAmount entry={entry} size="figure" />
      <SubjectFacts contactId={contactId} truckloadId={truckloadId} />
      <AccountFact
        label={t(isTransfer ? 'cashier.from' : 'cashier.account.payment')}
        id={entry.fromAccountId}
      />
      <AccountFact
        label={t(isTransfer ? 'cashier.to' : 'cashier.account.receipt')}
        id={entry.toAccountId}
      />
      {roundOff && (
        <Fact
          label={t('cashier.roundOff')}
          value={formatCents(roundOff.amountCents)}
          onPress={() => navigation.navigate('WriteOff', {id: roundOff.id})}
        />
      )}
      {!entry.voided && returnedCents > 0 && (
        <Fact
          label={t('cashier.paidBackOnVoid')}
          value={formatCents(returnedCents)}
        />
      )}
      {entry.note ? <Fact label={t('common.note')} value={entry.note} /> : null}
    </Card>
  );
}

function VoidOutcome({entry, roundOff}: Props) {
  const {t} = useTranslation();
  const from = useAccount(entry.fromAccountId)?.name;
  const to = useAccount(entry.toAccountId)?.name;
  const amount = formatCents(standingCents([entry]));
  const sentences = [
    t(`cashier.voiding.${entry.kind}`, {amount, from, to}),
    entry.allocations.length > 0 && t('cashier.voiding.tickets'),
    roundOff &&
      t('cashier.voiding.roundOff', {
        amount: formatCents(roundOff.amountCents),
      }),
  ];
  return <Notice message={sentences.filter(Boolean).join('\n')} />;
}

/** The round-off that was saved with an entry, while it stands. */
function useRoundOff(entry: Entry | undefined) {
  const today = useToday();
  const day = entry?.day ?? today;
  const {items} = useRecords('writeOff', {
    from: day,
    to: day,
    contactId: entry?.contactId ?? undefined,
  });
  const soughtId = entry && roundOffIdOf(entry.id);
  return items.find(
    ({id, voided, sync}) => id === soughtId && !voided && sync !== 'refused',
  );
}

export default function CashEntryScreen({route}: RouteProps<'CashEntry'>) {
  const {t} = useTranslation();
  const toast = useToast();
  const {saveTogether} = useSave();
  const loaded = useRecord('cashEntry', route.params.id);
  const {record} = loaded;
  const roundOff = useRoundOff(record);

  const voidBoth =
    record &&
    roundOff &&
    (async (request: VoidAnswer) => {
      await saveTogether([
        {voids: roundOff, request: {...request, id: roundOffIdOf(request.id)}},
        {voids: record, request},
      ]);
      toast(t('records.voided'));
    });
  const explainVoid = () =>
    record && <VoidOutcome entry={record} roundOff={roundOff} />;
  return (
    <RecordScreen
      title={t(record ? `cashKinds.${record.kind}` : 'recordKinds.cashEntry')}
      loaded={loaded}
      explainVoid={explainVoid}
      onVoid={voidBoth}>
      {entry => (
        <>
          <Facts entry={entry} roundOff={roundOff} />
          <PaidTickets allocations={entry.allocations} />
        </>
      )}
    </RecordScreen>
  );
}
