const displayNames = new Intl.DisplayNames('en', { type: 'region' });

const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['UAE'],
  GB: ['UK', 'Great Britain'],
  US: ['USA'],
};

export function getCountryName(countryCode: string): string {
  return displayNames.of(countryCode) ?? countryCode;
}

/** Lists the ways in which an address refers to a country: English name, ISO code and common aliases. */
export function listCountryNames(countryCode: string): string[] {
  return [getCountryName(countryCode), countryCode, ...(COUNTRY_ALIASES[countryCode] ?? [])];
}
