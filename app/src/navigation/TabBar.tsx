import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {Icon, Text, Touchable} from '../components';
import {radius, space, themedStyles, useWide} from '../theme';
import {keysOf} from '../utils';
import {useCanOpen} from './hooks';
import {stackOf, tabs} from './tabs';

/** The tabs that the user's roles allow: along the bottom, or a rail in a wide window. */
export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const wide = useWide();
  const canOpen = useCanOpen();
  const current = state.routes[state.index];
  const shown = current && getFocusedRouteNameFromRoute(current);

  if (!wide && shown && !(shown in tabs)) {
    // A page covers the tabs, and its blue bar lies under the clock.
    return <StatusBar barStyle="light-content" />;
  }
  return (
    <View
      role="navigation"
      style={
        wide
          ? [styles.rail, {paddingTop: insets.top + space.sm}]
          : [styles.bar, {paddingBottom: insets.bottom}]
      }>
      <View
        role="tablist"
        aria-label={t('tabs.label')}
        style={wide ? styles.column : styles.row}>
        {keysOf(tabs)
          .filter(canOpen)
          .map(tab => {
            const selected = current?.name === stackOf(tab);
            const tone = selected ? 'accent' : 'muted';
            return (
              <Touchable
                key={tab}
                role="tab"
                aria-selected={selected}
                style={[
                  styles.tab,
                  wide ? styles.railTab : styles.barTab,
                  wide && selected && styles.selected,
                ]}
                onPress={() =>
                  selected
                    ? navigation.emit({
                        type: 'tabPress',
                        target: current.key,
                        canPreventDefault: true,
                      })
                    : navigation.navigate(stackOf(tab))
                }>
                <Icon name={tabs[tab].icon} color={tone} size={26} />
                <Text
                  size="caption"
                  tone={tone}
                  bold={selected}
                  maxFontSizeMultiplier={1.3}>
                  {t(`tabs.${tab}`)}
                </Text>
              </Touchable>
            );
          })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  rail: {
    width: 92,
    padding: space.sm,
    backgroundColor: colors.card,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  row: {flexDirection: 'row'},
  column: {gap: space.xs},
  tab: {alignItems: 'center'},
  barTab: {flex: 1, minHeight: 56},
  railTab: {minHeight: 68, borderRadius: radius.card},
  selected: {backgroundColor: colors.selected},
}));
