import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {size, space, themedStyles} from '../../../../../theme';
import {hasKeyboard} from '../../../../../utils';
import {KeyHints} from './KeyHints';

const twoColumnsPx = 640;

interface Props {
  customer: ReactNode;
  goods: ReactNode;
  pad: ReactNode;
  ticket: ReactNode;
  /** Fills a computer's empty ticket. A phone gives that room to the goods. */
  hint: ReactNode;
  footer: ReactNode;
}

/** Goods on the left and the ticket on the right. On a phone, the keypad and the ticket take turns. */
export function Till({customer, goods, pad, ticket, hint, footer}: Props) {
  const styles = useStyles();
  const foot = <View style={styles.footer}>{footer}</View>;
  if (useWindowDimensions().width < twoColumnsPx) {
    return (
      <>
        {customer}
        {goods}
        {pad || <View style={styles.drawer}>{ticket}</View>}
        {foot}
      </>
    );
  }
  return (
    <>
      <View style={styles.columns}>
        <View style={styles.fill}>
          {goods}
          {pad}
        </View>
        <View style={styles.ticket}>
          {customer}
          <View style={styles.fill}>
            {hint}
            {ticket}
          </View>
          {foot}
        </View>
      </View>
      {hasKeyboard && <KeyHints />}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  fill: {flex: 1},
  columns: {flex: 1, flexDirection: 'row'},
  ticket: {
    width: '46%',
    maxWidth: size.listPane,
    backgroundColor: colors.card,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
  drawer: {
    flexShrink: 1,
    maxHeight: '30%',
    marginBottom: -1,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  footer: {
    paddingHorizontal: space.md,
    paddingTop: space.xs,
    paddingBottom: space.sm,
    gap: space.xs,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
