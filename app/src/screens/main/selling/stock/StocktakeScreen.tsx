import {sum, type Stocktake} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {
  Amount,
  Card,
  Fact,
  Group,
  ListRow,
  Quantity,
  Text,
  useShortList,
} from '../../../../components';
import type {RouteProps} from '../../../../navigation';
import {useProduct, useRecord} from '../../../../store/hooks';
import {RecordScreen} from '../../records/RecordScreen';
import {useSource} from '../sales/words';

type Line = Stocktake['lines'][number];
const agrees = (line: Line) => line.differenceQty === '0';

function CountedRow({line}: {line: Line}) {
  const {t} = useTranslation();
  const product = useProduct(line.productId);
  return (
    <ListRow
      title={product?.name ?? t('terms.product')}
      subtitle={useSource(line.truckloadId).join(' · ')}
      value={agrees(line) ? t('stock.count.agrees') : undefined}
      right={
        product &&
        !agrees(line) && (
          <Quantity signed qty={line.differenceQty} unit={product.unit} />
        )
      }>
      <Text size="small">{t('stock.count.compared', line)}</Text>
    </ListRow>
  );
}

function Counts({lines, note}: Stocktake) {
  const {t} = useTranslation();
  const {shown, more} = useShortList(
    [...lines].sort((a, b) => Number(agrees(a)) - Number(agrees(b))),
    20,
  );
  return (
    <>
      <Card title={t('stock.count.filled', {count: lines.length})}>
        <Fact
          label={t('stock.count.difference')}
          value={
            <Amount
              signed
              cents={sum(lines.map(line => line.differenceCents))}
            />
          }
        />
        {note ? <Fact label={t('common.note')} value={note} /> : null}
      </Card>
      <Group>
        {shown.map((line, index) => (
          <CountedRow key={index} line={line} />
        ))}
        {more}
      </Group>
    </>
  );
}

export default function StocktakeScreen({route}: RouteProps<'Stocktake'>) {
  const {t} = useTranslation();
  return (
    <RecordScreen
      title={t('recordKinds.stocktake')}
      loaded={useRecord('stocktake', route.params.id)}
      voidHint={t('stock.count.voidHint')}>
      {stocktake => <Counts {...stocktake} />}
    </RecordScreen>
  );
}
