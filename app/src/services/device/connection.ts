import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {Device} from './Device';

export const watchConnection: Device['watchConnection'] = onHint => {
  // Its own probe asks Google, which China can't reach. Our calls are the probe.
  NetInfo.configure({reachabilityShouldRun: () => false});
  const stopNetInfo = NetInfo.addEventListener(onHint);
  const appState = AppState.addEventListener('change', state => {
    if (state === 'active') {
      onHint();
    }
  });
  return () => {
    stopNetInfo();
    appState.remove();
  };
};
