import {View} from 'react-native';
import {Icon, Text, Touchable, type IconName} from '../../../components';
import {radius, space, themedStyles} from '../../../theme';

interface Props {
  icon: IconName;
  title: string;
  figure: string;
  /** Those that are `false` are left out. */
  notes: readonly (string | false)[];
  onPress: () => void;
}

export function Tile({icon, title, figure, notes, onPress}: Props) {
  const styles = useStyles();
  return (
    <Touchable style={styles.tile} onPress={() => onPress()}>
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
  );
}

const useStyles = themedStyles(colors => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 300,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  icon: {
    padding: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.selected,
  },
  // Figures stay level with those beside them, though one tile's notes wrap.
  body: {flex: 1, alignSelf: 'flex-start'},
}));
