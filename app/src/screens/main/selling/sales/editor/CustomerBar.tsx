import {memo, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Chip,
  FilterBar,
  Icon,
  IconButton,
  Picker,
  Text,
  Touchable,
} from '../../../../../components';
import {useContact, useContacts, useCurrent} from '../../../../../store/hooks';
import {space, themedStyles} from '../../../../../theme';
import {recentFirst} from '../../../../../utils';
import {useShortcuts} from '../useShortcuts';
import {debtText, useBuyerName} from '../words';

const mostRecent = 8;

interface Picking {
  onPick: (customerId: string | null) => void;
}

function Debt({balanceCents = 0}: {balanceCents?: number}) {
  const {t} = useTranslation();
  return (
    <Text size="small" bold tone={balanceCents > 0 ? 'warning' : 'success'}>
      {debtText(balanceCents, t)}
    </Text>
  );
}

/** Read once, so that another clerk's sale moves no name under a thumb. */
function RecentCustomers({onPick}: Picking) {
  const read = useCurrent();
  const [recent] = useState(() =>
    recentFirst(
      [...read('contacts').values()].filter(
        ({kind, archived}) => kind === 'customer' && !archived,
      ),
    ).slice(0, mostRecent),
  );
  return (
    <FilterBar>
      {recent.map(({id, name}) => (
        <Chip key={id} label={name} onPress={() => onPick(id)} />
      ))}
    </FilterBar>
  );
}

function CustomerPicker({onPick, onClose}: Picking & {onClose: () => void}) {
  const {t} = useTranslation();
  const all = useContacts('customer');
  return (
    <Picker
      title={t('contactKinds.customer')}
      items={useMemo(() => all.filter(({archived}) => !archived), [all])}
      noneLabel={t('terms.walkIn')}
      describe={({balanceCents}) => ({
        right: balanceCents ? <Debt balanceCents={balanceCents} /> : null,
      })}
      onPick={customer => onPick(customer?.id ?? null)}
      onClose={onClose}
    />
  );
}

interface Props extends Picking {
  customerId: string | null;
}

function Bar({customerId, onPick}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const customer = useContact(customerId);
  const name = useBuyerName(customerId);
  const [picking, setPicking] = useState(false);
  useShortcuts({F2: () => setPicking(true)});
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={`${t('contactKinds.customer')}: ${name}`}
        onPress={() => setPicking(true)}
        style={[styles.chosen, customerId !== null && styles.fill]}>
        <Icon name="account-search-outline" color="accent" />
        <Text bold tone="accent" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
      </Touchable>
      {customerId ? (
        <>
          <Debt balanceCents={customer?.balanceCents} />
          <IconButton
            icon="close"
            color="muted"
            label={t('sales.toWalkIn')}
            onPress={() => onPick(null)}
          />
        </>
      ) : (
        <View role="group" aria-label={t('sales.recent')} style={styles.fill}>
          <RecentCustomers onPick={onPick} />
        </View>
      )}
      {picking && (
        <CustomerPicker onPick={onPick} onClose={() => setPicking(false)} />
      )}
    </View>
  );
}

export const CustomerBar = memo(Bar);

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 2,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  chosen: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.xs,
    paddingHorizontal: space.md,
  },
  name: {flexShrink: 1},
  fill: {flex: 1},
}));
