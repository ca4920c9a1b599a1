import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, Text, Touchable} from '../../../../components';
import {useNav} from '../../../../navigation';
import {space} from '../../../../theme';
import {StockList} from './StockList';

const actions = [
  {
    route: 'StockTransferForm',
    icon: 'swap-horizontal',
    label: 'stock.transfer.action',
  },
  {
    route: 'StocktakeForm',
    icon: 'clipboard-check-outline',
    label: 'recordKinds.stocktake',
  },
  {route: 'StockLog', icon: 'history', label: 'stock.log.title'},
  {
    route: 'PurchaseLookup',
    icon: 'text-box-search-outline',
    label: 'purchasing.lookup',
  },
] as const;

export default function StockScreen() {
  const {t} = useTranslation();
  const navigation = useNav();
  return (
    <StockList
      footer={
        <View style={styles.actions}>
          {actions.map(({route, icon, label}) => (
            <Touchable
              key={route}
              style={styles.action}
              onPress={() => navigation.navigate(route)}>
              <Icon name={icon} color="accent" />
              <Text bold size="caption" tone="accent" align="center">
                {t(label)}
              </Text>
            </Touchable>
          ))}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', gap: space.xs, marginVertical: -space.xs},
  action: {flexGrow: 1, flexShrink: 1, alignItems: 'center'},
});
