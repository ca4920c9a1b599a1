import type {LocalRecord} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {Badge, ListRow} from '../../../../components';
import {useNav, useOpenedId} from '../../../../navigation';
import {usePerson} from '../../../../store/hooks';
import {useDates} from '../../../../utils';
import {SyncMark} from '../../sync';
import {differencesOf} from './counts';
import {Difference} from './figures';

export function SettlementRow({
  settlement,
}: {
  settlement: LocalRecord<'settlement'>;
}) {
  const {t} = useTranslation();
  const navigation = useNav();
  const dates = useDates();
  const {id, day, closesDay, closedAt, lines, voided} = settlement;
  const cashier = usePerson(settlement.cashierId)?.displayName;
  return (
    <SyncMark sync={settlement.sync}>
      <ListRow
        title={t(`cashier.settlement.${closesDay ? 'ofDay' : 'ofShift'}`, {
          day: dates.date(day),
        })}
        subtitle={`${dates.moment(closedAt)}\n${cashier ?? t('roles.cashier')}`}
        struck={Boolean(voided)}
        selected={id === useOpenedId()}
        onPress={() => navigation.navigate('Settlement', {id})}
        right={
          voided ? (
            <Badge label={t('ticketStates.void')} />
          ) : (
            differencesOf(lines).map(cents => (
              <Difference key={cents} cents={cents} />
            ))
          )
        }
      />
    </SyncMark>
  );
}
