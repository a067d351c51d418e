import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { Column } from '../layout/flex';
import { useScreenInsets } from '../layout/use-screen-insets';
import { colors, radii, sizes, spacing } from '../theme';
import type { ScreenProps } from './screen';
import { ScreenFooter } from './screen-footer';
import { useContentPadding } from './use-content-padding';
import { useRefreshControl } from './use-refresh-control';

const HEADER_FADE_OFFSETS = [60, 120];

type HeroScreenProps = Omit<ScreenProps, 'isTab'> & {
  /** Full-width content under the status bar and the header. The page covers its bottom `radii.sheet` points. */
  hero: ReactNode;
};

/** A screen that starts with a picture. The header floats over it and gains a background on scrolling. */
export function HeroScreen({
  hero,
  header,
  banner,
  footer,
  onRefresh,
  children,
}: HeroScreenProps): ReactElement {
  const insets = useScreenInsets();
  const contentPadding = useContentPadding({ hasFooter: Boolean(footer) });
  const refreshControl = useRefreshControl(onRefresh);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => {
    scrollOffset.set(event.contentOffset.y);
  });
  const headerOpacityStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), HEADER_FADE_OFFSETS, [0, 1], Extrapolation.CLAMP),
  }));
  return (
    <View style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.headerBackground, headerOpacityStyle]} />
        {header}
      </View>
      <Animated.ScrollView onScroll={handleScroll} refreshControl={refreshControl}>
        {hero}
        <Column gap="lg" style={[contentPadding, styles.page]}>
          {banner}
          {children}
        </Column>
      </Animated.ScrollView>
      <ScreenFooter>{footer}</ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: sizes.pageMargin,
    paddingBottom: spacing.sm,
  },
  headerBackground: { backgroundColor: colors.background },
  page: {
    marginTop: -radii.sheet,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
});
