export const colors = {
  primary: '#1D5A43',
  primarySoft: '#E4F0E8',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#CFE5D7',
  onPrimarySurface: '#3C715D',
  text: '#1F2622',
  textMuted: '#5A655E',
  iconMuted: '#8A978E',
  background: '#FFFFFF',
  surfaceMuted: '#F4F6F3',
  border: '#E3E8E4',
  inputBorder: '#C9D2CB',
  danger: '#A6432F',
  dangerSoft: '#FAE7E1',
  warning: '#7A5410',
  warningSoft: '#FCF0D2',
  pending: '#C98A14',
  rating: '#E5A11C',
  verified: '#2F8A62',
  unread: '#CB654E',
  scrim: 'rgba(31, 38, 34, 0.42)',
  transparent: 'rgba(255, 255, 255, 0)',
} as const;

export type ColorName = keyof typeof colors;

/** Colour pairs for badges, banners and icon tiles. Each has a contrast ratio of at least 4.5:1. */
export const tones = {
  primary: { background: 'primarySoft', foreground: 'primary' },
  warning: { background: 'warningSoft', foreground: 'warning' },
  danger: { background: 'dangerSoft', foreground: 'danger' },
  neutral: { background: 'surfaceMuted', foreground: 'textMuted' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof tones;

export const avatarTints = [
  { background: '#E4F0E8', foreground: '#1D5A43' },
  { background: '#E3EAF5', foreground: '#2F4A78' },
  { background: '#ECE7F3', foreground: '#594A78' },
  { background: '#FBEBD2', foreground: '#7A5410' },
] as const;

/** The background colour of each species illustration, for extending it beyond its square. */
export const speciesTints = {
  dog: '#FBEBD2',
  cat: '#E7EDF3',
  bird: '#E3F0E7',
  rabbit: '#F5DDD5',
  fish: '#D9ECF1',
  reptile: '#EEF2D9',
  other: '#ECE7F3',
} as const;
