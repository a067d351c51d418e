import { pipeline } from 'node:stream/promises';
import type { Client } from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import { parsePostalCodeLines } from './postal-code-file.js';
import { convertToPostalCodeKey, type PostalCode } from './postal-code-match.js';

/**
 * Inserts or updates the postal codes of a GeoNames file and returns their count. `client` must be in a
 * transaction. The rows pass through a temporary table, because COPY cannot update a row.
 */
export async function importPostalCodes(
  client: Client,
  lines: AsyncIterable<string> | Iterable<string>,
): Promise<number> {
  await client.query('CREATE TEMPORARY TABLE imported_postal_codes (LIKE postal_codes) ON COMMIT DROP');
  await pipeline(
    formatCsvRows(parsePostalCodeLines(lines)),
    client.query(
      copyFrom(
        `COPY imported_postal_codes (search_key, code, country_code, locality, region, region_code, lat, lng)
         FROM STDIN (FORMAT csv)`,
      ),
    ),
  );
  const { rowCount } = await client.query(
    `INSERT INTO postal_codes
     SELECT DISTINCT ON (search_key, country_code, locality) * FROM imported_postal_codes
     ORDER BY search_key, country_code, locality, lat, lng
     ON CONFLICT (search_key, country_code, locality) DO UPDATE
     SET code = excluded.code, region = excluded.region, region_code = excluded.region_code,
         lat = excluded.lat, lng = excluded.lng`,
  );
  await client.query('ANALYZE postal_codes');
  return rowCount ?? 0;
}

async function* formatCsvRows(postalCodes: AsyncIterable<PostalCode>): AsyncGenerator<string> {
  for await (const { code, countryCode, locality, region, regionCode, lat, lng } of postalCodes) {
    const values = [convertToPostalCodeKey(code), code, countryCode, locality, region, regionCode, lat, lng];
    yield `${values.map(formatCsvValue).join(',')}\n`;
  }
}

function formatCsvValue(value: string | number | null): string {
  return value === null ? '' : `"${String(value).replaceAll('"', '""')}"`;
}
