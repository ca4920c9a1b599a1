import type {LotRef} from '@steelyard/ledger';
import {memo} from 'react';
import {Quantity, Text, Touchable} from '../../../../../components';
import {radius, space, themedStyles} from '../../../../../theme';
import type {Tile} from '../draft/tiles';
import {useSource} from '../words';

/** Nearly every Chinese name fits in the larger type. So few others do that they would look odd. */
const setLarge = /^[\u4e00-\u9fff].{0,4}$/;

interface Props extends Tile {
  width: number;
  height: number;
  onTicket: boolean;
  /** Enter would take this one. */
  aimedAt: boolean;
  onPick: (lot: LotRef) => void;
}

export const LotTile = memo(({name, width, height, onPick, ...tile}: Props) => {
  const styles = useStyles();
  const source = useSource(tile.truckloadId);
  return (
    <Touchable
      tabIndex={-1}
      onPress={() => onPick(tile)}
      style={[
        styles.tile,
        {width, height},
        tile.onTicket && styles.onTicket,
        tile.aimedAt && styles.aimedAt,
      ]}>
      <Text
        bold
        size={setLarge.test(name) ? 'body' : 'small'}
        numberOfLines={source.length > 1 ? 1 : 2}
        tone={tile.qty === '0' ? 'muted' : 'text'}
        style={styles.name}>
        {name}
      </Text>
      {source.map((part, index) => (
        <Text
          key={index}
          size="caption"
          tone={tile.truckloadId ? 'accent' : 'muted'}
          numberOfLines={1}
          style={styles.source}>
          {part}
        </Text>
      ))}
      <Quantity
        qty={tile.qty}
        unit={tile.unit}
        size="small"
        bold={false}
        numberOfLines={1}
      />
    </Touchable>
  );
});

const useStyles = themedStyles(colors => ({
  tile: {
    flexShrink: 1,
    paddingVertical: 2,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
    userSelect: 'none',
  },
  name: {flexGrow: 1, paddingTop: 2, lineHeight: 18},
  source: {lineHeight: 15},
  onTicket: {backgroundColor: colors.selected, borderColor: colors.primary},
  aimedAt: {
    borderColor: colors.primary,
    boxShadow: `inset 0 0 0 2px ${colors.primary}`,
  },
}));
