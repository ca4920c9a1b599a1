import {StatusBar} from 'react-native';
import type {Mode} from './tokens';

/** Makes what the system draws round the app match it. */
export function tellSystem({mode}: {mode: Mode; language: string}): void {
  StatusBar.setBarStyle(mode === 'dark' ? 'light-content' : 'dark-content');
}
