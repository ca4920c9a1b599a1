import {Overlay} from '@rneui/themed';
import type {Component, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {size, space} from '../theme';
import {IconButton} from './buttons';
import {DialogWindow} from './DialogWindow';
import {Text} from './Text';
import {useAimedPress} from './useAimedPress';

export interface DialogProps {
  title: string;
  onClose: () => void;
  /** Stays under what scrolls: the buttons. */
  footer?: ReactNode;
  /** Turn off for a list. The dialog then keeps one height, however few rows match. */
  scroll?: boolean;
  wide?: boolean;
  children?: ReactNode;
}

/** Open for as long as it is rendered. Escape, Android's Back and a tap outside call `onClose`. */
export function Dialog({
  title,
  onClose,
  footer,
  scroll = true,
  wide,
  children,
}: DialogProps) {
  const {t} = useTranslation();
  const dismiss = useAimedPress(onClose);
  return (
    <Overlay
      isVisible
      // Its types ask for a class, though it takes any component.
      ModalComponent={DialogWindow as unknown as typeof Component}
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onBackdropPress={dismiss}
      pressableProps={{tabIndex: -1, accessible: false}}
      overlayStyle={[!scroll && styles.tall, wide && styles.wide]}>
      <View style={styles.head}>
        <Text role="heading" bold size="title" style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon="close"
          color="muted"
          label={t('common.close')}
          onPress={onClose}
        />
      </View>
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.part}>
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer ? <View style={styles.part}>{footer}</View> : null}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  tall: {height: 680},
  wide: {maxWidth: size.content},
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    paddingLeft: space.lg,
  },
  title: {flex: 1, paddingVertical: space.sm},
  part: {padding: space.lg, paddingTop: 0, gap: space.md},
});
