import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Icon,
  IconButton,
  Picker,
  Text,
  Touchable,
} from '../../../../../components';
import {useContact, useLookup} from '../../../../../store/hooks';
import {space, themedStyles} from '../../../../../theme';
import {ContactDialog} from '../../../contacts/ContactDialog';
import {useCanAddContact} from '../../../contacts/rights';
import {useShortcuts} from '../useShortcuts';
import {debtText, useBuyerName} from '../words';
import {
  RecentCustomers,
  useCustomersNow,
  useRecentCustomers,
} from './RecentCustomers';
import {useHeldStill} from './useHeldStill';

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

function CustomerPicker({
  onPick,
  onAdd,
  onClose,
}: Picking & {onAdd: (name: string) => void; onClose: () => void}) {
  const {t} = useTranslation();
  const mayAdd = useCanAddContact()('customer');
  const customers = useHeldStill(useLookup('contacts').size, useCustomersNow());
  return (
    <Picker
      typeAtOnce
      title={t('contactKinds.customer')}
      items={customers}
      noneLabel={t('terms.walkIn')}
      describe={({balanceCents}) => ({
        right: balanceCents ? <Debt balanceCents={balanceCents} /> : null,
      })}
      add={
        mayAdd && {
          label: t('contacts.add.customer'),
          onPress: onAdd,
        }
      }
      onPick={customer => onPick(customer?.id ?? null)}
      onClose={onClose}
    />
  );
}

interface Props extends Picking {
  draftId: string;
  /** Nothing else needs the room yet. */
  roomy: boolean;
  customerId: string | null;
}

function Bar({draftId, roomy, customerId, onPick}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const customer = useContact(customerId);
  const name = useBuyerName(customerId);
  const [picking, setPicking] = useState(false);
  const [newName, setNewName] = useState<string>();
  useShortcuts({F2: () => setPicking(true)});
  const recent = (
    <RecentCustomers
      recent={useRecentCustomers(draftId)}
      spread={roomy}
      {...{customerId, onPick}}
    />
  );
  const inBar = !roomy && !customerId;
  return (
    <View style={styles.frame}>
      <View style={styles.bar}>
        <Touchable
          aria-label={`${t('contactKinds.customer')}: ${name}`}
          onPress={() => setPicking(true)}
          style={[styles.chosen, !inBar && styles.fill]}>
          <Icon name="account-search-outline" color="accent" />
          <Text bold tone="accent" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          {roomy && !customerId && (
            <Text size="small" tone="accent">
              {t('sales.findCustomer')}
            </Text>
          )}
        </Touchable>
        {customerId && (
          <>
            <Debt balanceCents={customer?.balanceCents} />
            <IconButton
              icon="close"
              color="muted"
              label={t('sales.toWalkIn')}
              onPress={() => onPick(null)}
            />
          </>
        )}
        {inBar && recent}
      </View>
      {roomy && recent}
      {picking && (
        <CustomerPicker
          onPick={onPick}
          onAdd={setNewName}
          onClose={() => setPicking(false)}
        />
      )}
      {newName !== undefined && (
        <ContactDialog
          kind="customer"
          name={newName}
          onAdded={onPick}
          onClose={() => setNewName(undefined)}
        />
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
  },
  frame: {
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
  name: {flexGrow: 1, flexShrink: 1},
  fill: {flex: 1},
}));
