import {useEffect, useState} from 'react';
import {KeyboardAvoidingView} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {setCrashStall} from '../services/crash';
import {usePhase} from '../store/hooks';
import {themedStyles} from '../theme';
import {AuthNavigator} from './AuthNavigator';
import {StallNavigator} from './StallNavigator';

export function AppNavigator() {
  const styles = useStyles();
  const {phase, stallId} = usePhase();
  // After the first stall, the address names a screen of the stall that was left.
  const [addressUsed, setAddressUsed] = useState(false);
  useEffect(() => setCrashStall(stallId), [stallId]);
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.app}>
      <KeyboardAvoidingView behavior="padding" style={styles.app}>
        {phase === 'ready' ? (
          <StallNavigator
            key={stallId}
            followAddress={!addressUsed}
            onReady={() => setAddressUsed(true)}
          />
        ) : (
          <AuthNavigator />
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(colors => ({
  app: {flex: 1, backgroundColor: colors.page},
}));
