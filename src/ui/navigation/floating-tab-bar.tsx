import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useScreenInsets } from '../layout/use-screen-insets';
import { colors, radii, shadows, sizes, spacing } from '../theme';
import { TabButton, type TabItem } from './tab-button';

const BAR_MARGIN = 14;
const BAR_PADDING = 6;
// Below this window width per tab, the bar uses narrower margins and smaller labels.
const MIN_REGULAR_TAB_WIDTH = 62;

type FloatingTabBarProps = Pick<BottomTabBarProps, 'state' | 'navigation'> & {
  /** The tabs to show, in order. A route that is not listed has no tab. */
  tabs: readonly TabItem[];
};

export function FloatingTabBar({ state, navigation, tabs }: FloatingTabBarProps): ReactElement {
  const insets = useScreenInsets();
  const { width: windowWidth } = useWindowDimensions();
  const isCompact = windowWidth / tabs.length < MIN_REGULAR_TAB_WIDTH;
  const selectedName = state.routes[state.index]?.name;

  function selectTab(name: string): void {
    const routeKey = state.routes.find((route) => route.name === name)?.key;
    const event = navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (name !== selectedName && !event.defaultPrevented) {
      navigation.navigate(name);
    }
  }

  return (
    <>
      <LinearGradient
        colors={[colors.transparent, colors.background]}
        locations={[0, 0.7]}
        style={[styles.gradient, { height: insets.tabBar }]}
      />
      <View role="tablist" style={[styles.bar, isCompact && styles.compact, { bottom: insets.bottom }]}>
        {tabs.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isSelected={tab.name === selectedName}
            isCompact={isCompact}
            onPress={() => selectTab(tab.name)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: BAR_MARGIN,
    right: BAR_MARGIN,
    flexDirection: 'row',
    height: sizes.tabBar,
    padding: BAR_PADDING,
    borderRadius: radii.card + BAR_PADDING,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
  compact: { left: spacing.xs, right: spacing.xs },
});
