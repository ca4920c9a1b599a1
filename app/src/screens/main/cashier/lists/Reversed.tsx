import {formatCents} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Text} from '../../../../components';
import {useRecords} from '../../../../store/hooks';
import {space} from '../../../../theme';
import type {DayRange} from '../../../../utils';
import {isWhole, reversedCents} from '../entries';

/** What lies between a list's total and a settlement, where a void counts as money going the other way. */
export function Reversed({
  kind,
  days,
}: {
  kind: 'receipt' | 'payment';
  days: DayRange;
}) {
  const {t} = useTranslation();
  const entries = useRecords('cashEntry', {kind, ...days});
  const cents = isWhole(entries) ? reversedCents(entries.items) : 0;
  return (
    cents > 0 && (
      <Text size="small" tone="muted" style={styles.note}>
        {t(`cashier.reversed.${kind}`, {amount: formatCents(cents)})}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  note: {paddingHorizontal: space.xs, paddingBottom: space.xs},
});
