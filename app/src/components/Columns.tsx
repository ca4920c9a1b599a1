import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../theme';

interface Props {
  /** The narrowest that a column may be. */
  leastPx: number;
  children: ReactNode;
}

/** Cards side by side where there is room. They wrap in pairs, so four never stand three and one. */
export function Columns({leastPx, children}: Props) {
  const cards = Children.toArray(children);
  const pairs = cards.flatMap((_, index) =>
    index % 2 === 0 ? [cards.slice(index, index + 2)] : [],
  );
  const share = (count: number) => ({
    flexGrow: count,
    flexShrink: 1,
    flexBasis: count * (leastPx + space.md) - space.md,
  });
  return (
    <View style={styles.wrapped}>
      {pairs.map((pair, index) => (
        <View key={index} style={[styles.wrapped, share(pair.length)]}>
          {Children.map(pair, card => (
            <View style={share(1)}>{card}</View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  wrapped: {flexDirection: 'row', flexWrap: 'wrap', gap: space.md},
});
