const HTTP_URL_PATTERN = /^https?:\/\/[^\s/]+/;

/** Validates the value of `EXPO_PUBLIC_API_URL` and removes its trailing slashes. */
export function parseApiUrl(value: string | undefined): string {
  if (value === undefined || !HTTP_URL_PATTERN.test(value)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an http or https URL, received ${JSON.stringify(value)}`);
  }
  return value.replace(/\/+$/, '');
}
