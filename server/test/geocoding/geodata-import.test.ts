import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { GeocodingService } from '../../src/modules/geocoding/geocoding.service.js';
import { importPostalCodeFile, loadBundledGeodata } from '../../src/modules/geocoding/geodata-import.js';
import { useTestServer } from '../support/use-test-server.js';

// Geodata outlives a test, so each test imports its own postal codes.
const server = await useTestServer({ hasGeodata: true });

function formatBerlinLine(code: string, lat = 52.5323) {
  return `DE\t${code}\tBerlin\tBerlin\tBE\t\t00\tBerlin, Stadt\t11000\t${lat}\t13.3846\t6`;
}

async function importContent(content: string) {
  const filePath = join(tmpdir(), `tailwell-${randomUUID()}.txt`);
  await writeFile(filePath, content);
  onTestFinished(() => rm(filePath));
  return importPostalCodeFile(server.config.databaseUrl, filePath);
}

function geocodeAddress(address: string) {
  return server.app.get(GeocodingService).geocodeAddress(address);
}

describe('importPostalCodeFile', () => {
  it('adds a postal code whose digits are also a ZIP code', async () => {
    await importContent(formatBerlinLine('10115'));

    expect(await geocodeAddress('Invalidenstraße 5, 10115 Berlin')).toMatchObject({
      lat: 52.5323,
      timeZone: 'Europe/Berlin',
      precision: 'postal_code',
    });
  });

  it('accepts a byte order mark and CRLF line endings', async () => {
    const content = `\uFEFF${formatBerlinLine('10117')}\r\n${formatBerlinLine('10119')}\r\n`;

    expect(await importContent(content)).toBe(2);
  });

  it('stores quotes, commas and backslashes in a locality as text', async () => {
    await importContent(formatBerlinLine('10245').replace('Berlin', '"Mitte", \\N'));

    expect(await geocodeAddress('10245 Berlin')).toMatchObject({ label: '"Mitte", \\N, Berlin, 10245' });
  });

  it('counts a repeated line once', async () => {
    expect(await importContent(`${formatBerlinLine('10178')}\n${formatBerlinLine('10178')}`)).toBe(1);
  });

  it('updates the position of a known postal code', async () => {
    await importContent(formatBerlinLine('10179', 52.5));

    await importContent(formatBerlinLine('10179', 52.6));

    expect(await geocodeAddress('10179 Berlin')).toMatchObject({ lat: 52.6 });
  });

  it('imports nothing from a file with an invalid line', async () => {
    await expect(importContent(`${formatBerlinLine('10243')}\ninvalid`)).rejects.toThrow('Line 2:');

    expect(await geocodeAddress('10243 Berlin')).toMatchObject({ precision: 'city' });
  });

  it('rejects an empty file', async () => {
    await expect(importContent('')).rejects.toThrow('contains no postal codes');
  });

  it('rejects a directory', async () => {
    await expect(importPostalCodeFile(server.config.databaseUrl, tmpdir())).rejects.toThrow('directory');
  });

  it('rejects a missing file, naming its path', async () => {
    await expect(importPostalCodeFile(server.config.databaseUrl, 'missing.txt')).rejects.toThrow(
      'missing.txt',
    );
  });
});

describe('loadBundledGeodata', () => {
  it('changes nothing when the database has this version of the files', async () => {
    await importContent('US\t90210\tBeverly Hills\tCalifornia\tCA\t\t\t\t\t34.1\t-118.4\t4');

    await loadBundledGeodata(server.config.databaseUrl);

    expect(await geocodeAddress('CA 90210')).toMatchObject({ lat: 34.1 });
  });
});
