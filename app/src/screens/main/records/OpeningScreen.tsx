import type {Opening} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {Amount, Card, Fact, Quantity, Text} from '../../../components';
import type {RouteProps} from '../../../navigation';
import {useRecord} from '../../../store/hooks';
import {RecordScreen} from './RecordScreen';
import {SubjectFacts} from './SubjectFacts';
import {useOpeningSubject} from './useOpeningSubject';

function OpeningCard({
  amountCents,
  qty,
  voided,
  truckloadId,
  ...named
}: Opening) {
  const {t} = useTranslation();
  const {name, kind, unit} = useOpeningSubject(named);
  const struck = Boolean(voided);
  return (
    <Card title={name}>
      {qty && unit && (
        <Fact
          label={t('terms.quantity')}
          value={<Quantity {...{qty, unit, struck}} />}
        />
      )}
      <Fact
        label={t(`records.opening.amount.${kind}`)}
        value={<Amount size="figure" cents={amountCents} struck={struck} />}
      />
      <SubjectFacts truckloadId={truckloadId} />
      <Text size="small" tone="muted">
        {t('records.opening.hint')}
      </Text>
    </Card>
  );
}

export default function OpeningScreen({route}: RouteProps<'Opening'>) {
  const {t} = useTranslation();
  const loaded = useRecord('opening', route.params.id);
  return (
    <RecordScreen
      title={t(
        loaded.record?.productId
          ? 'contacts.opening.title.productId'
          : 'recordKinds.opening',
      )}
      loaded={loaded}
      voidHint={t('records.opening.voidHint')}>
      {opening => <OpeningCard {...opening} />}
    </RecordScreen>
  );
}
