import {useTranslation} from 'react-i18next';
import {Card, Fact, Text} from '../../../components';
import type {RouteProps} from '../../../navigation';
import {useRecord} from '../../../store/hooks';
import {RecordScreen} from './RecordScreen';
import {SubjectFacts} from './SubjectFacts';
import {percentText} from './words';

export default function CommissionChangeScreen({
  route,
}: RouteProps<'CommissionChange'>) {
  const {t} = useTranslation();
  return (
    <RecordScreen
      title={t('recordKinds.commissionChange')}
      loaded={useRecord('commissionChange', route.params.id)}>
      {({truckloadId, previousBps, commissionBps}) => (
        <Card>
          <SubjectFacts truckloadId={truckloadId} />
          <Fact
            label={t('records.commission.before')}
            value={percentText(previousBps)}
          />
          <Fact
            strong
            label={t('records.commission.rate')}
            value={percentText(commissionBps)}
          />
          <Text size="small" tone="muted">
            {t('records.commission.noVoid')}
          </Text>
        </Card>
      )}
    </RecordScreen>
  );
}
