import { createHash } from 'node:crypto';
import { open, readFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGunzip, gunzipSync } from 'node:zlib';
import { Client } from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import { importPostalCodes } from './postal-code-import.js';

const GEODATA_DIRECTORY = new URL('../../../geodata/', import.meta.url);

/** Loads geodata/ in one transaction. Does nothing if the database already has this version of the files. */
export async function loadBundledGeodata(databaseUrl: string): Promise<void> {
  const citiesFile = await readFile(new URL('cities.tsv.gz', GEODATA_DIRECTORY));
  const aliasesFile = await readFile(new URL('city-aliases.tsv.gz', GEODATA_DIRECTORY));
  const postalCodesFile = await readFile(new URL('postal-codes-us.tsv.gz', GEODATA_DIRECTORY));
  const checksum = createHash('sha256')
    .update(citiesFile)
    .update(aliasesFile)
    .update(postalCodesFile)
    .digest('hex');

  await runImport(databaseUrl, async (client) => {
    const { rowCount } = await client.query('SELECT FROM geodata_versions WHERE checksum = $1', [checksum]);
    if (rowCount === 1) return;

    await client.query('TRUNCATE cities, city_aliases, geodata_versions');
    await copyGzipFile(
      client,
      'cities (search_key, name, label, region, country_code, area_key, time_zone, lat, lng, population, id)',
      citiesFile,
    );
    await copyGzipFile(client, 'city_aliases (search_key, city_id)', aliasesFile);
    await importPostalCodes(client, gunzipSync(postalCodesFile).toString().split('\n'));
    await client.query('INSERT INTO geodata_versions (checksum) VALUES ($1)', [checksum]);
    await client.query('ANALYZE cities, city_aliases');
  });
}

/** Imports a GeoNames postal code file in one transaction and returns the number of postal codes. */
export async function importPostalCodeFile(databaseUrl: string, filePath: string): Promise<number> {
  const importedCount = await runImport(databaseUrl, (client) =>
    importPostalCodes(client, readLines(filePath)),
  );
  if (importedCount === 0) {
    throw new Error(`${filePath} contains no postal codes`);
  }
  return importedCount;
}

/** Runs imports one at a time, each on its own connection. Closing it without COMMIT rolls back. */
async function runImport<Result>(
  databaseUrl: string,
  importData: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    await client.query('BEGIN');
    await client.query('LOCK TABLE geodata_versions IN EXCLUSIVE MODE');
    const result = await importData(client);
    await client.query('COMMIT');
    return result;
  } finally {
    await client.end();
  }
}

async function copyGzipFile(client: Client, tableWithColumns: string, file: Buffer): Promise<void> {
  await pipeline(
    [file],
    createGunzip(),
    client.query(copyFrom(`COPY ${tableWithColumns} FROM STDIN (NULL '', FREEZE)`)),
  );
}

async function* readLines(filePath: string): AsyncGenerator<string> {
  const file = await open(filePath);
  try {
    yield* file.readLines();
  } finally {
    await file.close();
  }
}
