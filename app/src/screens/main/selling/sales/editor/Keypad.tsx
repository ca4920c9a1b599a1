import {memo, type Dispatch, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {Icon, Text, Touchable} from '../../../../../components';
import {radius, space, themedStyles} from '../../../../../theme';
import type {Edit} from '../draft/editing';

const digitRows = ['123', '456', '789', '0.'];

interface KeyProps {
  label?: string;
  look?: StyleProp<ViewStyle>;
  onPress: () => void;
  onLongPress?: () => void;
  children: ReactNode;
}

/** Out of the Tab order: whoever has a keyboard has these keys on it. */
function Key({label, look, ...rest}: KeyProps) {
  const {key} = useStyles();
  return (
    <Touchable aria-label={label} tabIndex={-1} style={[key, look]} {...rest} />
  );
}

const Word = ({children}: {children: string}) => (
  <Text bold tone="accent" align="center" maxFontSizeMultiplier={1.2}>
    {children}
  </Text>
);

interface Props {
  /** The figure that the Next key leads to, if there is one. */
  nextLabel?: string;
  tall: boolean;
  edit: Dispatch<Edit>;
}

export const Keypad = memo(({nextLabel, tall, edit}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="group"
      aria-label={t('sales.keypad')}
      style={[styles.keypad, tall && styles.tall]}>
      <View style={styles.digits}>
        {digitRows.map(row => (
          <View key={row} style={styles.row}>
            {[...row].map(key => (
              <Key
                key={key}
                look={key === '0' && styles.double}
                onPress={() => edit({type: 'key', key})}>
                <Text size="figure" maxFontSizeMultiplier={1.2}>
                  {key}
                </Text>
              </Key>
            ))}
          </View>
        ))}
      </View>
      <View style={styles.side}>
        <Key
          label={t('sales.erase')}
          onPress={() => edit({type: 'key', key: 'erase'})}
          onLongPress={() => edit({type: 'text', text: ''})}>
          <Icon name="backspace-outline" color="text" />
        </Key>
        {nextLabel && (
          <Key
            label={t('sales.nextFigure', {figure: nextLabel})}
            look={[styles.action, styles.double]}
            onPress={() => edit({type: 'next'})}>
            <Icon name="arrow-right" color="accent" />
            <Word>{nextLabel}</Word>
          </Key>
        )}
        <Key
          look={[styles.action, !nextLabel && styles.triple]}
          onPress={() => edit({type: 'done'})}>
          <Word>{t('common.done')}</Word>
        </Key>
      </View>
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  keypad: {flexDirection: 'row', gap: space.xs, height: 204},
  tall: {height: 228},
  digits: {flex: 3, gap: space.xs},
  side: {flex: 1, gap: space.xs},
  row: {flex: 1, flexDirection: 'row', gap: space.xs},
  key: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.mutedTint,
    userSelect: 'none',
  },
  double: {flexGrow: 2, flexBasis: space.xs},
  triple: {flexGrow: 3, flexBasis: 2 * space.xs},
  action: {backgroundColor: colors.selected},
}));
