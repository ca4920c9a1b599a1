import {formatCents, mulDiv, sum, toMilli, toQty} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  Fact,
  Notice,
  Quantity,
  Row,
} from '../../../../components';
import {useNav} from '../../../../navigation';
import {useLots, useProduct} from '../../../../store/hooks';
import {isBelowZero, isOfLot} from './lotRows';
import type {LotFilter} from './screens';

/** Where a product's log has led: what is on hand now, and what own goods cost. */
export function OnHandCard({productId, truckloadId}: LotFilter) {
  const {t} = useTranslation();
  const navigation = useNav();
  const product = useProduct(productId);
  const lots = useLots().filter(isOfLot({productId, truckloadId}));
  const {qty = '0', valueCents = 0} = lots.find(lot => !lot.truckloadId) ?? {};
  const ownMilli = toMilli(qty);
  return (
    product && (
      <Card title={product.name}>
        <Fact
          label={t('stock.onHand')}
          value={
            <Quantity
              size="figure"
              qty={toQty(sum(lots.map(lot => toMilli(lot.qty))))}
              unit={product.unit}
            />
          }
        />
        {ownMilli > 0 && (
          <>
            <Fact
              label={t('stock.ownAtCost')}
              value={formatCents(valueCents)}
            />
            <Fact
              label={t('stock.averageCost')}
              value={formatCents(mulDiv(valueCents, 1000, ownMilli))}
            />
          </>
        )}
        {lots.some(isBelowZero) && (
          <Notice tone="warning" message={t('stock.belowZeroHint')} />
        )}
        <Row>
          <Button
            grow
            kind="outline"
            label={t('stock.count.this')}
            onPress={() =>
              navigation.navigate('StocktakeForm', {
                productId,
                ...(truckloadId && {truckloadId}),
              })
            }
          />
          <Button
            grow
            kind="outline"
            label={t(truckloadId ? 'terms.truckload' : 'purchasing.lookup')}
            onPress={() =>
              truckloadId
                ? navigation.navigate('Truckload', {id: truckloadId})
                : navigation.navigate('PurchaseLookup', {productId})
            }
          />
        </Row>
      </Card>
    )
  );
}
