import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, type ScrollView } from 'react-native';

import { HorizontalScroll } from '../layout/horizontal-scroll';
import { AppText } from '../text/app-text';
import { colors, sizes, spacing } from '../theme';
import { ChoiceCard } from './choice-card';

const BASE_TILE_WIDTH = 60;

export type DayStripItem = {
  /** A calendar date, YYYY-MM-DD. */
  date: string;
  weekdayLabel: string;
  dayLabel: string;
  caption: string;
  accessibilityLabel?: string;
  /** Greys the tile, for a day that is full or off. It stays selectable unless `isDisabled` is set. */
  isMuted?: boolean;
  isDisabled?: boolean;
};

type DayStripProps = {
  days: readonly DayStripItem[];
  value: string | null;
  onChange: (date: string) => void;
};

/** A row of days that keeps the selected day centred. */
export function DayStrip({ days, value, onChange }: DayStripProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const tileWidth = BASE_TILE_WIDTH * fontScale;
  const selectedIndex = days.findIndex((day) => day.date === value);
  const selectedCenterX = sizes.pageMargin + selectedIndex * (tileWidth + spacing.sm) + tileWidth / 2;
  const scrollX = Math.max(selectedCenterX - windowWidth / 2, 0);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollX });
  }, [scrollX]);

  return (
    <HorizontalScroll
      ref={scrollViewRef}
      role="radiogroup"
      aria-label="Day"
      gap="sm"
      onContentSizeChange={() => scrollViewRef.current?.scrollTo({ x: scrollX, animated: false })}
    >
      {days.map((day) => (
        <DayTile
          key={day.date}
          day={day}
          width={tileWidth}
          isSelected={day.date === value}
          onPress={() => onChange(day.date)}
        />
      ))}
    </HorizontalScroll>
  );
}

type DayTileProps = { day: DayStripItem; width: number; isSelected: boolean; onPress: () => void };

function DayTile({ day, width, isSelected, onPress }: DayTileProps): ReactElement {
  const isMuted = !isSelected && (day.isMuted || day.isDisabled);
  const unselectedColor = isMuted ? 'textMuted' : 'text';
  const color = isSelected ? 'primary' : unselectedColor;
  return (
    <ChoiceCard
      label={day.accessibilityLabel ?? `${day.weekdayLabel} ${day.dayLabel}, ${day.caption}`}
      isSelected={isSelected}
      isDisabled={day.isDisabled}
      onPress={onPress}
      padding="none"
      style={[styles.tile, { width }, isMuted && styles.muted]}
    >
      <AppText variant={isSelected ? 'captionBold' : 'caption'} color={color} numberOfLines={1}>
        {day.weekdayLabel}
      </AppText>
      <AppText variant="heading" color={color}>
        {day.dayLabel}
      </AppText>
      <AppText
        variant={isSelected ? 'footnoteBold' : 'footnote'}
        color={isMuted ? 'textMuted' : 'primary'}
        align="center"
      >
        {day.caption}
      </AppText>
    </ChoiceCard>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.none, paddingVertical: spacing.sm },
  muted: { borderColor: colors.surfaceMuted, backgroundColor: colors.surfaceMuted },
});
