import {formatCents, type Handover} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {
  Amount,
  Button,
  Card,
  Fact,
  Loaded,
  Notice,
  Row,
  Text,
} from '../../../../components';
import type {RouteProps} from '../../../../navigation';
import {
  useRead,
  useRecord,
  useRecords,
  useStall,
  useToday,
} from '../../../../store/hooks';
import {useDates} from '../../../../utils';
import {RecordScreen, useMayVoid} from '../../records/RecordScreen';
import {useHandoverSheet, useSheets} from '../../sheets';
import {differencesOf} from './counts';
import {AccountCard, Difference, Voids} from './figures';

/** Whether this settlement alone keeps the last closed day closed. */
function useKeepsClosed(id: string): boolean {
  const today = useToday();
  const day = useStall().closedThrough ?? today;
  const closes = useRecords('settlement', {from: day, to: day}).items.filter(
    ({closesDay, voided}) => closesDay && !voided,
  );
  return closes.length === 1 && closes[0]?.id === id;
}

function Corrected({
  differenceCents,
  correctedCents,
}: Handover['lines'][number]) {
  const {t} = useTranslation();
  const way = correctedCents > 0 ? 'out' : 'in';
  return (
    <Notice
      message={t(`cashier.settlement.corrected.${way}`, {
        amount: formatCents(Math.abs(correctedCents)),
      })}>
      <Difference large cents={differenceCents + correctedCents} />
    </Notice>
  );
}

function Signed({handover}: {handover: Handover}) {
  const {t} = useTranslation();
  return (
    <>
      {handover.lines.map(line => (
        <AccountCard key={line.accountId} line={line}>
          <Fact
            strong
            label={t('sheets.handover.counted')}
            value={
              line.countedCents === null ? (
                t('sheets.handover.notCounted')
              ) : (
                <Amount cents={line.countedCents} />
              )
            }
          />
          {line.differenceCents !== 0 && (
            <Difference large cents={line.differenceCents} />
          )}
          {line.correctedCents !== 0 && handover.voidReason === null && (
            <Corrected {...line} />
          )}
        </AccountCard>
      ))}
      <Voids day={handover.day} voids={handover.voids} />
    </>
  );
}

export default function SettlementScreen({route}: RouteProps<'Settlement'>) {
  const {t} = useTranslation();
  const dates = useDates();
  const sheets = useSheets();
  const handoverSheet = useHandoverSheet();
  const {id} = route.params;
  const loaded = useRecord('settlement', id);
  const {record} = loaded;
  const handover = useRead('readHandover', {params: {id}});
  const {data} = handover;
  const keepsClosed = useKeepsClosed(id);
  const mayVoid = useMayVoid(record);
  const explainVoid = () => (
    <Notice
      message={t(`cashier.settlement.${keepsClosed ? 'reopens' : 'undoes'}`, {
        day: record && dates.date(record.day),
      })}
    />
  );
  return (
    <RecordScreen
      title={t('recordKinds.settlement')}
      loaded={loaded}
      actions={[
        data && {
          icon: 'share-variant-outline',
          label: t('common.share'),
          onPress: () => sheets.preview(handoverSheet(data)),
        },
      ]}
      buttons={
        data && (
          <Button
            grow
            icon="printer-outline"
            label={t('cashier.settlement.printAgain')}
            onPress={() => sheets.print(handoverSheet(data, {reprint: true}))}
          />
        )
      }
      explainVoid={explainVoid}>
      {({closesDay, day, lines}) => (
        <>
          <Card
            title={t(`cashier.settlement.${closesDay ? 'ofDay' : 'ofShift'}`, {
              day: dates.date(day),
            })}>
            <Row>
              {differencesOf(lines).map(cents => (
                <Difference key={cents} cents={cents} />
              ))}
            </Row>
            {data && (
              <Fact label={t('roles.cashier')} value={data.cashierName} />
            )}
            {mayVoid && keepsClosed && (
              <Text size="small" tone="muted">
                {t('cashier.settlement.reopenHint')}
              </Text>
            )}
          </Card>
          <Loaded {...handover}>
            {signed => <Signed handover={signed} />}
          </Loaded>
        </>
      )}
    </RecordScreen>
  );
}
