const formatsByKey = new Map<string, Intl.DateTimeFormat>();

/** Memoized: constructing a format costs far more than using it, and lists format every row. */
export function getDateTimeFormat(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const key = JSON.stringify([locale, options]);
  const format = formatsByKey.get(key) ?? new Intl.DateTimeFormat(locale, options);
  formatsByKey.set(key, format);
  return format;
}
