import {StyleSheet, View} from 'react-native';
import {Screen} from '../../../components';
import {useCan} from '../../../store/hooks';
import {space} from '../../../theme';
import {ApprovalsCard} from '../sync';
import {FundsTile, ReceivablesTile, SalesTile, StockTile} from './figures';
import {FirstSteps} from './FirstSteps';
import {MainActions} from './MainActions';

export default function HomeScreen() {
  const can = useCan();
  return (
    <Screen>
      <ApprovalsCard />
      <FirstSteps />
      <MainActions />
      <View style={styles.tiles}>
        {can('tickets.read') && <SalesTile />}
        {can('customers.balances') && <ReceivablesTile />}
        {can('accounts.balances') && <FundsTile />}
        {can('stock.keep') && <StockTile />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: space.md},
});
