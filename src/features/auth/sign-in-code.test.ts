import { parseSignInCode } from './sign-in-code';

it.each([
  ['separators', ' 012-345 '],
  ['a whole sentence', 'Your Tailwell code is 012345. Enter it in the app within 10 minutes.'],
  ['Arabic digits', '٠١٢٣٤٥'],
  ['Persian digits', '۰۱۲۳۴۵'],
])('reads the code from text with %s', (_description, text) => {
  expect(parseSignInCode(text)).toBe('012345');
});
