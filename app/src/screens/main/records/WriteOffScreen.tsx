import {formatCents} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {Amount, Card, Fact, Text} from '../../../components';
import type {RouteProps} from '../../../navigation';
import {useRecord} from '../../../store/hooks';
import {PaidTickets} from '../cashier/PaidTickets';
import {RecordScreen} from './RecordScreen';
import {SubjectFacts} from './SubjectFacts';

export default function WriteOffScreen({route}: RouteProps<'WriteOff'>) {
  const {t} = useTranslation();
  const loaded = useRecord('writeOff', route.params.id);
  return (
    <RecordScreen
      title={t(
        loaded.record?.roundOff
          ? 'records.writeOff.roundOff'
          : 'recordKinds.writeOff',
      )}
      loaded={loaded}
      voidHint={t('records.writeOff.voidHint')}>
      {({amountCents, lossCents, returnedCents, voided, ...writeOff}) => (
        <>
          <Card>
            <Amount
              size="figure"
              cents={amountCents}
              struck={Boolean(voided)}
            />
            {!voided && (
              <Text size="small" tone="muted">
                {t(
                  lossCents > 0
                    ? 'records.writeOff.loss'
                    : 'records.writeOff.gain',
                )}
              </Text>
            )}
            <SubjectFacts {...writeOff} />
            <Fact label={t('common.reason')} value={writeOff.reason} />
            {!voided && returnedCents > 0 && (
              <Fact
                label={t('records.writeOff.undone')}
                value={formatCents(returnedCents)}
              />
            )}
          </Card>
          <PaidTickets allocations={writeOff.allocations} />
        </>
      )}
    </RecordScreen>
  );
}
