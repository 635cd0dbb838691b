import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, Text, Touchable} from '../components';
import {radius, size, space, themedStyles} from '../utils/theme';
import {tabIcons} from './tabs';

export function FloatingTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="navigation"
      pointerEvents="box-none"
      style={[styles.place, {paddingBottom: insets.bottom + space.sm}]}>
      <View style={styles.backing} />
      <View role="tablist" aria-label="Sections" style={styles.bar}>
        {state.routes.map(({key, name}, index) => {
          const selected = index === state.index;
          const tone = selected ? 'accent' : 'muted';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}>
              <Icon name={tabIcons[name as keyof TabRoutes]} tone={tone} />
              <Text
                variant="caption"
                tone={tone}
                bold={selected}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  place: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: space.sm,
    alignItems: 'center',
  },
  // Rows scroll out of sight behind the bar, instead of showing again under it.
  backing: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    top: size.tabBar / 2,
    backgroundColor: colors.page,
  },
  bar: {
    width: '100%',
    maxWidth: size.content,
    height: size.tabBar,
    flexDirection: 'row',
    paddingHorizontal: space.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: `0 3px 14px ${colors.strongShadow}`,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
}));
