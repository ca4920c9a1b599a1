import type {CashCategory, CashKind} from '@steelyard/ledger';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Amount,
  Chips,
  Empty,
  FilterBar,
  List,
  Notice,
  PickerChip,
  RangeFilter,
  Row,
  SectionTitle,
} from '../../../../components';
import {useOpenedId} from '../../../../navigation';
import {useContacts, useRecords, useToday} from '../../../../store/hooks';
import {space} from '../../../../theme';
import type {DayRange} from '../../../../utils';
import {categoriesOf, isWhole, standingCents} from '../entries';
import {EntryRow} from './EntryRow';
import {Reversed} from './Reversed';

const icons = {
  receipt: 'cash-plus',
  payment: 'cash-minus',
  transfer: 'bank-transfer',
} as const;

/** Entries of one kind, to look up by day, contact and category. `children` stand above them. */
export function EntryList({
  kind,
  children,
}: {
  kind: CashKind;
  children: ReactNode;
}) {
  const {t} = useTranslation();
  const today = useToday();
  const openedId = useOpenedId();
  const isTransfer = kind === 'transfer';
  // Until other days are chosen, the list turns over with the trading day.
  const [days, setDays] = useState<DayRange | undefined>(
    isTransfer ? {} : undefined,
  );
  const contacts = useContacts();
  const [contactId, setContactId] = useState<string>();
  const [category, setCategory] = useState<CashCategory>();
  const range = days ?? {from: today, to: today};
  const listed = {
    from: range.from,
    // What is entered for the next day after the close is listed with today's.
    to: range.to === today ? undefined : range.to,
  };
  const entries = useRecords('cashEntry', {
    kind,
    category,
    contactId,
    ...listed,
  });
  const {items, partial} = entries;

  const lookUp = (picked?: string) => {
    setContactId(picked);
    setDays(picked ? (days ?? {}) : days);
  };
  const filters = (
    <FilterBar>
      <RangeFilter
        allowAll
        value={range}
        onChange={picked => setDays(picked.from === today ? undefined : picked)}
      />
      {!isTransfer && (
        <>
          <PickerChip
            title={t('cashier.lookUp')}
            icon="account-search-outline"
            noneLabel={t('cashier.anyone')}
            items={contacts}
            describe={contact => ({value: t(`contactKinds.${contact.kind}`)})}
            value={contactId}
            onChange={lookUp}
          />
          <Chips<CashCategory | undefined>
            label={t('cashier.category')}
            options={[
              {value: undefined, label: t('common.all')},
              ...categoriesOf(kind).map(value => ({
                value,
                label: t(`cashier.short.${value}`),
              })),
            ]}
            value={category}
            onChange={setCategory}
          />
        </>
      )}
    </FilterBar>
  );
  return (
    <List
      items={items}
      paging={entries}
      keyOf={({id}) => id}
      renderItem={entry => (
        <EntryRow entry={entry} selected={entry.id === openedId} />
      )}
      header={
        <>
          {children}
          <View>
            <Row style={styles.heading}>
              <SectionTitle>{t(`cashier.history.${kind}`)}</SectionTitle>
              {!isTransfer && items.length > 0 && isWhole(entries) && (
                <Amount cents={standingCents(items)} />
              )}
            </Row>
            {!(isTransfer || category || contactId) && (
              <>
                <Reversed kind="receipt" days={listed} />
                <Reversed kind="payment" days={listed} />
              </>
            )}
            {filters}
          </View>
          {partial && <Notice message={t('cashier.partial')} />}
        </>
      }
      empty={
        <Empty
          icon={icons[kind]}
          title={t(`cashier.none.${kind}`)}
          message={t('cashier.noneHint')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    justifyContent: 'space-between',
    alignItems: 'baseline',
    paddingRight: space.lg,
  },
});
