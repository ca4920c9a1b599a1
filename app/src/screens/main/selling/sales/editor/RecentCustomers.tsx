import type {Contact} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip, FilterBar, Text, Touchable} from '../../../../../components';
import {useCurrent} from '../../../../../store/hooks';
import {radius, space, themedStyles} from '../../../../../theme';
import {recentFirst} from '../../../../../utils';
import {keepPlaces} from '../draft/tiles';
import {useHeldStill} from './useHeldStill';

const mostRecent = 6;

export function useCustomersNow(): () => Contact[] {
  const read = useCurrent();
  return () =>
    [...read('contacts').values()].filter(
      ({kind, archived, sync}) =>
        kind === 'customer' && !archived && sync !== 'refused',
    );
}

export function useRecentCustomers(draftId: string): Contact[] {
  const read = useCurrent();
  const customersNow = useCustomersNow();
  const ids = useHeldStill<string[]>(draftId, earlier => {
    const recent = recentFirst(customersNow()).slice(0, mostRecent);
    return keepPlaces(
      recent.map(({id}) => id),
      earlier,
    );
  });
  return ids.flatMap(id => read('contacts').get(id) ?? []);
}

interface Props {
  recent: Contact[];
  /** As large buttons, while the ticket is empty and leaves room for them. */
  spread: boolean;
  customerId: string | null;
  onPick: (customerId: string) => void;
}

export function RecentCustomers({recent, spread, customerId, onPick}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  if (recent.length === 0) {
    return null;
  }
  return (
    <View
      role="group"
      aria-label={t('sales.recent')}
      style={spread ? styles.grid : styles.strip}>
      {spread ? (
        recent.map(({id, name}) => (
          <Touchable
            key={id}
            onPress={() => onPick(id)}
            style={[styles.name, id === customerId && styles.chosen]}>
            <Text
              size="small"
              align="center"
              bold
              numberOfLines={2}
              style={id === customerId && styles.onChosen}>
              {name}
            </Text>
          </Touchable>
        ))
      ) : (
        <FilterBar oneLine>
          {recent.map(({id, name}) => (
            <Chip key={id} label={name} onPress={() => onPick(id)} />
          ))}
        </FilterBar>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  strip: {flex: 1},
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
  },
  name: {
    flexGrow: 1,
    flexBasis: '30%',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.mutedTint,
  },
  chosen: {backgroundColor: colors.primary},
  onChosen: {color: colors.onPrimary},
}));
