import {formatCents, toQty} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip, IconButton, Row, Text} from '../../../../../components';
import {useProduct} from '../../../../../store/hooks';
import {quantityText} from '../../../../../utils';
import {figuresOf, lineCentsOf, qtyMilliOf} from '../draft/draft';
import {useShortcuts} from '../useShortcuts';
import {useSource} from '../words';
import {Figure, type PadProps} from './Figure';
import {Shortage, wantedMilliOf} from './Shortage';

export function LineFields({index, ...pad}: PadProps & {index: number}) {
  const {t} = useTranslation();
  const {editing, edit} = pad;
  const {draft} = editing;
  const line = draft.lines[index]!;
  const product = useProduct(line.productId);
  const name = product?.name ?? t('terms.product');
  const weighable =
    line.weighed || product?.unit === 'jin' || product?.unit === 'kg';

  const weigh = () => edit({type: 'toggleWeighing'});
  const remove = () => edit({type: 'removeLine'});
  useShortcuts({F7: () => weighable && weigh(), 'Ctrl+Delete': remove});

  return (
    <>
      <View style={styles.head}>
        <View style={styles.goods}>
          <Text bold numberOfLines={1}>
            {name}{' '}
            <Text size="caption" tone="muted">
              {useSource(line.truckloadId).join(' · ')}
            </Text>
          </Text>
          <Shortage
            always
            lot={line}
            wantedMilli={wantedMilliOf(draft, line)}
            replacedId={draft.rewrite?.ticketId}
          />
        </View>
        {weighable && (
          <Chip
            role="checkbox"
            label={t('sales.weigh')}
            selected={line.weighed}
            onPress={weigh}
          />
        )}
        <IconButton
          icon="trash-can-outline"
          color="muted"
          label={t('sales.removeLine')}
          onPress={remove}
        />
      </View>
      <Row>
        {figuresOf(line).map(figure => (
          <Figure
            key={figure}
            {...pad}
            small={line.weighed}
            label={t(`sales.figures.${figure}`)}
            place={{pad: 'line', index, figure}}
          />
        ))}
      </Row>
      <Text size="small" bold align="right">
        {t(line.weighed ? 'sales.net' : 'sales.lineTotal', {
          quantity: quantityText(toQty(qtyMilliOf(line)), product?.unit, t),
          amount: formatCents(lineCentsOf(line)),
        })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  head: {flexDirection: 'row', alignItems: 'center'},
  goods: {flex: 1},
});
