import {formatCents, type Weighing} from '@steelyard/ledger';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Amount, Text} from '../../../../components';
import {useProduct} from '../../../../store/hooks';
import {space} from '../../../../theme';
import {quantityText} from '../../../../utils';
import {useSource} from './words';

interface Props {
  productId: string;
  truckloadId: string | null;
  qty: string;
  /** Null for goods that have no price, as on a transfer. */
  unitPriceCents: number | null;
  weighing: Record<keyof Weighing, string | number> | null;
  lineCents?: number;
  children?: ReactNode;
}

/** A line of goods, on a record's page and in the ticket editor. */
export function LineRow({qty, weighing, children, ...line}: Props) {
  const {t} = useTranslation();
  const product = useProduct(line.productId);
  return (
    <View style={styles.row}>
      <View style={styles.goods}>
        <Text bold numberOfLines={2}>
          {product?.name ?? t('terms.product')}{' '}
          <Text size="caption" tone="muted" style={styles.source}>
            {useSource(line.truckloadId).join(' · ')}
          </Text>
        </Text>
        <Text size="small">
          {quantityText(qty, product?.unit, t)}
          {line.unitPriceCents !== null &&
            ` × ${formatCents(line.unitPriceCents)}`}
        </Text>
        {weighing && (
          <Text size="small" tone="muted">
            {t('sheets.ticket.weighing', weighing)}
          </Text>
        )}
        {children}
      </View>
      {line.lineCents !== undefined && <Amount cents={line.lineCents} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  goods: {flex: 1},
  source: {fontWeight: '400'},
});
