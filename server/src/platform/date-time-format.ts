import { LRUCache } from 'lru-cache';

// Constructing a formatter takes 70 times as long as using it.
const formattersByKey = new LRUCache<string, Intl.DateTimeFormat[]>({ max: 200 });

export function isLocale(languageTag: string): boolean {
  try {
    Intl.getCanonicalLocales(languageTag);
    return true;
  } catch {
    return false;
  }
}

/** Returns text such as "Wed 13 Jan, 14:30" or "Wed, Jan 13, 2:30 PM", for notifications and emails. */
export function formatLocalDateTime(instant: Date, timeZone: string, locale: string): string {
  const cacheKey = `${timeZone} ${locale}`;
  const formatters = formattersByKey.get(cacheKey) ?? createFormatters(timeZone, locale);
  formattersByKey.set(cacheKey, formatters);
  return formatters.map((formatter) => formatter.format(instant)).join(', ');
}

function createFormatters(timeZone: string, locale: string): Intl.DateTimeFormat[] {
  const { hour12 } = new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions();
  return [
    new Intl.DateTimeFormat(locale, { timeZone, weekday: 'short', day: 'numeric', month: 'short' }),
    new Intl.DateTimeFormat(locale, { timeZone, hour: hour12 ? 'numeric' : '2-digit', minute: '2-digit' }),
  ];
}
