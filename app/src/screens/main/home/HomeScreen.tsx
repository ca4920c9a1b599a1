import {Columns, Screen} from '../../../components';
import {useCan} from '../../../store/hooks';
import {ApprovalsCard} from '../sync';
import {FundsTile, ReceivablesTile, SalesTile, StockTile} from './figures';
import {FirstSteps} from './FirstSteps';
import {MainActions} from './MainActions';
import {leastTilePx} from './Tile';

export default function HomeScreen() {
  const can = useCan();
  return (
    <Screen wide>
      <ApprovalsCard />
      <FirstSteps />
      <MainActions />
      <Columns leastPx={leastTilePx}>
        {can('tickets.read') && <SalesTile />}
        {can('customers.balances') && <ReceivablesTile />}
        {can('accounts.balances') && <FundsTile />}
        {can('stock.keep') && <StockTile />}
      </Columns>
    </Screen>
  );
}
