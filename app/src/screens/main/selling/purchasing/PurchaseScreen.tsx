import {formatCents, type LocalRecord, type Purchase} from '@steelyard/ledger';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Amount,
  Button,
  Card,
  Divider,
  Fact,
  Text,
} from '../../../../components';
import {useCanOpen, type RouteProps} from '../../../../navigation';
import {useContact, useRecord} from '../../../../store/hooks';
import {RecordScreen} from '../../records/RecordScreen';
import {SubjectFacts} from '../../records/SubjectFacts';
import {LineRow} from '../sales/LineRow';
import {LaterWriteOffs} from './LaterWriteOffs';

function PurchaseCards({
  type,
  contactId,
  truckloadId,
  lines,
  totalCents,
  voided,
}: Purchase) {
  const {t} = useTranslation();
  const own = type === 'own';
  return (
    <>
      <Card title={t(`purchasing.types.${type}`)}>
        <SubjectFacts {...{contactId, truckloadId}} />
      </Card>
      <Card>
        {lines.map(({unitCostCents, lineCents, ...line}, index) => (
          <LineRow
            key={index}
            {...line}
            truckloadId={own ? null : truckloadId}
            unitPriceCents={unitCostCents}
            lineCents={own ? lineCents : undefined}
          />
        ))}
        <Divider />
        {own ? (
          <Fact
            strong
            label={t('common.total')}
            value={
              <Amount
                size="figure"
                cents={totalCents}
                struck={Boolean(voided)}
              />
            }
          />
        ) : (
          <Text size="small" tone="muted">
            {t('purchasing.owedAsSold')}
          </Text>
        )}
      </Card>
    </>
  );
}

export default function PurchaseScreen({
  route,
  navigation,
}: RouteProps<'Purchase'>) {
  const {t} = useTranslation();
  const canOpen = useCanOpen();
  const loaded = useRecord('purchase', route.params.id);
  const purchase = loaded.record;
  const {
    id: contactId,
    name,
    balanceCents = 0,
  } = useContact(purchase?.contactId) ?? {};
  const [writeOffs, setWriteOffs] = useState<LocalRecord<'writeOff'>[]>([]);
  const payable =
    purchase?.type === 'own' && !purchase.voided && balanceCents > 0;
  const offer = purchase && canOpen('WriteOff') && (
    <LaterWriteOffs
      purchase={purchase}
      chosen={writeOffs}
      onChange={setWriteOffs}
    />
  );
  return (
    <RecordScreen
      title={t('recordKinds.purchase')}
      loaded={loaded}
      alsoVoid={writeOffs}
      voidHint={
        purchase &&
        t(`purchasing.void.${purchase.type}`, {
          name,
          amount: formatCents(purchase.totalCents),
        })
      }
      explainVoid={() => offer}
      buttons={
        payable &&
        canOpen('PaymentForm') && (
          <Button
            grow
            label={t('purchasing.paySupplier')}
            onPress={() =>
              navigation.navigate('PaymentForm', {
                category: 'purchase',
                contactId,
              })
            }
          />
        )
      }>
      {shown => <PurchaseCards {...shown} />}
    </RecordScreen>
  );
}
