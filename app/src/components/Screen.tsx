import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {size, space, themedStyles} from '../theme';
import {IconButton, type IconAction} from './buttons';
import {Text} from './Text';

export interface ScreenProps {
  /** Gives the page its bar, with Back. A tab's first screen and a segment have none. */
  title?: string;
  /** Buttons in the bar; `false` ones are left out. */
  actions?: readonly (IconAction | false | undefined)[];
  /** Turn off for a `List`, or a layout of your own that fills the page. */
  scroll?: boolean;
  /** Leaves room for `Columns` in a window that it fills. */
  wide?: boolean;
  /** Stays above what scrolls: search, filters. */
  top?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** A `RoundButton`. */
  floating?: ReactNode;
  children?: ReactNode;
}

function TitleBar({
  title,
  actions = [],
}: Pick<ScreenProps, 'title' | 'actions'>) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();
  useLayoutEffect(() => navigation.setOptions({title}), [navigation, title]);
  return (
    <View style={[styles.bar, {paddingTop: top + space.xs}]}>
      <IconButton
        icon="arrow-left"
        color="onHeader"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <Text
        role="heading"
        bold
        size="title"
        numberOfLines={1}
        style={styles.title}>
        {title}
      </Text>
      {actions.map(
        action =>
          action && (
            <IconButton key={action.label} color="onHeader" {...action} />
          ),
      )}
    </View>
  );
}

export function Screen({
  title,
  actions,
  scroll = true,
  wide,
  top,
  footer,
  floating,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  // Under a tab's first screen, the tab bar already keeps clear of the home bar.
  const homeBar = title !== undefined && {paddingBottom: bottom};
  const column = [styles.column, wide && styles.wide];
  return (
    <View style={[styles.page, !footer && homeBar]}>
      {title !== undefined && <TitleBar title={title} actions={actions} />}
      {top ? <View style={[column, styles.top]}>{top}</View> : null}
      <View style={styles.page}>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              column,
              Boolean(floating) && styles.clearOfButton,
            ]}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {floating}
      </View>
      {footer ? (
        <View style={[styles.footer, homeBar]}>
          <View style={column}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  page: {flex: 1, backgroundColor: colors.page},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    backgroundColor: colors.header,
  },
  title: {flex: 1, marginLeft: space.xs, color: colors.onHeader},
  column: {
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    padding: space.md,
    gap: space.md,
  },
  wide: {maxWidth: size.wideContent},
  top: {paddingBottom: 0, gap: space.xs},
  clearOfButton: {paddingBottom: size.roundButton + 2 * space.lg},
  footer: {
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
