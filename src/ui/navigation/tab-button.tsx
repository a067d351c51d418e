import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon, type IconComponent } from '../images/app-icon';
import { PressableScale } from '../motion/pressable-scale';
import { AppText } from '../text/app-text';
import { colors, radii, sizes, spacing } from '../theme';

const MAX_BADGE_COUNT = 9;
const MAX_LABEL_SCALE = 1.15;

export type TabItem = {
  /** The name of the tab's route. */
  name: string;
  label: string;
  icon: IconComponent;
  badgeCount?: number;
};

type TabButtonProps = { tab: TabItem; isSelected: boolean; isCompact: boolean; onPress: () => void };

export function TabButton({ tab, isSelected, isCompact, onPress }: TabButtonProps): ReactElement {
  const { label, icon, badgeCount = 0 } = tab;
  const color = isSelected ? 'primary' : 'textMuted';
  return (
    <PressableScale
      role="tab"
      label={badgeCount > 0 ? `${label}, ${badgeCount} waiting` : label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      hasSelectionHaptic
      style={[styles.tab, isSelected && styles.selected]}
    >
      <View>
        <AppIcon icon={icon} size="lg" color={color} weight={isSelected ? 'fill' : 'regular'} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <AppText variant="footnoteBold" color="onPrimary" allowFontScaling={false}>
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </AppText>
          </View>
        )}
      </View>
      <AppText
        variant={isSelected ? 'footnoteBold' : 'footnote'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={isCompact ? 1 : MAX_LABEL_SCALE}
        align="center"
        style={[styles.label, isCompact && styles.compactLabel]}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  selected: { backgroundColor: colors.primarySoft },
  label: { minWidth: sizes.touchTarget },
  compactLabel: { paddingHorizontal: spacing.xs, fontSize: 11 },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    left: spacing.lg,
    minWidth: spacing.lg,
    alignItems: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
});
