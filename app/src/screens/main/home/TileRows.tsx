import {Fragment, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Divider, Text, Touchable} from '../../../components';
import {space} from '../../../theme';

/** From this height two tiles, one above the other, have room for more rows. */
const tallWindowPx = 1000;

interface Props<Item> {
  title: string;
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
}

/** The first few of a list, under a tile's figure. */
export function TileRows<Item>({title, items, keyOf, renderItem}: Props<Item>) {
  const most = useWindowDimensions().height < tallWindowPx ? 3 : 5;
  return (
    items.length > 0 && (
      <View role="group" aria-label={title} style={styles.rows}>
        <Divider />
        <Text bold size="caption" tone="muted" style={styles.title}>
          {title}
        </Text>
        {items.slice(0, most).map(item => (
          <Fragment key={keyOf(item)}>{renderItem(item)}</Fragment>
        ))}
      </View>
    )
  );
}

interface RowProps {
  name: string;
  note?: string;
  figure: ReactNode;
  onPress: () => void;
}

export const TileRow = ({name, note, figure, onPress}: RowProps) => (
  <Touchable style={styles.row} onPress={onPress}>
    <Text numberOfLines={1} style={styles.name}>
      {name}
      {note ? <Text size="small" tone="muted">{` · ${note}`}</Text> : null}
    </Text>
    {figure}
  </Touchable>
);

const styles = StyleSheet.create({
  rows: {paddingHorizontal: space.lg, paddingBottom: space.xs},
  title: {paddingTop: space.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  name: {flex: 1},
});
