import {
  can,
  field,
  limits,
  stockTransferRequest,
  toMilli,
  type Stall,
} from '@steelyard/ledger';
import {memo, useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {
  Card,
  Empty,
  Loading,
  Notice,
  PickerField,
  Screen,
  Text,
  useEntryForm,
  useToast,
  type EntryForm,
} from '../../../../components';
import {useNav} from '../../../../navigation';
import {
  useCall,
  useClosedDay,
  useRead,
  useSession,
  useStall,
  useSyncState,
} from '../../../../store/hooks';
import {quantityText} from '../../../../utils';
import {ClosedDayNotice} from '../../sync';
import {LotEntry} from './LotEntry';
import type {LotRow} from './lotRows';
import {LotSheet} from './LotSheet';
import {useLotRows} from './useLotRows';

const schema = stockTransferRequest
  .pick({id: true, toStallId: true})
  .extend({quantities: z.record(z.string(), field.maybe(field.qty))});
type Form = EntryForm<z.input<typeof schema>, z.output<typeof schema>>;

const SendRow = memo(({form, ...lot}: LotRow & {form: Form}) => {
  const {t} = useTranslation();
  const typed = useWatch({control: form.control, name: `quantities.${lot.id}`});
  const {data: qty = '0'} = field.qty.safeParse(typed);
  return (
    <LotEntry
      form={form}
      lot={lot}
      label={t('stock.transfer.send')}
      error={
        toMilli(qty) > toMilli(lot.qty)
          ? t('stock.transfer.tooMuch', {qty: lot.qty})
          : undefined
      }>
      <Text size="small">
        {t('sales.inStock', {
          stock: quantityText(lot.qty, lot.unit, t),
        })}
      </Text>
    </LotEntry>
  );
});

function TransferForm({stalls}: {stalls: readonly Stall[]}) {
  const {t} = useTranslation();
  const navigation = useNav();
  const call = useCall();
  const toast = useToast();
  const {online} = useSyncState();
  const {forNextDay} = useClosedDay();
  const form = useEntryForm(schema, {
    toStallId: stalls.length === 1 ? stalls[0]?.id : undefined,
    quantities: {},
  });
  const all = useLotRows();
  const lots = useMemo(
    () =>
      all.filter(
        ({id, qty}) => toMilli(qty) > 0 || form.getValues(`quantities.${id}`),
      ),
    [all, form],
  );
  return (
    <LotSheet
      title={t('recordKinds.stockTransfer')}
      form={form}
      lots={lots}
      words="stock.transfer"
      mostLots={limits.lines}
      header={
        <>
          {!online && (
            <Notice tone="warning" message={t('stock.transfer.offline')} />
          )}
          <ClosedDayNotice />
          <Card>
            <PickerField
              form={form}
              name="toStallId"
              label={t('stock.transfer.toStall')}
              items={stalls}
              describe={({city}) => ({subtitle: city})}
            />
          </Card>
        </>
      }
      empty={
        <Empty icon="package-variant" title={t('stock.transfer.noStock')} />
      }
      renderLot={lot => <SendRow form={form} {...lot} />}
      onSave={async ({id, toStallId}, lines) => {
        await call('createStockTransfer', {
          body: {id, toStallId, lines, nextDay: forNextDay},
        });
        toast(t('common.saved'));
        navigation.replace('StockTransfer', {id});
      }}
    />
  );
}

export default function StockTransferFormScreen() {
  const {t} = useTranslation();
  const {id, ownerId} = useStall();
  // A stall or a role given since sign-in is known only to the server.
  const fresh = useRead('listStalls', {query: {limit: limits.pageItems}});
  const known = useSession().stalls;
  const stalls = (fresh.data?.items ?? known).filter(
    other =>
      other.id !== id &&
      other.ownerId === ownerId &&
      can(other.roles, 'stock.keep'),
  );
  return stalls[0] ? (
    <TransferForm stalls={stalls} />
  ) : (
    <Screen title={t('recordKinds.stockTransfer')}>
      {fresh.loading ? (
        <Loading />
      ) : (
        <Empty
          icon="storefront-outline"
          title={t('stock.transfer.noStall')}
          message={t('stock.transfer.noStallHint')}
        />
      )}
    </Screen>
  );
}
