import type {Local, Product, Unit} from '@steelyard/ledger';
import {memo, useMemo, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Amount,
  Card,
  Chip,
  CountField,
  IconButton,
  Labelled,
  MoneyField,
  PickerField,
  QuantityField,
  Row,
  Text,
  useField,
} from '../../../../components';
import {useProduct} from '../../../../store/hooks';
import {quantityText} from '../../../../utils';
import {ProductDialog} from '../stock/ProductDialog';
import {centsOf, emptyLine, qtyOf, type PurchaseForm} from './purchaseForm';

interface Props {
  form: PurchaseForm;
  index: number;
  products: readonly Local<Product>[];
  onRemove?: (index: number) => void;
}

function WeighingFields({form, index}: Pick<Props, 'form' | 'index'>) {
  const {t} = useTranslation();
  const path = `lines.${index}.weighing` as const;
  return (
    <Row>
      <CountField
        grow
        form={form}
        name={`${path}.packages`}
        label={t('sales.figures.packages')}
      />
      <QuantityField
        grow
        form={form}
        name={`${path}.grossQty`}
        label={t('sales.figures.gross')}
      />
      <QuantityField
        grow
        form={form}
        name={`${path}.tareQty`}
        label={t('sales.figures.tare')}
        placeholder="0"
        whenEmpty="0"
      />
    </Row>
  );
}

function NetWeight({
  form,
  index,
  qty,
  unit,
}: Pick<Props, 'form' | 'index'> & {qty: string | null; unit?: Unit}) {
  const {t} = useTranslation();
  const {error} = useField({form, name: `lines.${index}.qty`});
  return (
    <Labelled grow label={t('purchasing.net')} error={qty ? error : undefined}>
      <Text bold size="title" style={styles.net}>
        {qty ? quantityText(qty, unit, t) : '–'}
      </Text>
    </Labelled>
  );
}

export const LineCard = memo(({form, index, products, onRemove}: Props) => {
  const {t} = useTranslation();
  const [adding, setAdding] = useState<string>();
  const path = `lines.${index}` as const;
  const [type, line = emptyLine] = useWatch({
    control: form.control,
    name: ['type', path],
  });
  const product = useProduct(line.productId);
  const unit = product && t(`units.${product.unit}`);
  const offered = useMemo(
    () =>
      products.filter(
        ({id, archived, sync}) =>
          id === line.productId || (!archived && sync !== 'refused'),
      ),
    [products, line.productId],
  );

  const toggleWeighing = () => {
    const weighing = line.weighing
      ? null
      : {packages: null, grossQty: line.qty, tareQty: '0'};
    form.setValue(`${path}.qty`, qtyOf(line));
    form.setValue(`${path}.weighing`, weighing, {shouldDirty: true});
    form.clearErrors([`${path}.qty`, `${path}.weighing`]);
  };

  return (
    <View role="group" aria-label={t('purchasing.line', {number: index + 1})}>
      <Card>
        <PickerField
          form={form}
          name={`${path}.productId`}
          label={t('terms.product')}
          items={offered}
          describe={each => ({value: t(`units.${each.unit}`)})}
          add={{label: t('stock.products.add'), onPress: setAdding}}
        />
        {line.weighing && <WeighingFields form={form} index={index} />}
        <Row>
          {line.weighing ? (
            <NetWeight
              form={form}
              index={index}
              qty={qtyOf(line)}
              unit={product?.unit}
            />
          ) : (
            <QuantityField
              grow
              form={form}
              name={`${path}.qty`}
              label={t('terms.quantity')}
              suffix={unit}
            />
          )}
          <MoneyField
            grow
            form={form}
            name={`${path}.unitCostCents`}
            label={t(
              type === 'own' ? 'purchasing.unitCost' : 'purchasing.guidePrice',
            )}
            placeholder={type === 'own' ? undefined : t('contacts.optional')}
          />
        </Row>
        <Row style={styles.foot}>
          <Chip
            role="checkbox"
            icon="scale"
            label={t('sales.weigh')}
            selected={Boolean(line.weighing)}
            onPress={toggleWeighing}
          />
          {onRemove && (
            <IconButton
              icon="trash-can-outline"
              color="muted"
              label={t('purchasing.removeLine', {number: index + 1})}
              onPress={() => onRemove(index)}
            />
          )}
          {type === 'own' && (
            <Amount cents={centsOf(line)} style={styles.amount} />
          )}
        </Row>
      </Card>
      {adding !== undefined && (
        <ProductDialog
          name={adding}
          onAdded={id =>
            form.setValue(`${path}.productId`, id, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
          onClose={() => setAdding(undefined)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  net: {paddingVertical: 12},
  foot: {marginVertical: -6},
  amount: {marginLeft: 'auto'},
});
