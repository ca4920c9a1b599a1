import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Segments} from '../../../components';
import type {RouteProps} from '../../../navigation';
import {size, themedStyles, useWide} from '../../../theme';
import {keysOf} from '../../../utils';
import {Payments} from './lists/Payments';
import {Receipts} from './lists/Receipts';
import {Transfers} from './lists/Transfers';
import {Settling} from './settlement/Settling';
import {useCountForm} from './settlement/useClosing';

export default function CashierScreen({
  route,
  navigation,
}: RouteProps<'Cashier'>) {
  const {t} = useTranslation();
  const styles = useStyles();
  const wide = useWide();
  const countForm = useCountForm();
  const segments = {
    receipts: <Receipts />,
    payments: <Payments />,
    transfers: <Transfers />,
    settlement: <Settling form={countForm} />,
  };
  const names = keysOf(segments);
  const shown =
    names.find(name => name === route.params?.segment) ?? 'receipts';
  return (
    <>
      <View style={styles.bar}>
        <View style={wide && styles.overList}>
          <Segments
            options={names.map(value => ({
              value,
              label: t(`cashier.segments.${value}`),
            }))}
            value={shown}
            onChange={segment => navigation.setParams({segment})}
          />
        </View>
      </View>
      {segments[shown]}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    backgroundColor: colors.card,
    boxShadow: `inset 0 -1px 0 ${colors.border}`,
  },
  // The segments stay under the pointer when Settlement takes the whole window.
  overList: {maxWidth: size.listPane},
}));
