import { Readable } from 'node:stream';
import { describe, expect, it } from 'vitest';
import { parsePostalCodeLines } from './postal-code-file.js';

const BERLIN_LINE = 'DE\t10115\tBerlin\tBerlin\tBE\t\t00\tBerlin, Stadt\t11000\t52.5323\t13.3846\t6';

function parseLines(lines: string[]) {
  return Readable.from(parsePostalCodeLines(lines)).toArray();
}

describe('parsePostalCodeLines', () => {
  it('reads the code, its area and its position', async () => {
    expect(await parseLines([BERLIN_LINE])).toEqual([
      {
        countryCode: 'DE',
        code: '10115',
        locality: 'Berlin',
        region: 'Berlin',
        regionCode: 'BE',
        lat: 52.5323,
        lng: 13.3846,
      },
    ]);
  });

  it('skips blank lines', async () => {
    expect(await parseLines(['', BERLIN_LINE, ' '])).toHaveLength(1);
  });

  it.each([
    ['Line 2: expected at least 11 tab-separated columns, found 1', 'DE,10115,Berlin'],
    ['Line 2: countryCode must be two capital letters', BERLIN_LINE.replace('DE', 'Germany')],
    ['Line 2: code must be 1 to 20 characters', BERLIN_LINE.replace('10115', '')],
    ['Line 2: lat must be a number from -90 to 90', BERLIN_LINE.replace('52.5323', '')],
    ['Line 2: lng must be a number from -180 to 180', BERLIN_LINE.replace('13.3846', '181')],
    ['Line 2: not UTF-8 text', BERLIN_LINE.replace('Berlin', 'M\uFFFDnchen')],
  ])('rejects with "%s"', async (expectedMessage, invalidLine) => {
    await expect(parseLines([BERLIN_LINE, invalidLine])).rejects.toThrow(expectedMessage);
  });
});
