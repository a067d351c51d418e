import { z } from 'zod';
import type { PostalCode } from './postal-code-match.js';

/** The twelfth column, the accuracy, is optional. */
const MIN_COLUMN_COUNT = 11;
const REPLACEMENT_CHARACTER = '\uFFFD';

function createCoordinateSchema(limit: number): z.ZodType<number> {
  const error = `must be a number from -${limit} to ${limit}`;
  return z
    .string()
    .min(1, error)
    .transform(Number)
    .pipe(z.number(error).min(-limit, error).max(limit, error));
}

const optionalTextSchema = z.string().transform((text) => text || null);

const postalCodeSchema = z.object({
  countryCode: z.string().regex(/^[A-Z]{2}$/, 'must be two capital letters'),
  code: z
    .string()
    .regex(/^[\p{L}\p{N}].{0,19}$/u, 'must be 1 to 20 characters, starting with a letter or a digit'),
  locality: z.string().max(180, 'must be at most 180 characters'),
  region: optionalTextSchema,
  regionCode: optionalTextSchema,
  lat: createCoordinateSchema(90),
  lng: createCoordinateSchema(180),
});

/** Parses the lines of a GeoNames postal code file. Throws at the first invalid line, naming its number. */
export async function* parsePostalCodeLines(
  lines: AsyncIterable<string> | Iterable<string>,
): AsyncGenerator<PostalCode> {
  let lineNumber = 0;
  for await (const line of lines) {
    lineNumber++;
    if (line.trim() !== '') {
      yield parseLine(line, lineNumber);
    }
  }
}

function parseLine(line: string, lineNumber: number): PostalCode {
  if (line.includes(REPLACEMENT_CHARACTER) || line.includes('\0')) {
    throw new Error(`Line ${lineNumber}: not UTF-8 text; pass the unzipped .txt file`);
  }
  // trim() also removes a byte order mark and a carriage return.
  const columns = line.split('\t').map((column) => column.trim());
  if (columns.length < MIN_COLUMN_COUNT) {
    throw new Error(
      `Line ${lineNumber}: expected at least ${MIN_COLUMN_COUNT} tab-separated columns, found ${columns.length}`,
    );
  }

  const [countryCode, code, locality, region, regionCode] = columns;
  const [lat, lng] = columns.slice(9);
  const result = postalCodeSchema.safeParse({ countryCode, code, locality, region, regionCode, lat, lng });
  if (!result.success) {
    const messages = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    throw new Error(`Line ${lineNumber}: ${messages.join('; ')}`);
  }
  return result.data;
}
