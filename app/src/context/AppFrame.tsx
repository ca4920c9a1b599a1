import type {PropsWithChildren} from 'react';
import {KeyboardAvoidingView} from 'react-native';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import {themedStyles} from '../theme';

/** The room that the keyboard leaves. Safe areas are measured inside it, so no gap is kept for a covered home bar. */
export function AppFrame({children}: PropsWithChildren) {
  const {app} = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={app}>
      <SafeAreaProvider>
        <SafeAreaView edges={['left', 'right']} style={app}>
          {children}
        </SafeAreaView>
      </SafeAreaProvider>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colors => ({
  app: {flex: 1, backgroundColor: colors.page},
}));
