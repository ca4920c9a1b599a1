import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {Text} from '../../../../../components';
import {space, themedStyles, useWide} from '../../../../../theme';
import type {Place} from '../draft/check';
import {nextFigure} from '../draft/typing';
import type {PadProps} from './Figure';
import {Keypad} from './Keypad';
import {LineFields} from './LineFields';
import {DiscountFields, PartsFields} from './moneyFields';

const tallWindowPx = 740;

/** The figures that are being typed, with the keypad. */
export function Pad({place, ...pad}: PadProps & {place: Place}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const wide = useWide();
  const {height} = useWindowDimensions();
  const {draft, fault} = pad.editing;
  const next = nextFigure(draft, place);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={styles.pad}
      contentContainerStyle={[styles.content, wide && styles.sideBySide]}>
      <View style={[styles.fields, wide && styles.fill]}>
        {place.pad === 'line' && <LineFields {...pad} index={place.index} />}
        {place.pad === 'discount' && <DiscountFields {...pad} />}
        {place.pad === 'parts' && (
          <PartsFields {...pad} accountId={place.accountId} />
        )}
        {fault && (
          <Text role="alert" size="small" tone="error">
            {t(`reasons.${fault.reason}`)}
          </Text>
        )}
      </View>
      <View style={wide && styles.keys}>
        <Keypad
          edit={pad.edit}
          tall={height >= tallWindowPx}
          nextLabel={next && t(`sales.figures.${next}`)}
        />
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  pad: {
    flexGrow: 0,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  content: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    gap: space.sm,
  },
  sideBySide: {flexDirection: 'row', paddingVertical: space.md, gap: space.lg},
  fields: {gap: space.xs},
  fill: {flex: 3},
  keys: {flex: 2},
}));
