import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Badge, Icon, Touchable} from '../../../components';
import {useNav} from '../../../navigation';
import {useSyncState} from '../../../store/hooks';
import {space} from '../../../theme';
import {syncLooks} from './SyncMark';

function useBadge() {
  const {t} = useTranslation();
  const {online, pending, refused} = useSyncState();
  const offline = !online && ({icon: 'cloud-off-outline'} as const);
  if (refused > 0) {
    return {
      ...syncLooks.refused,
      label: t('sync.refusedCount', {count: refused}),
    };
  }
  if (pending > 0) {
    return {
      ...syncLooks.pending,
      ...offline,
      label: t('sync.pendingCount', {count: pending}),
    };
  }
  return offline && {...offline, label: t('sync.offline')};
}

/** On the top bar: says how the queue stands, and leads to it. */
export function SyncMarker() {
  const {t} = useTranslation();
  const navigation = useNav();
  const badge = useBadge();
  return (
    <Touchable
      aria-label={t('sync.marker', {
        state: badge ? badge.label : t('sync.synced'),
      })}
      onPress={() => navigation.navigate('PendingSync', undefined, {pop: true})}
      style={styles.marker}>
      {badge ? (
        <Badge {...badge} />
      ) : (
        <Icon name="cloud-check-outline" color="success" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  marker: {alignItems: 'center', paddingHorizontal: space.sm},
});
