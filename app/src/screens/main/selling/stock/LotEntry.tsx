import type {ReactNode} from 'react';
import type {FieldPath} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {QuantityField, Text, type EntryForm} from '../../../../components';
import {space} from '../../../../theme';
import {useSource} from '../sales/words';
import type {LotRow} from './lotRows';
import type {WithQuantities} from './LotSheet';

interface Props<Values extends WithQuantities, Checked> {
  form: EntryForm<Values, Checked>;
  lot: LotRow;
  label: string;
  error?: string;
  children: ReactNode;
}

/** One row of a `LotSheet`. */
export function LotEntry<Values extends WithQuantities, Checked>({
  form,
  lot,
  label,
  error,
  children,
}: Props<Values, Checked>) {
  const {t} = useTranslation();
  const source = useSource(lot.truckloadId).join(' · ');
  return (
    <View style={styles.row}>
      <View style={styles.lot}>
        <Text bold numberOfLines={2}>
          {lot.name}
        </Text>
        <Text size="small" tone="muted">
          {source}
        </Text>
        {children}
      </View>
      <View style={styles.field}>
        <QuantityField
          // A search gives the row another lot.
          key={lot.id}
          labelHidden
          form={form}
          name={`quantities.${lot.id}` as FieldPath<Values>}
          label={`${label}: ${lot.name}, ${source}`}
          placeholder={label}
          suffix={t(`units.${lot.unit}`)}
          error={error}
          // Enter after one figure of many must not save the sheet.
          onSubmitEditing={undefined}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
  },
  lot: {flex: 1, alignItems: 'flex-start'},
  field: {width: '44%', maxWidth: 200},
});
