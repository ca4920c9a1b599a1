import {field} from '@steelyard/ledger';
import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {useFormState, useWatch, type FieldPath} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import * as z from 'zod';
import {
  Chip,
  Empty,
  FormScreen,
  List,
  Notice,
  Row,
  SearchBox,
  Text,
  type EntryForm,
  type ScreenProps,
} from '../../../../components';
import {useSearch} from '../../../../utils';
import type {LotRow} from './lotRows';

/** What was typed beside each lot, by the lot's key. */
export const quantities = z.record(z.string(), field.maybe(field.qtyOrZero));
export type WithQuantities = {quantities: z.input<typeof quantities>};

export type FilledLot = Pick<LotRow, 'productId' | 'truckloadId' | 'qty'>;

interface Props<Values extends WithQuantities, Checked> extends Pick<
  ScreenProps,
  'title' | 'actions'
> {
  form: EntryForm<Values, Checked>;
  lots: readonly LotRow[];
  words: 'stock.count' | 'stock.transfer';
  mostLots: number;
  header: ReactNode;
  empty: ReactNode;
  renderLot: (lot: LotRow) => ReactElement;
  onSave: (values: Checked, filled: FilledLot[]) => Promise<void>;
  onDiscard?: () => void;
}

/** A form with a quantity beside each of many lots. Those left blank stay out of the record. */
export function LotSheet<
  Values extends WithQuantities,
  Checked extends WithQuantities,
>({
  lots,
  words,
  mostLots,
  header,
  empty,
  renderLot,
  onSave,
  ...screen
}: Props<Values, Checked>) {
  const {t} = useTranslation();
  const {control} = screen.form;
  const {errors, submitCount} = useFormState({control});
  const [query, setQuery] = useState('');
  const [only, setOnly] = useState<ReadonlySet<string>>();
  const filledIds = useWatch({
    control,
    name: 'quantities' as FieldPath<Values>,
    compute: (typed: WithQuantities['quantities']) =>
      Object.keys(typed).filter(id => typed[id]),
  });

  // A lot at fault may be hundreds of rows away, so a failed Save brings those lots up.
  const [answered, setAnswered] = useState(submitCount);
  if (answered !== submitCount) {
    setAnswered(submitCount);
    if (errors.quantities) {
      setOnly(new Set(Object.keys(errors.quantities)));
      setQuery('');
    }
  }

  const shown = useSearch(
    useMemo(
      () => (only ? lots.filter(({id}) => only.has(id)) : lots),
      [lots, only],
    ),
    query,
  );
  const count = filledIds.length;
  const fault =
    (count === 0 && t(`${words}.nothing`)) ||
    (count > mostLots && t('stock.tooManyLots', {most: mostLots}));
  const filledOf = (values: Checked) =>
    lots.flatMap(({id, productId, truckloadId}) => {
      const qty = values.quantities[id];
      return qty ? {productId, truckloadId, qty} : [];
    });

  return (
    <FormScreen
      {...screen}
      scroll={false}
      onSave={values => fault || onSave(values, filledOf(values))}
      top={
        <SearchBox
          label={t('stock.search')}
          placeholder={t('common.searchNameHint')}
          value={query}
          onChange={setQuery}
        />
      }
      footer={
        <>
          {fault && submitCount > 0 && <Notice tone="error" message={fault} />}
          {(count > 0 || only) && (
            <Row style={styles.tally}>
              <Text bold>{t(`${words}.filled`, {count})}</Text>
              <Chip
                label={t(only ? 'stock.showAll' : 'stock.onlyFilled')}
                onPress={() => {
                  setOnly(only ? undefined : new Set(filledIds));
                  setQuery('');
                }}
              />
            </Row>
          )}
        </>
      }>
      <List
        items={shown}
        query={query}
        keyOf={({id}) => id}
        renderItem={renderLot}
        // Put away while searching, so that the matches stand above a phone's keyboard.
        header={!query && header}
        empty={
          lots[0] ? <Empty icon="magnify" title={t('stock.noMatch')} /> : empty
        }
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  tally: {justifyContent: 'space-between', marginVertical: -6},
});
