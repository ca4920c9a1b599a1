import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {space, themedStyles} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface FactProps {
  label: string;
  /** Text, or an element such as an `Amount`. */
  value: ReactNode;
  strong?: boolean;
  onPress?: () => void;
}

/** A label on the left and its value on the right. */
export function Fact({label, value, strong, onPress}: FactProps) {
  const styles = useStyles();
  const Line = onPress ? Touchable : View;
  return (
    <Line style={styles.line} onPress={onPress}>
      <Text tone={strong ? 'text' : 'muted'} bold={strong} style={styles.label}>
        {label}
      </Text>
      <View style={styles.value}>
        {typeof value === 'string' ? (
          <Text
            align="right"
            bold={strong}
            tone={onPress ? 'accent' : 'text'}
            style={styles.fitted}>
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
      {onPress && <Icon name="chevron-right" size={20} />}
    </Line>
  );
}

export interface TableRow {
  key: string;
  cells: readonly string[];
  /** Lines of detail under the row. */
  notes?: readonly string[];
  strong?: boolean;
  onPress?: () => void;
}

const digitPx = 8.2;
const leastFigureChars = 6;
const leastNamePx = 56;

/** A comma or a point takes half a digit's room, and a Chinese character two. */
const digitsIn = (cell = '') =>
  cell.length -
  (cell.match(/[,.]/g)?.length ?? 0) / 2 +
  (cell.match(/[\u4e00-\u9fff]/g)?.length ?? 0);

/** A name, then figures. Figures never wrap: a table too wide for its place scrolls sideways. */
export function Table({
  columns,
  rows,
}: {
  columns: readonly string[];
  rows: readonly TableRow[];
}) {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const widths = columns.map((_, column) =>
    column === 0
      ? leastNamePx
      : fontScale *
        digitPx *
        rows.reduce(
          (most, {cells}) => Math.max(most, digitsIn(cells[column])),
          leastFigureChars,
        ),
  );
  const place = (column: number) => [
    column === 0 ? styles.name : styles.figure,
    {width: widths[column]},
  ];
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.table}>
      <View style={[styles.line, styles.head]}>
        {columns.map((label, column) => (
          <Text key={column} size="caption" tone="muted" style={place(column)}>
            {label}
          </Text>
        ))}
      </View>
      {rows.map(({key, cells, notes, strong, onPress}) => {
        const Line = onPress ? Touchable : View;
        return (
          <Line key={key} onPress={onPress} style={styles.ruled}>
            <View style={styles.line}>
              {cells.map((cell, column) => (
                <Text
                  key={column}
                  size="small"
                  bold={strong}
                  tone={onPress && column === 0 ? 'accent' : 'text'}
                  style={place(column)}>
                  {cell}
                </Text>
              ))}
            </View>
            {notes?.map((note, index) => (
              <View key={index} style={styles.line}>
                <Text size="caption" tone="muted" style={styles.notes}>
                  {note}
                </Text>
              </View>
            ))}
          </Line>
        );
      })}
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  line: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  label: {maxWidth: '60%'},
  value: {flex: 1, alignItems: 'flex-end'},
  fitted: {maxWidth: '100%'},
  table: {flexGrow: 1, flexDirection: 'column'},
  ruled: {
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  head: {paddingVertical: space.sm},
  name: {flexGrow: 3},
  notes: {flexGrow: 1, width: 0},
  figure: {flexGrow: 1, textAlign: 'right'},
}));
