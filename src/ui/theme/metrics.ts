export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export type SpacingName = keyof typeof spacing;

export const radii = {
  small: 8,
  tile: 12,
  control: 14,
  card: 20,
  focusCard: 24,
  sheet: 24,
  hero: 36,
  pill: 999,
} as const;

export type RadiusName = keyof typeof radii;

export const sizes = {
  pageMargin: 20,
  touchTarget: 44,
  control: 52,
  searchField: 48,
  chip: 36,
  iconTile: 40,
  tabBar: 66,
  border: 1,
} as const;

export const iconSizes = { xs: 14, sm: 16, md: 20, lg: 24, xl: 32 } as const;

export type IconSize = keyof typeof iconSizes;

export const avatarSizes = { xs: 24, sm: 36, md: 40, lg: 52, xl: 60, xxl: 80 } as const;

export type AvatarSize = keyof typeof avatarSizes;

/** Values of the `boxShadow` style. */
export const shadows = {
  card: '0 2px 8px rgba(31, 38, 34, 0.04)',
  raised: '0 1px 4px rgba(31, 38, 34, 0.12)',
  floating: '0 8px 24px rgba(31, 38, 34, 0.14)',
} as const;

export const durationsMs = { press: 100, toggle: 160, enter: 240, pulse: 800 } as const;
