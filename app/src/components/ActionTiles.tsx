import {StyleSheet, View} from 'react-native';
import {space} from '../theme';
import type {IconAction} from './buttons';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A few actions of equal rank on one line, each an icon over its name. */
export const ActionTiles = ({actions}: {actions: readonly IconAction[]}) => (
  <View style={styles.tiles}>
    {actions.map(({icon, label, onPress, disabled}) => (
      <Touchable
        key={label}
        disabled={disabled}
        style={styles.tile}
        onPress={onPress}>
        <Icon name={icon} color="accent" />
        <Text bold size="caption" tone="accent" align="center">
          {label}
        </Text>
      </Touchable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', margin: -space.xs},
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
    paddingVertical: space.xs,
  },
});
