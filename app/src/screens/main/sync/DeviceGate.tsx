import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Empty} from '../../../components';
import {useEngineHandle} from '../../../store/hooks';
import {themedStyles} from '../../../theme';
import {AuthFrame} from '../../auth/AuthFrame';

/** Shows the app only while it can use the device's storage. */
export function DeviceGate({children}: PropsWithChildren) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {mode, reopen} = useEngineHandle();
  if (mode === 'running') {
    return children;
  }
  return (
    <View style={styles.page}>
      <AuthFrame>
        {mode === 'elsewhere' ? (
          <Empty
            icon="tab"
            title={t('sync.otherTab')}
            message={t('sync.otherTabHint')}
            action={{label: t('sync.useHere'), onPress: reopen}}
          />
        ) : (
          <Empty
            icon="database-alert-outline"
            title={t('sync.unreadable')}
            message={t('sync.unreadableHint')}
            action={{label: t('common.retry'), onPress: reopen}}
          />
        )}
      </AuthFrame>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  page: {flex: 1, backgroundColor: colors.page},
}));
