/** A point in time: a Date or an ISO 8601 string from the API. */
export type Instant = Date | string;

const formatsByKey = new Map<string, Intl.DateTimeFormat>();

/** Memoized: constructing a format costs far more than using it, and lists format every row. */
function getDateTimeFormat(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const key = JSON.stringify([locale, options]);
  const format = formatsByKey.get(key) ?? new Intl.DateTimeFormat(locale, options);
  formatsByKey.set(key, format);
  return format;
}

export function formatInstant(instant: Instant, locale: string, options: Intl.DateTimeFormatOptions): string {
  return getDateTimeFormat(locale, options).format(new Date(instant));
}

/** "00:00" to "23:59", with the separator of `locale`. */
export function format24HourTime(instant: Instant, locale: string, timeZone: string): string {
  const text = formatInstant(instant, locale, {
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
    timeZone,
  });
  // Hermes on Android treats `h23` as `h24`, which writes the hour after midnight as 24.
  return text.replace(/^24/, '00');
}
