import { parseApiUrl } from './api-url';

it.each([
  ['http://192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['https://example.com/api/', 'https://example.com/api'],
])('parses %s as %s', (value, expectedUrl) => {
  expect(parseApiUrl(value)).toBe(expectedUrl);
});

it.each([undefined, '', 'example.com', 'https://'])('names the setting when its value is %p', (value) => {
  expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must be an http or https URL');
});
