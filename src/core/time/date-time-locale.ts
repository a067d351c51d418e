import { getCalendars } from 'expo-localization';

import { deviceLocale } from '@/core/format';

/** The phone's locale with its clock setting as a BCP 47 extension, such as `en-US-u-hc-h23`. */
export function getDateTimeLocale(): string {
  const { uses24hourClock } = getCalendars()[0];
  // Android adds its regional preferences as a `-u-` extension, and a tag may have only one.
  const baseLocale = deviceLocale.replace(/-u-.*/, '');
  if (uses24hourClock === null) return baseLocale;
  return `${baseLocale}-u-hc-${uses24hourClock ? 'h23' : 'h12'}`;
}
