export interface LocaleAdapter {
  /** Returns a BCP 47 tag such as `en-GB`. */
  getLanguageTag: () => string;
  /** Returns an IANA time zone such as `Europe/London`. */
  getTimeZone: () => string;
}
