import {memo, type Dispatch} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip, Chips, FilterBar} from '../../../../../components';
import {useAccounts} from '../../../../../store/hooks';
import {space, themedStyles} from '../../../../../theme';
import {accountIdsOf, type Paying} from '../draft/draft';
import type {Edit} from '../draft/editing';
import {useShortcuts} from '../useShortcuts';

/** The accounts that can take money: the active ones, and any that the ticket already names. */
export function useTills(paying: Paying) {
  const named = accountIdsOf(paying);
  return useAccounts().filter(({id, active}) => active || named.includes(id));
}

interface Props {
  paying: Paying;
  walkIn: boolean;
  /** The parts are being typed. */
  splitting: boolean;
  edit: Dispatch<Edit>;
}

function Choices({paying, walkIn, splitting, edit}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const tills = useTills(paying);
  const options = [
    {value: 'later', label: t(walkIn ? 'sales.payCashier' : 'terms.onCredit')},
    ...tills.map(({id, name}) => ({value: id, label: name})),
  ];
  const value = paying.how === 'inFull' ? paying.accountId : paying.how;
  const index = options.findIndex(option => option.value === value);

  const choose = (accountId: string) =>
    edit({
      type: 'set',
      values: {
        paying:
          accountId === 'later' ? {how: 'later'} : {how: 'inFull', accountId},
      },
    });
  const split = () => {
    const accountId = accountIdsOf(paying)[0] ?? tills[0]?.id;
    if (accountId) {
      edit({type: 'open', place: {pad: 'parts', accountId}});
    }
  };
  useShortcuts({
    F8: () => choose(options[(index + 1) % options.length]!.value),
    F9: split,
  });

  return (
    <View style={styles.row}>
      <View style={styles.choices}>
        <FilterBar>
          <Chips
            label={t('sales.payment')}
            options={options}
            value={splitting ? undefined : value}
            onChange={choose}
          />
        </FilterBar>
      </View>
      {tills.length > 0 && (
        <Chip
          label={t('sales.inParts')}
          selected={splitting || index < 0}
          onPress={split}
        />
      )}
    </View>
  );
}

export const PayingChips = memo(Choices);

const useStyles = themedStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: space.sm},
  // The accounts scroll away behind this line.
  choices: {flex: 1, borderRightWidth: 1, borderColor: colors.border},
}));
