import {sum} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {Amount, Card, Divider, Fact} from '../../../../components';
import type {RouteProps} from '../../../../navigation';
import {useRecord, useStall} from '../../../../store/hooks';
import {RecordScreen} from '../../records/RecordScreen';
import {LineRow} from '../sales/LineRow';

export default function StockTransferScreen({
  route,
}: RouteProps<'StockTransfer'>) {
  const {t} = useTranslation();
  const stall = useStall();
  return (
    <RecordScreen
      title={t('recordKinds.stockTransfer')}
      loaded={useRecord('stockTransfer', route.params.id)}
      voidHint={t('stock.transfer.voidHint')}>
      {({fromStallId, toStallId, otherStallName, lines}) => {
        const nameOf = (id: string) =>
          id === stall.id ? stall.name : otherStallName;
        return (
          <>
            <Card>
              <Fact
                label={t('stock.transfer.fromStall')}
                value={nameOf(fromStallId)}
              />
              <Fact
                label={t('stock.transfer.toStall')}
                value={nameOf(toStallId)}
              />
            </Card>
            <Card>
              {lines.map(({costCents, ...line}, index) => (
                <LineRow
                  key={index}
                  {...line}
                  weighing={null}
                  unitPriceCents={null}
                  lineCents={line.truckloadId ? undefined : costCents}
                />
              ))}
              <Divider />
              <Fact
                strong
                label={t('stock.atCost')}
                value={
                  <Amount cents={sum(lines.map(line => line.costCents))} />
                }
              />
            </Card>
          </>
        );
      }}
    </RecordScreen>
  );
}
