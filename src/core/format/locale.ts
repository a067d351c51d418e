import { getLocales } from 'expo-localization';

/** The phone's BCP 47 language tag at start-up. */
export const deviceLocale: string = getLocales()[0].languageTag;
