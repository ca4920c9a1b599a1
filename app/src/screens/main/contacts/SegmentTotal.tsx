import {formatCents, type Contact, type ContactKind} from '@steelyard/ledger';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Amount, Card, Row, Text} from '../../../components';
import {totalsOf} from './balances';

interface Props {
  kind: ContactKind;
  /** All of the kind, archived ones too. */
  contacts: readonly Contact[];
}

export function SegmentTotal({kind, contacts}: Props) {
  const {t} = useTranslation();
  const {netCents, offsetCents, withBalance} = useMemo(
    () => totalsOf(contacts),
    [contacts],
  );
  const owedToUs = kind === 'customer' ? netCents >= 0 : netCents < 0;
  const label = t(
    owedToUs ? 'contacts.total.owedToUs' : 'contacts.total.weOwe',
  );
  const count = t('contacts.withBalance', {
    owing: withBalance,
    all: contacts.length,
  });
  return (
    <Card>
      <View role="group" aria-label={t('common.total')}>
        <Row style={styles.spread}>
          <Text bold>{label}</Text>
          <Amount cents={Math.abs(netCents)} size="figure" />
        </Row>
        <Text size="caption" tone="muted">
          {count}
          {offsetCents > 0 &&
            ` · ${t('contacts.afterOffset', {amount: formatCents(offsetCents)})}`}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  spread: {justifyContent: 'space-between', rowGap: 0},
});
