import {
  formatCents,
  isOwing,
  type LocalRecord,
  type Ticket,
} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {
  Amount,
  Card,
  Divider,
  Fact,
  Group,
  ListRow,
  Row,
  TicketBadge,
} from '../../../../components';
import {
  recordPages,
  useCanOpen,
  useNav,
  useOpenRecord,
} from '../../../../navigation';
import {useAccount, usePerson} from '../../../../store/hooks';
import {useDates} from '../../../../utils';
import {LineRow} from './LineRow';
import {useBuyerName} from './words';

function PaidRow({paid}: {paid: Ticket['paidBy'][number]}) {
  const {t} = useTranslation();
  const openRecord = useOpenRecord();
  const {recordKind, recordId: id} = paid;
  const subtitle = [
    recordKind === 'cashEntry' &&
      !paid.against &&
      t('cashCategories.total_debt'),
    useDates().moment(paid.occurredAt),
    usePerson(paid.createdBy)?.displayName,
  ];
  return (
    <ListRow
      title={useAccount(paid.accountId)?.name ?? t(`recordKinds.${recordKind}`)}
      subtitle={subtitle.filter(Boolean).join(' · ')}
      right={<Amount cents={paid.cents} tone="success" />}
      {...(useCanOpen()(recordPages[recordKind]) && {
        chevron: true,
        onPress: () => openRecord({recordKind, id}),
      })}
    />
  );
}

function PaidBackRow({accountId, cents}: Ticket['payments'][number]) {
  const {t} = useTranslation();
  return (
    <ListRow
      title={useAccount(accountId)?.name ?? ''}
      subtitle={t('sales.paidBack')}
      right={<Amount struck cents={cents} tone="muted" />}
    />
  );
}

export function TicketCards({ticket}: {ticket: LocalRecord<'ticket'>}) {
  const {t} = useTranslation();
  const navigation = useNav();
  const canOpen = useCanOpen();
  const {customerId, totalCents, discountCents, paidBy} = ticket;
  const paidBack = ticket.payments.filter(
    ({receiptId}) =>
      ticket.sync !== 'refused' &&
      !paidBy.some(({recordId}) => recordId === receiptId),
  );
  return (
    <>
      <Card>
        <Row>
          <Amount size="figure" cents={totalCents} struck={!!ticket.voided} />
          <TicketBadge status={ticket.status} />
        </Row>
        <Fact
          label={t('contactKinds.customer')}
          value={useBuyerName(customerId)}
          onPress={
            customerId && canOpen('ContactStatement')
              ? () => navigation.navigate('ContactStatement', {id: customerId})
              : undefined
          }
        />
        <Fact label={t('sheets.ticket.slipCode')} value={ticket.slipCode} />
        {isOwing(ticket) && (
          <Fact
            label={t('sales.stillToPay')}
            value={
              <Amount tone="warning" cents={totalCents - ticket.paidCents} />
            }
          />
        )}
      </Card>
      <Card>
        {ticket.lines.map((line, index) => (
          <LineRow key={index} {...line} />
        ))}
        <Divider />
        {discountCents > 0 && (
          <Fact
            label={t('sales.discount')}
            value={formatCents(-discountCents)}
          />
        )}
        <Fact
          strong
          label={t('common.total')}
          value={<Amount cents={totalCents} />}
        />
      </Card>
      <Group title={t('sales.payments')}>
        {paidBy.map(paid => (
          <PaidRow key={`${paid.recordId} ${paid.against}`} paid={paid} />
        ))}
        {paidBack.map(payment => (
          <PaidBackRow key={payment.receiptId} {...payment} />
        ))}
      </Group>
    </>
  );
}
