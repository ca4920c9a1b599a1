import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  Button,
  Dialog,
  hasUnsavedForm,
  Icon,
  Text,
  Touchable,
  useConfirmDiscard,
} from '../components';
import {NewStallDialog} from '../screens/auth/NewStallDialog';
import {StallList} from '../screens/auth/StallList';
import {SyncMarker} from '../screens/main/sync/SyncMarker';
import {useSessionActions, useStall} from '../store/hooks';
import {space, themedStyles} from '../theme';
import {useTask} from '../utils';

/** Tops every tab: the stall's name, which switches stall, and the sync state. */
export function StallBar() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const {name} = useStall();
  const confirmDiscard = useConfirmDiscard();
  // With no signal, the stalls that the device knows are shown.
  const refresh = useTask(useSessionActions().refreshStalls);
  const [dialog, setDialog] = useState<'switch' | 'new'>();
  const close = () => setDialog(undefined);

  const openSwitcher = async () => {
    if (!hasUnsavedForm() || (await confirmDiscard())) {
      setDialog('switch');
      await refresh.run();
    }
  };

  return (
    <View style={[styles.bar, {paddingTop: top}]}>
      <Touchable
        aria-label={t('stalls.switchFrom', {name})}
        onPress={openSwitcher}
        style={styles.switcher}>
        <Text
          bold
          size="title"
          tone="accent"
          numberOfLines={1}
          style={styles.name}>
          {name}
        </Text>
        <Icon name="chevron-down" color="accent" />
      </Touchable>
      <SyncMarker />
      {dialog === 'switch' && (
        <Dialog
          title={t('stalls.switch')}
          onClose={close}
          footer={
            <Button
              kind="outline"
              icon="plus"
              label={t('stalls.new')}
              onPress={() => setDialog('new')}
            />
          }>
          <StallList onOpened={close} />
        </Dialog>
      )}
      {dialog === 'new' && <NewStallDialog onClose={close} />}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: space.sm,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  switcher: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    minHeight: 55,
    paddingHorizontal: space.lg,
  },
  name: {flexShrink: 1},
}));
