import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Column } from '../layout/flex';
import { useScreenInsets } from '../layout/use-screen-insets';
import { colors, radii, sizes, spacing } from '../theme';
import type { ScreenProps } from './screen';
import { ScreenFooter } from './screen-footer';
import { useContentPadding } from './use-content-padding';
import { useRefreshControl } from './use-refresh-control';

const HEADER_FADE_OFFSETS = [60, 120];
const HERO_HIDDEN_OFFSET = 200;

type HeroScreenProps = Omit<ScreenProps, 'isTab' | 'header'> & {
  /** Full-width content under the status bar and the header. The page covers its bottom `radii.sheet` points. */
  hero: ReactNode;
  /** `isHeroHidden` is true once the hero has scrolled away, so that the header can show a title. */
  renderHeader: (isHeroHidden: boolean) => ReactNode;
};

/** A screen that starts with a picture. The header floats over it and gains a background on scrolling. */
export function HeroScreen({
  hero,
  renderHeader,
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
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  useAnimatedReaction(
    () => scrollOffset.get() > HERO_HIDDEN_OFFSET,
    (isHidden, wasHidden) => {
      if (isHidden !== (wasHidden ?? false)) scheduleOnRN(setIsHeroHidden, isHidden);
    },
  );
  const headerOpacityStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), HEADER_FADE_OFFSETS, [0, 1], Extrapolation.CLAMP),
  }));
  return (
    <View style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.headerBackground, headerOpacityStyle]} />
        {renderHeader(isHeroHidden)}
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
  headerBackground: {
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  page: {
    marginTop: -radii.sheet,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
});
