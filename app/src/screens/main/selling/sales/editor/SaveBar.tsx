import {formatCents} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Amount,
  Button,
  Icon,
  Text,
  Touchable,
  type IconAction,
} from '../../../../../components';
import {space} from '../../../../../theme';
import {totalsOf} from '../draft/draft';
import {useShortcuts} from '../useShortcuts';
import type {PadProps} from './Figure';
import {PayingChips} from './PayingChips';

const mostCentsSetLarge = 9_999_999;

function Tool({icon, label, onPress}: IconAction) {
  return (
    <Touchable onPress={onPress} style={styles.tool}>
      <Icon name={icon} color="accent" />
      <Text size="caption" tone="accent">
        {label}
      </Text>
    </Touchable>
  );
}

interface Props extends PadProps {
  onSave: () => void;
  onPutAside: (() => void) | undefined;
}

export function SaveBar({editing, edit, onSave, onPutAside}: Props) {
  const {t} = useTranslation();
  const {draft, place} = editing;
  const {totalCents, discountCents} = totalsOf(draft);
  const discount = () => edit({type: 'open', place: {pad: 'discount'}});
  useShortcuts({F4: discount, F10: onPutAside, 'Ctrl+Enter': onSave});
  return (
    <View>
      <PayingChips
        paying={draft.paying}
        walkIn={draft.customerId === null}
        splitting={place?.pad === 'parts'}
        edit={edit}
      />
      <View style={styles.row}>
        <Touchable
          aria-label={`${t('common.total')}: ${formatCents(totalCents)}`}
          onPress={() => edit({type: 'done'})}
          style={styles.total}>
          <Text size="caption" tone={place ? 'accent' : 'muted'}>
            {discountCents > 0
              ? t('sales.off', {amount: formatCents(discountCents)})
              : t('sales.lineCount', {count: draft.lines.length})}
            {place && <Icon name="chevron-up" color="accent" size={14} />}
          </Text>
          <Amount
            size={totalCents > mostCentsSetLarge ? 'title' : 'figure'}
            cents={totalCents}
            style={styles.figure}
          />
        </Touchable>
        <Tool
          icon="tag-minus-outline"
          label={t('sales.discount')}
          onPress={discount}
        />
        {onPutAside && (
          <Tool
            icon="pause-circle-outline"
            label={t('sales.putAside')}
            onPress={onPutAside}
          />
        )}
        <View style={styles.save}>
          <Button label={t('common.save')} onPress={onSave} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
  },
  total: {flexGrow: 1},
  figure: {lineHeight: 32},
  tool: {alignItems: 'center', paddingHorizontal: 2},
  save: {minWidth: '26%'},
});
