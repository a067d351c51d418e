import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import type { TextStyle } from 'react-native';

/** The argument of expo-font's `useFonts`. Each key becomes a `fontFamily`. */
export const fontAssets = {
  DMSans_400Regular,
  DMSans_500Medium,
  DMSans_700Bold,
  Manrope_700Bold,
  Manrope_800ExtraBold,
};

export const fontFamilies = {
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  bold: 'DMSans_700Bold',
  heading: 'Manrope_700Bold',
  title: 'Manrope_800ExtraBold',
} as const satisfies Record<string, keyof typeof fontAssets>;

export const textStyles = {
  display: { fontFamily: fontFamilies.title, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  // With `numberOfLines`, a line height below 1.28 times the font size clips the descenders of Manrope.
  title: { fontFamily: fontFamilies.title, fontSize: 28, lineHeight: 36, letterSpacing: -0.6 },
  titleSmall: { fontFamily: fontFamilies.title, fontSize: 24, lineHeight: 32, letterSpacing: -0.4 },
  headingLarge: { fontFamily: fontFamilies.title, fontSize: 21, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamilies.heading, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  subheading: { fontFamily: fontFamilies.heading, fontSize: 16, lineHeight: 22 },
  reader: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 27 },
  input: { fontFamily: fontFamilies.regular, fontSize: 16 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  bodySmall: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  button: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 20 },
  option: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
  footnoteBold: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
