import {useLayoutEffect} from 'react';
import {Keyboard, Modal, Platform, View, type ModalProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {StackedModal} from './StackedModal';

const Window = Platform.OS === 'ios' ? StackedModal : Modal;

/** What a dialog is drawn in. It fills the screen, and keeps the dialog clear of the clock and the home bar. */
export function DialogWindow({children, ...modal}: ModalProps) {
  const {top, bottom} = useSafeAreaInsets();
  // A dialog makes room only for a keyboard that rises after it has opened.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Window {...modal}>
      <View style={{height: top}} />
      {children}
      <View style={{height: bottom}} />
    </Window>
  );
}
