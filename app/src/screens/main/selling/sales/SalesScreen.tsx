import {ticketStatuses} from '@steelyard/ledger';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Chip,
  Chips,
  Empty,
  FilterBar,
  List,
  RangeFilter,
  RoundButton,
  Row,
  Screen,
  SearchBox,
} from '../../../../components';
import {useNav, useOpenedId} from '../../../../navigation';
import {useCan, useToday} from '../../../../store/hooks';
import type {DayRange} from '../../../../utils';
import {PutAsideList, useTicketDrafts} from './PutAsideList';
import {SalesTotal} from './SalesTotal';
import {TicketRow} from './TicketRow';
import {useShortcuts} from './useShortcuts';
import {useTickets, type StateFilter} from './useTickets';

function Unfinished() {
  const navigation = useNav();
  return (
    <PutAsideList
      drafts={useTicketDrafts().drafts}
      onOpen={({id}) => navigation.navigate('TicketEditor', {draftId: id})}
    />
  );
}

export default function SalesScreen() {
  const {t} = useTranslation();
  const navigation = useNav();
  const can = useCan();
  const today = useToday();
  const openedId = useOpenedId();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<StateFilter>();
  // Until other days are chosen, the list turns over with the trading day.
  const [chosen, setChosen] = useState<DayRange>();
  const range = chosen ?? {from: today, to: today};
  // What is entered for the next day after the close is listed with today's.
  const to = range.to === today ? undefined : range.to;
  const tickets = useTickets({from: range.from, to, status}, query.trim());

  const write = () => navigation.navigate('TicketEditor');
  useShortcuts({F2: write});

  return (
    <Screen
      scroll={false}
      top={
        <>
          <Row>
            <SearchBox
              grow
              label={t('sales.search')}
              placeholder={t('sales.searchHint')}
              value={query}
              onChange={setQuery}
            />
            {!can('tab.stock') && (
              <Button
                kind="outline"
                label={t('tabs.stock')}
                onPress={() => navigation.navigate('StockOnHand')}
              />
            )}
          </Row>
          <FilterBar>
            <RangeFilter
              allowAll
              value={range}
              onChange={days =>
                setChosen(days.from === today ? undefined : days)
              }
            />
            <Chips<StateFilter>
              label={t('sales.state')}
              options={[
                {value: undefined, label: t('common.all')},
                ...ticketStatuses.map(value => ({
                  value,
                  label: t(`ticketStates.${value}`),
                })),
              ]}
              value={status}
              onChange={setStatus}
            />
          </FilterBar>
          {tickets.suggested.length > 0 && (
            <FilterBar>
              {tickets.suggested.map(({id, name}) => (
                <Chip
                  key={id}
                  icon="account-search-outline"
                  label={name}
                  onPress={() => setQuery(name)}
                />
              ))}
            </FilterBar>
          )}
        </>
      }
      floating={
        <RoundButton side="left" label={t('sales.newTicket')} onPress={write} />
      }>
      <List
        items={tickets.items}
        query={query}
        paging={tickets}
        keyOf={({id}) => id}
        renderItem={ticket => (
          <TicketRow ticket={ticket} selected={ticket.id === openedId} />
        )}
        header={
          <>
            <SalesTotal range={range} />
            <Unfinished />
          </>
        }
        empty={
          query || status ? (
            <Empty
              icon="magnify"
              title={t(
                tickets.suggested[0] ? 'sales.whichCustomer' : 'sales.noMatch',
              )}
              action={
                range.from !== undefined && {
                  label: t('sales.searchAllDays'),
                  onPress: () => setChosen({}),
                }
              }
            />
          ) : (
            <Empty
              icon="receipt-text-outline"
              title={t(chosen ? 'sales.noneThen' : 'sales.noneToday')}
              message={t('sales.noneHint')}
            />
          )
        }
      />
    </Screen>
  );
}
