import {formatCents} from '@steelyard/ledger';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Amount,
  Badge,
  ListRow,
  Text,
  type TextProps,
} from '../../../../components';
import {useNav} from '../../../../navigation';
import {
  useAccount,
  useContact,
  useToday,
  useTruckload,
} from '../../../../store/hooks';
import {useDates} from '../../../../utils';
import {SyncMark} from '../../sync';
import type {Entry} from '../entries';

export function EntryAmount({
  entry,
  size = 'title',
}: {entry: Entry} & Pick<TextProps, 'size'>) {
  const {kind, amountCents, voided} = entry;
  return (
    <Amount
      size={size}
      cents={kind === 'payment' ? -amountCents : amountCents}
      signed={kind !== 'transfer'}
      struck={Boolean(voided)}
      tone={voided ? 'muted' : undefined}
    />
  );
}

export const EntryRow = memo(
  ({entry, selected}: {entry: Entry; selected: boolean}) => {
    const {t} = useTranslation();
    const navigation = useNav();
    const dates = useDates();
    const {id, kind, category, voided, returnedCents} = entry;
    const contact = useContact(entry.contactId);
    const truckload = useTruckload(entry.truckloadId);
    const accounts = [
      useAccount(entry.fromAccountId),
      useAccount(entry.toAccountId),
    ]
      .flatMap(account => account?.name ?? [])
      .join(' → ');
    const when = (entry.day === useToday() ? dates.time : dates.moment)(
      entry.occurredAt,
    );
    const party = contact?.name ?? (category === 'ticket' && t('terms.walkIn'));
    const [title = accounts, ...details] = [
      party,
      kind !== 'transfer' && t(`cashCategories.${category}`),
      truckload?.label,
    ].flatMap(part => part || []);
    const about = [...details, entry.note].filter(Boolean).join(' · ');
    return (
      <SyncMark sync={entry.sync}>
        <ListRow
          title={title}
          subtitle={kind === 'transfer' ? when : `${when} · ${accounts}`}
          struck={Boolean(voided)}
          selected={selected}
          onPress={() => navigation.navigate('CashEntry', {id})}
          right={
            <>
              <EntryAmount entry={entry} />
              {voided && <Badge label={t('ticketStates.void')} />}
              {!voided && returnedCents > 0 && (
                <Badge
                  tone="warning"
                  label={t('cashier.paidBack', {
                    amount: formatCents(returnedCents),
                  })}
                />
              )}
            </>
          }>
          {about ? (
            <Text size="small" tone="muted" numberOfLines={1}>
              {about}
            </Text>
          ) : null}
        </ListRow>
      </SyncMark>
    );
  },
);
