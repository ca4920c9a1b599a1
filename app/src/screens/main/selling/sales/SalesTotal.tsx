import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Amount, Card, Row, Text} from '../../../../components';
import {skip, useRead, useSalesDay, useToday} from '../../../../store/hooks';
import {useDates, type DayRange} from '../../../../utils';

/** All that was sold in the range, whatever the search and the state filter leave showing. */
export function SalesTotal({range}: {range: DayRange}) {
  const {t} = useTranslation();
  const dates = useDates();
  const today = useToday();
  const isToday = range.from === today;
  const held = useSalesDay(today);
  const {data} = useRead('readSalesByDay', isToday ? skip : {query: range});
  const sales = isToday ? held : data;
  return (
    sales && (
      <Card>
        <Row>
          <View style={styles.label}>
            <Text bold>{t('sales.soldIn', {range: dates.range(range)})}</Text>
            <Text size="small" tone="muted">
              {t('sales.ticketCount', {count: sales.ticketCount})}
            </Text>
          </View>
          <Amount size="figure" cents={sales.totalCents} />
        </Row>
      </Card>
    )
  );
}

const styles = StyleSheet.create({label: {flexGrow: 1, flexShrink: 1}});
