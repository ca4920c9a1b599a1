import {
  limits,
  lotKey,
  stocktakeRequest,
  toMilli,
  toQty,
} from '@steelyard/ledger';
import {memo, useMemo, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type * as z from 'zod';
import {
  Card,
  Chip,
  Empty,
  ErrorNotice,
  MomentField,
  Quantity,
  Row,
  Text,
  TextField,
  useEntryForm,
  type EntryForm,
} from '../../../../components';
import type {RouteProps} from '../../../../navigation';
import {useRefused} from '../../../../store/hooks';
import {quantityText} from '../../../../utils';
import {useFormDraft} from '../../records/useFormDraft';
import {useSaveAndShow} from '../../records/useSaveAndShow';
import {ClosedDayNotice} from '../../sync';
import {LotEntry} from './LotEntry';
import {isOfLot, isStocked, type LotRow} from './lotRows';
import {LotSheet, quantities} from './LotSheet';
import {useLotRows} from './useLotRows';

const schema = stocktakeRequest.omit({lines: true}).extend({quantities});
type Props = {form: EntryForm<z.input<typeof schema>, z.output<typeof schema>>};

const isBegun = (values: z.input<typeof schema>) =>
  Object.values(values.quantities).some(Boolean);

const usualNotes = ['rotten', 'damaged', 'dried'] as const;

function Heading({form}: Props) {
  const {t} = useTranslation();
  const [note, occurredAt] = useWatch({
    control: form.control,
    name: ['note', 'occurredAt'],
  });
  return (
    <Card>
      <TextField
        form={form}
        name="note"
        label={t('common.note')}
        placeholder={t('stock.count.noteHint')}
      />
      <Row>
        {usualNotes
          .map(name => t(`stock.count.notes.${name}`))
          .map(label => (
            <Chip
              key={label}
              label={label}
              selected={label === note}
              onPress={() => form.setValue('note', label, {shouldDirty: true})}
            />
          ))}
        <MomentField form={form} name="occurredAt" />
      </Row>
      {occurredAt ? (
        <Text size="small" tone="muted">
          {t('stock.count.backdated')}
        </Text>
      ) : null}
    </Card>
  );
}

const CountRow = memo(({form, ...lot}: Props & LotRow) => {
  const {t} = useTranslation();
  const [typed, occurredAt] = useWatch({
    control: form.control,
    name: [`quantities.${lot.id}`, 'occurredAt'],
  });
  const counted = !occurredAt && quantities.valueType.safeParse(typed).data;
  return (
    <LotEntry form={form} lot={lot} label={t('stock.count.counted')}>
      <Text size="small">
        {t('stock.count.books', {quantity: quantityText(lot.qty, lot.unit, t)})}
        {'  '}
        {counted && counted !== lot.qty ? (
          <Quantity
            signed
            size="small"
            qty={toQty(toMilli(counted) - toMilli(lot.qty))}
            unit={lot.unit}
          />
        ) : null}
      </Text>
    </LotEntry>
  );
});

export default function StocktakeFormScreen({
  route,
  navigation,
}: RouteProps<'StocktakeForm'>) {
  const {t} = useTranslation();
  const {productId, truckloadId, correctId} = route.params ?? {};
  const saveAndShow = useSaveAndShow(correctId);
  const refused = useRefused('stocktake', correctId);
  const form = useEntryForm(schema, {
    note: '',
    ...refused?.request,
    quantities: Object.fromEntries(
      refused?.request.lines.map(line => [lotKey(line), line.countedQty]) ?? [],
    ),
  });
  const {offer, resumed, onDiscard} = useFormDraft('stocktake', form, isBegun);

  // Sold-out lots go last, by how they stood at the start, so that a sale moves no row during the count.
  const all = useLotRows();
  const [stocked] = useState(
    () => new Set(all.filter(isStocked).map(({id}) => id)),
  );
  const lots = useMemo(
    () =>
      all
        // A draft may have counted other lots than those that the form was opened for.
        .filter(isOfLot(resumed ? {} : {productId, truckloadId}))
        .filter(
          ({id, archived}) =>
            !archived || stocked.has(id) || form.getValues(`quantities.${id}`),
        )
        .sort((a, b) => Number(stocked.has(b.id)) - Number(stocked.has(a.id))),
    [all, form, stocked, resumed, productId, truckloadId],
  );

  return (
    <LotSheet
      title={t('recordKinds.stocktake')}
      actions={[
        {
          icon: 'history',
          label: t('stock.count.earlier'),
          onPress: () => navigation.navigate('Stocktakes'),
        },
      ]}
      form={form}
      lots={lots}
      words="stock.count"
      mostLots={limits.stocktakeLines}
      header={
        <>
          <ErrorNotice error={refused?.error} />
          {!correctId && offer}
          <ClosedDayNotice />
          <Heading form={form} />
        </>
      }
      empty={
        <Empty icon="food-apple-outline" title={t('stock.products.none')} />
      }
      renderLot={lot => <CountRow form={form} {...lot} />}
      onDiscard={onDiscard}
      onSave={({note, ...request}, filled) =>
        saveAndShow('stocktake', {
          ...request,
          note: note || null,
          lines: filled.map(({qty, ...lot}) => ({...lot, countedQty: qty})),
        })
      }
    />
  );
}
