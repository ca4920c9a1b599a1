import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Icon, Text, Touchable, type IconName} from '../../../components';
import {radius, space, themedStyles} from '../../../theme';

export const leastTilePx = 340;

interface Props {
  icon: IconName;
  title: string;
  figure: string;
  /** Those that are `false` are left out. */
  notes: readonly (string | false)[];
  onPress: () => void;
  /** What lies behind the figure. A phone has no room for it. */
  children: ReactNode;
}

export function Tile({icon, title, figure, notes, onPress, children}: Props) {
  const styles = useStyles();
  const hasRoom = useWindowDimensions().width > 2 * leastTilePx + 3 * space.md;
  return (
    <View style={styles.tile}>
      <Touchable style={styles.head} onPress={onPress}>
        <View style={styles.icon}>
          <Icon name={icon} color="accent" />
        </View>
        <View style={styles.body}>
          <Text bold>{title}</Text>
          <Text bold size="figure">
            {figure}
          </Text>
          <Text size="small" tone="muted">
            {notes.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <Icon name="chevron-right" />
      </Touchable>
      {hasRoom && children}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  tile: {
    flexGrow: 1,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.lg,
  },
  icon: {
    padding: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.selected,
  },
  // Figures stay level with those beside them, though one tile's notes wrap.
  body: {flex: 1, alignSelf: 'flex-start'},
}));
