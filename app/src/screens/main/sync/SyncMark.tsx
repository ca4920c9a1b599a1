import type {SyncState} from '@steelyard/ledger';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../../components';
import {space} from '../../../theme';

export const syncLooks = {
  pending: {tone: 'warning', icon: 'cloud-upload-outline'},
  approval: {tone: 'warning', icon: 'account-clock-outline'},
  refused: {tone: 'error', icon: 'alert-circle-outline'},
} as const;

interface Props {
  sync: SyncState | undefined;
}

export function SyncBadge({sync}: Props) {
  const {t} = useTranslation();
  return (
    sync && <Badge label={t(`sync.states.${sync}`)} {...syncLooks[sync]} />
  );
}

/** Marks a row, or the head of a page, for as long as it isn't posted. */
export function SyncMark({sync, children}: PropsWithChildren<Props>) {
  return (
    <>
      {sync && (
        <View style={styles.mark}>
          <SyncBadge sync={sync} />
        </View>
      )}
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  // It reaches into the padding of the row below, to read as a part of it.
  mark: {
    alignSelf: 'flex-start',
    marginTop: space.sm,
    marginBottom: -space.sm,
    marginLeft: space.md,
    zIndex: 1,
    pointerEvents: 'none',
  },
});
